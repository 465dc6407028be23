import { useMemo } from 'react';
import type { Day } from '@/domain/days';
import { PERSONAL } from '@/domain/journals';
import { getLastDates } from '@/domain/people';
import { useEntries, type Loading } from '@/state/recordHooks';

/** The day of each person's latest date, by person id. */
export function useLastDates(): Loading & { lastDates: ReadonlyMap<string, Day> } {
  const { entries, ...loading } = useEntries(PERSONAL, 'dateLog');
  return { ...loading, lastDates: useMemo(() => getLastDates(entries), [entries]) };
}
