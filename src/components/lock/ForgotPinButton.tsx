import type { ReactNode } from 'react';
import { Problem } from '@/domain/problem';
import { useApp } from '@/state/hooks';
import { usePinResetStatus } from '@/state/lock/hooks';
import { Button } from '@/ui/Button';
import { useOverlays } from '@/ui/Overlays';
import { useAttempt } from '@/ui/useAttempt';

/** Starts the 24-hour delay of a PIN reset and, after it, calls `onResetAllowed`. */
export function ForgotPinButton({ onResetAllowed }: { onResetAllowed(): void }): ReactNode {
  const { privacy, account } = useApp();
  const { ask } = useOverlays();
  const { run, busy } = useAttempt();
  const resetStatus = usePinResetStatus();

  const syncClock = () =>
    account.syncNow().catch((cause: unknown) => {
      throw new Problem('Fondays has to check the time online first. Connect and try again.', {
        cause,
      });
    });

  async function requestReset(): Promise<void> {
    const result = await privacy.lock.askForNewPin(syncClock);
    if (result === 'refused') throw new Problem("Your phone couldn't confirm that it's you.");
    if (result === 'ready') onResetAllowed();
    else if (resetStatus === 'ready') {
      throw new Problem("This phone's clock is ahead. The 24 hours aren't over yet.");
    }
  }

  async function explainReset(): Promise<void> {
    if (resetStatus === 'waiting') {
      return ask({
        title: 'The 24 hours have started',
        message: 'Come back once they are over to choose a new PIN. Your journal stays as it is.',
        answers: [],
        dismissLabel: 'OK',
      });
    }
    const isConfirmed = await ask({
      title: 'Forgot your PIN?',
      message:
        'Confirm that this is your phone, then choose a new PIN 24 hours later. Nothing is erased, and your PIN cancels the wait.',
      answers: [{ value: true, label: 'Start the 24 hours', variant: 'primary' }],
    });
    if (isConfirmed) await run(requestReset);
  }

  return resetStatus === 'ready' ? (
    <Button label="Choose a new PIN" busy={busy} onPress={() => run(requestReset)} />
  ) : (
    <Button label="Forgot PIN" variant="quiet" busy={busy} onPress={explainReset} />
  );
}
