import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useApp } from '@/state/hooks';
import { useCanEdit } from '@/state/journalHooks';
import { useLockStatus } from '@/state/lock/hooks';
import { IconButton } from '@/ui/Button';
import { useOverlays } from '@/ui/Overlays';
import { useAttempt } from '@/ui/useAttempt';
import { usePartnerIn } from './usePartnerIn';

export function MoveToVaultButton(props: { photoId: string; journalId: string }): ReactNode {
  const { photoId, journalId } = props;
  const { vault } = useApp().privacy;
  const hasPin = useLockStatus().pinLength !== null;
  const partner = usePartnerIn(journalId);
  const isPast = !useCanEdit(journalId);
  const { ask, toast } = useOverlays();
  const { run, busy } = useAttempt();
  const waitingForPin = useRef<string>(undefined);

  const move = (id: string) =>
    run(() => vault.moveIn(id, journalId).then(() => toast('Moved to your vault')));

  const isFocused = useIsFocused();
  const onReturn = useEffectEvent(() => {
    if (waitingForPin.current && hasPin) void move(waitingForPin.current);
    waitingForPin.current = undefined;
  });
  useEffect(() => {
    if (isFocused) onReturn();
  }, [isFocused]);

  async function confirm(): Promise<void> {
    const elsewhere = partner
      ? ` It leaves ${partner}'s journal too.`
      : isPast && ' Whoever shared this past journal keeps their own copy.';
    const isSure = await ask({
      title: 'Move this photo to your vault?',
      message: `It goes from everywhere else in your journal, and opens only with your PIN.${elsewhere || ''}`,
      answers: [{ value: true, label: 'Move to vault', variant: 'primary' }],
    });
    if (!isSure) return;
    if (hasPin) return void move(photoId);
    waitingForPin.current = photoId;
    router.navigate('/vault-pin');
  }

  return (
    <IconButton
      label="Move to vault"
      icon="lock-closed-outline"
      variant="onPhoto"
      disabled={busy}
      onPress={confirm}
    />
  );
}
