import type { ReactNode } from 'react';
import { useApp } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { IconButton } from '@/ui/Button';
import { useOverlays } from '@/ui/Overlays';
import { useAttempt } from '@/ui/useAttempt';
import { usePhotoImport } from '../photos/usePhotoImport';

const SOURCES = [
  { value: 'photos', label: 'Choose a photo', icon: 'images-outline' },
  { value: 'camera', label: 'Take a photo', icon: 'camera-outline' },
] as const;
const REMOVE = { value: 'none', label: 'Remove cover', variant: 'danger' } as const;

export function CoverButton(): ReactNode {
  const { edits } = useApp();
  const { couple } = useJournal();
  const { ask } = useOverlays();
  const { run } = useAttempt();
  const { pick, busy } = usePhotoImport(1, (id) => edits.save(couple, { photoIds: [id] }));
  const hasCover = couple.data.photoIds.length > 0;

  async function choose(): Promise<void> {
    const choice = await ask<'photos' | 'camera' | 'none'>({
      title: 'Cover photo',
      answers: hasCover ? [...SOURCES, REMOVE] : SOURCES,
    });
    if (choice === 'none') await run(() => edits.save(couple, { photoIds: [] }));
    else if (choice) await pick(choice);
  }

  return (
    <IconButton
      label={hasCover ? 'Change cover photo' : 'Add cover photo'}
      icon="image-outline"
      variant={hasCover ? 'onPhoto' : 'secondary'}
      small={hasCover}
      disabled={busy}
      onPress={choose}
    />
  );
}
