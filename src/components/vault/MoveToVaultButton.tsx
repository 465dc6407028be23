import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useApp } from '@/state/hooks';
import { useLockStatus } from '@/state/lock/hooks';
import { useVault } from '@/state/vault/hooks';
import { getPhotoSharing } from '@/state/vault/photoSharing';
import { Button } from '@/ui/Button';
import { useOverlays } from '@/ui/Overlays';
import { useAttempt } from '@/ui/useAttempt';

export function MoveToVaultButton(props: { photoId: string; journalId: string }): ReactNode {
  const { photoId, journalId } = props;
  const app = useApp();
  const hasPin = useLockStatus().pinLength !== null;
  const { isSyncOn, isCodeSaved } = useVault();
  const { ask, toast } = useOverlays();
  const { run, busy } = useAttempt();
  /** The photo to move once the user returns from choosing a first PIN. */
  const pendingPhotoId = useRef<string>(undefined);

  async function movePhoto(id: string): Promise<void> {
    await app.privacy.vault.moveIn(id, journalId);
    toast('Moved to your vault');
  }

  const isFocused = useIsFocused();
  const movePendingPhoto = useEffectEvent(() => {
    const id = pendingPhotoId.current;
    pendingPhotoId.current = undefined;
    if (id && hasPin) void run(() => movePhoto(id));
  });
  useEffect(() => {
    if (isFocused) movePendingPhoto();
  }, [isFocused]);

  async function confirmMove(): Promise<void> {
    const { partnerName, isInUnlinkedJournal } = await getPhotoSharing(app, photoId);
    const consequences = [
      'It leaves your journal, and opens only with your PIN.',
      partnerName && `It leaves ${partnerName}'s journal too.`,
      isInUnlinkedJournal &&
        "The other person's copy of a past journal keeps it, on their phone and in the cloud.",
      isSyncOn &&
        !isCodeSaved &&
        'This phone will hold the only copy until your vault has its recovery code.',
    ];
    const isConfirmed = await ask({
      title: 'Move to your vault?',
      message: consequences.filter(Boolean).join(' '),
      answers: [{ value: true, label: 'Move photo', variant: 'primary' }],
    });
    if (!isConfirmed) return;
    if (hasPin) return movePhoto(photoId);
    pendingPhotoId.current = photoId;
    router.navigate('/vault-pin');
  }

  return (
    <Button
      compact
      label="Move to vault"
      icon="lock-closed-outline"
      variant="onPhoto"
      disabled={busy}
      onPress={() => run(confirmMove)}
    />
  );
}
