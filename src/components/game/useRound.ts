import { useMemo } from 'react';
import type { Day } from '@/domain/days';
import { assembleRound, type Round } from '@/domain/game/round';
import { day as daySchema } from '@/domain/records/fields';
import { gameRecordId } from '@/domain/sync/secrecy';
import { membershipIn } from '@/domain/sync/standing';
import { useToday } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { useEntry, type Loading } from '@/state/recordHooks';

function useBothSeats<K extends 'gameAnswer' | 'gameMark'>(kind: K, date: Day) {
  const { id } = useJournal();
  const { entry: owner, ...loading } = useEntry(id, kind, gameRecordId(date, 'owner'));
  const { entry: partner } = useEntry(id, kind, gameRecordId(date, 'partner'));
  const both = useMemo(() => ({ owner: owner?.data, partner: partner?.data }), [owner, partner]);
  return [both, loading] as const;
}

/** The round of a day, or of today for anything else. Absent until its answers have been read. */
export function useRound(day?: string): { round: Round | undefined; loading: Loading } {
  const journal = useJournal();
  const today = useToday();
  const date = day && day !== today && daySchema.safeParse(day).success ? day : today;
  const [answers, loading] = useBothSeats('gameAnswer', date);
  const [marks, marksLoading] = useBothSeats('gameMark', date);
  const unread = [loading, marksLoading].find(
    ({ status }) => status === 'loading' || status === 'failed',
  );
  const round = useMemo(
    () =>
      assembleRound({ coupleId: journal.id, date, member: membershipIn(journal), answers, marks }),
    [journal, date, answers, marks],
  );
  return { round: unread ? undefined : round, loading: unread ?? loading };
}
