import { Problem } from '@/domain/problem';
import { counted } from '@/domain/text';
import type { PhotoSource } from '@/services/device/camera';
import { useApp } from '@/state/hooks';
import { useAttempt } from '@/ui/useAttempt';

interface PhotoImport {
  pick(source: PhotoSource): Promise<unknown>;
  /** Takes in pictures that were picked some other way. */
  take(uris: string[]): Promise<unknown>;
  busy: boolean;
}

/** Stores up to `room` pictures, handing over each id as it is ready. One bad file stops no other. */
export function usePhotoImport(room: number, onAdded: (id: string) => unknown): PhotoImport {
  const { services, photoLibrary } = useApp();
  const { run, busy } = useAttempt();

  async function store(uris: string[]): Promise<void> {
    let unreadable = 0;
    for (const uri of uris.slice(0, room)) {
      try {
        await onAdded(await photoLibrary.add(uri));
      } catch (error) {
        if (error instanceof Problem) throw error;
        unreadable++;
      }
    }
    if (unreadable > 0)
      throw new Problem(`${counted(unreadable, 'file')} couldn't be read as a photo.`);
    if (uris.length > room) {
      throw new Problem(
        `There was room for ${counted(room, 'more photo')}, so the rest were left out.`,
      );
    }
  }

  return {
    pick: (source) => run(async () => store(await services.camera.pick(source, room))),
    take: (uris) => run(() => store(uris)),
    busy,
  };
}
