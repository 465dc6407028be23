import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import type { PhotoSource } from '@/services/device/camera';
import { useApp } from '@/state/hooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { goBack } from '@/ui/navigation';
import { ProgressBar } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import { CreationGate } from '../paywall/CreationGate';
import { usePhotoIntake } from '../photos/usePhotoImport';

const MAX_PHOTOS_PER_PICK = 100;

export function AddToVault(): ReactNode {
  return (
    <CreationGate area="vault">
      <SourcePicker />
    </CreationGate>
  );
}

function SourcePicker(): ReactNode {
  const { vault } = useApp().privacy;
  const [pickedCount, setPickedCount] = useState(0);
  const [importedCount, setImportedCount] = useState(0);
  const [succeeded, setSucceeded] = useState(false);
  const { pick, busy } = usePhotoIntake(MAX_PHOTOS_PER_PICK, {
    async pick(source, limit) {
      const photos = await vault.pick(source, limit);
      setPickedCount(Math.min(photos.length, limit));
      return photos;
    },
    keep: ({ uri }) => vault.importPicture(uri).then(() => setImportedCount((count) => count + 1)),
  });

  async function importPhotos(source: PhotoSource): Promise<void> {
    setSucceeded(false);
    setPickedCount(0);
    setImportedCount(0);
    setSucceeded(await pick(source));
  }

  const isDone = useIsFocused() && succeeded && pickedCount > 0;
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone]);

  return (
    <Screen
      title="Add to vault"
      centered
      footer={
        <>
          <Button
            label="Choose photos"
            icon="images-outline"
            busy={busy}
            onPress={() => importPhotos('photos')}
          />
          <Button
            label="Take a photo"
            icon="camera-outline"
            variant="secondary"
            disabled={busy}
            onPress={() => importPhotos('camera')}
          />
        </>
      }
    >
      <EmptyState
        icon="images-outline"
        tone="lilac"
        title={pickedCount > 0 ? `Added ${importedCount} of ${pickedCount}` : 'For your eyes only'}
        message="A photo you take goes only to the vault. One you choose stays in your library too, until you delete it there."
      />
      {pickedCount > 0 && (
        <ProgressBar label="Adding photos" done={importedCount} total={pickedCount} />
      )}
    </Screen>
  );
}
