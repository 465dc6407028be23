import { useMemo } from 'react';
import type { Entry } from '@/domain/records/record';
import { comingOccasions, type Occasion } from '@/domain/specialDays';
import { useToday } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { useEntries, type Loading } from '@/state/recordHooks';

/** A past journal has nothing coming up. */
export function useOccasions(): {
  coming: Occasion[];
  specialDays: readonly Entry<'specialDay'>[];
  loading: Loading;
} {
  const today = useToday();
  const { id, couple, readOnly } = useJournal();
  const { entries, ...loading } = useEntries(id, 'specialDay');
  const coming = useMemo(
    () => (readOnly ? [] : comingOccasions(couple.data.startDate, entries, today)),
    [readOnly, couple, entries, today],
  );
  return { coming, specialDays: entries, loading };
}
