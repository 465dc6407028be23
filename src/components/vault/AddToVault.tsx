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

const PHOTOS_AT_A_TIME = 100;

export function AddToVault(): ReactNode {
  return (
    <CreationGate area="vault">
      <Sources />
    </CreationGate>
  );
}

function Sources(): ReactNode {
  const { vault } = useApp().privacy;
  const [total, setTotal] = useState(0);
  const [sealed, setSealed] = useState(0);
  const [succeeded, setSucceeded] = useState(false);
  const { pick, busy } = usePhotoIntake(PHOTOS_AT_A_TIME, {
    async pick(source, limit) {
      const uris = await vault.pick(source, limit);
      setTotal(Math.min(uris.length, limit));
      return uris;
    },
    keep: (uri) => vault.importPicture(uri).then(() => setSealed((count) => count + 1)),
  });

  async function addFrom(source: PhotoSource): Promise<void> {
    setSucceeded(false);
    setTotal(0);
    setSealed(0);
    setSucceeded(await pick(source));
  }

  const isDone = useIsFocused() && succeeded && total > 0;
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
            onPress={() => addFrom('photos')}
          />
          <Button
            label="Take a photo"
            icon="camera-outline"
            variant="secondary"
            disabled={busy}
            onPress={() => addFrom('camera')}
          />
        </>
      }
    >
      <EmptyState
        icon="images-outline"
        tone="lilac"
        title={total > 0 ? `Sealed ${sealed} of ${total}` : 'Sealed as they come in'}
        message="A photo you take here goes only to the vault. One you choose stays in your library too, until you delete it there."
      />
      {total > 0 && <ProgressBar label="Sealing photos" done={sealed} total={total} />}
    </Screen>
  );
}
