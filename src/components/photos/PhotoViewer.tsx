import { useEffect, type ReactNode } from 'react';
import type { Kind } from '@/domain/records/kinds';
import { photoIdsOf } from '@/domain/records/record';
import { useApp } from '@/state/hooks';
import { useModeJournal } from '@/state/journalHooks';
import { useEntry, usePhotoUri } from '@/state/recordHooks';
import { IconButton } from '@/ui/Button';
import { goBack } from '@/ui/navigation';
import { Photo } from '@/ui/Photo';
import { useAttempt } from '@/ui/useAttempt';
import { MoveToVaultButton } from '../vault/MoveToVaultButton';
import { PhotoPager } from './PhotoPager';

/** A record's photos at full screen. It closes once the record has none left. */
export function PhotoViewer({
  kind,
  id,
  startAt,
}: {
  kind: Kind;
  id: string;
  startAt: number;
}): ReactNode {
  const journalId = useModeJournal().id;
  const { entry, status } = useEntry(journalId, kind, id);
  const ids = entry ? photoIdsOf(entry) : [];
  const isOver = status !== 'loading' && ids.length === 0;
  useEffect(() => {
    if (isOver) goBack();
  }, [isOver]);

  if (ids.length === 0) return null;
  return (
    <PhotoPager
      ids={ids}
      startAt={startAt}
      onClose={goBack}
      renderPhoto={(photoId, frame) => <Photo id={photoId} size="full" {...frame} />}
      renderButtons={(photoId) => (
        <>
          <MoveToVaultButton photoId={photoId} journalId={journalId} />
          <SharePhotoButton photoId={photoId} />
        </>
      )}
    />
  );
}

function SharePhotoButton({ photoId }: { photoId: string }): ReactNode {
  const { services, photos } = useApp();
  const { run } = useAttempt();
  const isHere = usePhotoUri(photoId, 'full') !== null;
  const share = () =>
    services.documents.shareFile('Fondays photo.jpg', 'image/jpeg', async (append) =>
      append(await photos.read(photoId, 'full')),
    );
  return (
    <IconButton
      label="Share photo"
      icon="share-outline"
      variant="onPhoto"
      disabled={!isHere}
      onPress={() => run(share)}
    />
  );
}
