import { Problem } from '@/domain/problem';
import { useApp } from '@/state/hooks';
import { useResetStanding } from '@/state/lock/hooks';
import { useOverlays } from '@/ui/Overlays';
import { useAttempt } from '@/ui/useAttempt';

const HOW_IT_WORKS =
  'Confirm that this is your phone, and you can choose a new PIN 24 hours later. Nothing is erased. The wait shows on this screen, and the right PIN cancels it.';

/** The props of the button that starts the wait for a new PIN, and ends it. */
export function useForgotPin(onReady: () => void): {
  label: string;
  busy: boolean;
  onPress(): Promise<void>;
} {
  const { privacy, account } = useApp();
  const { ask } = useOverlays();
  const { run, busy } = useAttempt();
  const standing = useResetStanding();

  const checkClock = () =>
    account.syncNow().catch((cause: unknown) => {
      throw new Problem('Fondays has to check the time online first. Connect and try again.', {
        cause,
      });
    });

  async function request(): Promise<void> {
    const outcome = await privacy.lock.askForNewPin(checkClock);
    if (outcome === 'refused') throw new Problem("Your phone couldn't confirm that it's you.");
    if (outcome === 'ready') onReady();
    else if (standing === 'ready') {
      throw new Problem("This phone's clock is ahead. The 24 hours aren't over yet.");
    }
  }

  async function onPress(): Promise<void> {
    if (standing === 'waiting') {
      const message = 'The 24 hours have begun. Come back after them to choose a new PIN.';
      return ask({ title: 'Not long now', message, answers: [], dismissLabel: 'OK' });
    }
    const isWanted =
      standing === 'ready' ||
      (await ask({
        title: 'Forgot your PIN?',
        message: HOW_IT_WORKS,
        answers: [{ value: true, label: 'Start the 24 hours', variant: 'primary' }],
      }));
    if (isWanted) await run(request);
  }

  return { label: standing === 'ready' ? 'Choose a new PIN' : 'Forgot PIN', busy, onPress };
}
