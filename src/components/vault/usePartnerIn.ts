import { nameAt, otherSeat } from '@/domain/journals';
import { useShownJournal } from '@/state/journalHooks';

/** The name of the partner who sees changes to this journal, if there is one. */
export function usePartnerIn(journalId: string): string | undefined {
  const journal = useShownJournal();
  if (journal?.id !== journalId || journal.linkState !== 'linked') return undefined;
  return nameAt(journal.couple.data.names, otherSeat(journal.seat));
}
