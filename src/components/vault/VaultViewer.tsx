import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useApp } from '@/state/hooks';
import { useVault } from '@/state/vault/hooks';
import { Button, IconButton } from '@/ui/Button';
import { goBack } from '@/ui/navigation';
import { useOverlays } from '@/ui/Overlays';
import { useAttempt } from '@/ui/useAttempt';
import { PhotoPager } from '../photos/PhotoPager';
import { VaultPicture } from './VaultPicture';

/** The vault's photos at full screen, starting at `id`. It closes once there are none left. */
export function VaultViewer({ id }: { id: string }): ReactNode {
  const { vault } = useApp().privacy;
  const { photos, loading, isCodeSaved, needsCode } = useVault();
  const { ask } = useOverlays();
  const { run } = useAttempt();
  const isEmpty = useIsFocused() && loading.status !== 'loading' && photos.length === 0;
  useEffect(() => {
    if (isEmpty) goBack();
  }, [isEmpty]);

  async function deletePhoto(shownId: string): Promise<void> {
    const isConfirmed = await ask({
      title: 'Delete this photo for good?',
      message: `It goes from ${isCodeSaved || needsCode ? 'all your devices' : 'your vault'}, and Recently deleted can't bring it back.`,
      answers: [{ value: true, label: 'Delete for good', variant: 'danger' }],
    });
    if (isConfirmed) await vault.remove(shownId);
  }

  if (photos.length === 0) return null;
  const ids = photos.map((photo) => photo.id);
  return (
    <PhotoPager
      ids={ids}
      startAt={ids.indexOf(id)}
      onClose={goBack}
      renderPhoto={(shownId, frame) => {
        const photo = photos[ids.indexOf(shownId)];
        return photo && <VaultPicture photo={photo} size="full" {...frame} />;
      }}
      renderButtons={(shownId) => (
        <>
          <Button
            compact
            label="Move out"
            icon="lock-open-outline"
            variant="onPhoto"
            onPress={() =>
              router.navigate({ pathname: '/vault/move-out', params: { id: shownId } })
            }
          />
          <IconButton
            label="Delete photo"
            icon="trash-outline"
            variant="onPhoto"
            onPress={() => run(() => deletePhoto(shownId))}
          />
        </>
      )}
    />
  );
}
