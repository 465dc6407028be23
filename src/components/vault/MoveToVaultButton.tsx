import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useApp } from '@/state/hooks';
import { useShownJournal } from '@/state/journalHooks';
import { useLockStatus } from '@/state/lock/hooks';
import { useVault } from '@/state/vault/hooks';
import { Button } from '@/ui/Button';
import { useOverlays } from '@/ui/Overlays';
import { useAttempt } from '@/ui/useAttempt';
import { usePartnerIn } from './usePartnerIn';

export function MoveToVaultButton(props: { photoId: string; journalId: string }): ReactNode {
  const { photoId, journalId } = props;
  const { vault } = useApp().privacy;
  const hasPin = useLockStatus().pinLength !== null;
  const partner = usePartnerIn(journalId);
  const shown = useShownJournal();
  const isPast = shown?.id === journalId && shown.linkState === 'unlinked';
  const { isSyncOn, isCodeSaved } = useVault();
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
    const consequences = [
      'It goes from everywhere else in your journal, and opens only with your PIN.',
      partner && `It leaves ${partner}'s journal too.`,
      isPast && "The other person's copy of a past journal doesn't change.",
      isSyncOn && !isCodeSaved && 'It stays on this phone until your vault has its recovery code.',
    ];
    const isSure = await ask({
      title: 'Move this photo to your vault?',
      message: consequences.filter(Boolean).join(' '),
      answers: [{ value: true, label: 'Move to vault', variant: 'primary' }],
    });
    if (!isSure) return;
    if (hasPin) return void move(photoId);
    waitingForPin.current = photoId;
    router.navigate('/vault-pin');
  }

  return (
    <Button
      compact
      label="Move to vault"
      icon="lock-closed-outline"
      variant="onPhoto"
      busy={busy}
      onPress={confirm}
    />
  );
}
