import type { Mode } from '@/domain/journals';
import { useSetting } from '@/state/hooks';
import { useShownJournal } from '@/state/journalHooks';

/** The part of the app that the user is in. */
export function useAppSection(): Mode | 'welcome' | 'offer' {
  const mode = useSetting('mode');
  const offerPending = useSetting('offerPending');
  const journal = useShownJournal();
  if (mode === null || (mode === 'couple' && !journal)) return 'welcome';
  return offerPending ? 'offer' : mode;
}
