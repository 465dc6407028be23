import { useMemo } from 'react';
import { PERSONAL } from '@/domain/journals';
import { acquaintances, type Acquaintance } from '@/domain/people';
import { useEntries, type Loading } from '@/state/recordHooks';

export function useAcquaintances(): Loading & { everyone: Acquaintance[] } {
  const { entries: people, ...loading } = useEntries(PERSONAL, 'person');
  const { entries: dates, status } = useEntries(PERSONAL, 'dateLog');
  // The dates decide the order, so showing people first would reshuffle them under a thumb.
  const waiting = status === 'loading';
  const everyone = useMemo(
    () => (waiting ? [] : acquaintances(people, dates)),
    [waiting, people, dates],
  );
  return { ...loading, ...(waiting && { status }), everyone };
}
