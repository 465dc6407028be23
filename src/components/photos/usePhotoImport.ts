import type { Day } from '@/domain/days';
import { Problem } from '@/domain/problem';
import { counted } from '@/domain/text';
import type { Camera, PickedPhoto, PhotoSource } from '@/services/device/camera';
import { useApp } from '@/state/hooks';
import { useAttempt } from '@/ui/useAttempt';

interface PhotoImport {
  /** Gives false if anything went wrong, which the user has then been told. */
  pick(source: PhotoSource): Promise<boolean>;
  /** Takes in pictures that were picked some other way. */
  take(photos: PickedPhoto[]): Promise<unknown>;
  busy: boolean;
}

interface PhotoKeeper extends Pick<Camera, 'pick'> {
  keep(photo: PickedPhoto): Promise<unknown>;
}

/** Stores up to `room` pictures in the journal, handing over each id as it is ready. */
export function usePhotoImport(
  room: number,
  onAdded: (id: string, captureDay: Day | undefined) => unknown,
): PhotoImport {
  const { services, photoLibrary } = useApp();
  return usePhotoIntake(room, {
    pick: (source, limit) => services.camera.pick(source, limit),
    keep: async ({ uri, captureDay }) => onAdded(await photoLibrary.add(uri), captureDay),
  });
}

/** Has up to `room` pictures kept, one at a time. One bad file stops no other. */
export function usePhotoIntake(room: number, { pick, keep }: PhotoKeeper): PhotoImport {
  const { run, busy } = useAttempt();

  async function store(photos: PickedPhoto[]): Promise<void> {
    let unreadable = 0;
    for (const photo of photos.slice(0, room)) {
      try {
        await keep(photo);
      } catch (error) {
        if (error instanceof Problem) throw error;
        unreadable++;
      }
    }
    if (unreadable > 0)
      throw new Problem(`${counted(unreadable, 'file')} couldn't be read as a photo.`);
    if (photos.length > room) {
      throw new Problem(
        `There was room for ${counted(room, 'more photo')}, so the rest were left out.`,
      );
    }
  }

  return {
    pick: (source) => run(async () => store(await pick(source, room))),
    take: (photos) => run(() => store(photos)),
    busy,
  };
}
