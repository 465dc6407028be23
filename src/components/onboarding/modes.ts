import { router } from 'expo-router';
import { PERSONAL, type Mode } from '@/domain/journals';
import { PROFILE_ID } from '@/domain/records/kinds';
import { useApp } from '@/state/hooks';
import { useShownJournal } from '@/state/journalHooks';
import { enterMode } from '@/state/setUp';
import { useGoHome } from '@/ui/navigation';
import { useAttempt } from '@/ui/useAttempt';

export const MODE_LOOKS = [
  {
    mode: 'couple',
    title: 'Couple',
    detail: 'Days together, memories and plans',
    icon: 'heart-outline',
    tone: 'blush',
  },
  {
    mode: 'single',
    title: 'Single',
    detail: 'A private log of your dates',
    icon: 'person-outline',
    tone: 'lilac',
  },
] as const;

/** Gives a function that opens a mode, by way of its set-up the first time. */
export function useEnterMode(): (mode: Mode) => Promise<unknown> {
  const app = useApp();
  const journal = useShownJournal();
  const goHome = useGoHome();
  const { run } = useAttempt();
  const findProfile = () =>
    app.records.get({ journalId: PERSONAL, kind: 'profile', id: PROFILE_ID });
  return (mode) =>
    run(async () => {
      const isSetUp = mode === 'couple' ? journal : await findProfile();
      if (!isSetUp) return router.navigate(`/start-${mode}`);
      await enterMode(app, mode);
      goHome();
    });
}
