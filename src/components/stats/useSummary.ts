import { useMemo } from 'react';
import { PERSONAL } from '@/domain/journals';
import { ALL_TIME, boundsOf, type Bounds, type Range } from '@/domain/stats/range';
import { summarise, type Logged, type Summary } from '@/domain/stats/summary';
import { useToday } from '@/state/hooks';
import { useEntries, type Loading } from '@/state/recordHooks';

interface Summarised {
  summary: Summary;
  /** In and out of the range. */
  dates: readonly Logged[];
  bounds: Bounds;
  loading: Loading;
}

export function useSummary(range: Range): Summarised {
  const today = useToday();
  const { entries: dates, ...loading } = useEntries(PERSONAL, 'dateLog');
  const bounds = useMemo(() => boundsOf(dates, today), [dates, today]);
  // All time is the slowest range, so its summary stays cached while another range is selected.
  const allTimeSummary = useMemo(() => summarise(dates, ALL_TIME), [dates]);
  const summary = useMemo(
    () => (range === ALL_TIME ? allTimeSummary : summarise(dates, range)),
    [allTimeSummary, dates, range],
  );
  return { summary, dates, bounds, loading };
}
