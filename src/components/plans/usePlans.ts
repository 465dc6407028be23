import { useMemo } from 'react';
import { plansByStage, type PlanStage } from '@/domain/plans';
import type { Entry } from '@/domain/records/record';
import { useNow } from '@/state/hooks';
import { useModeJournal } from '@/state/journalHooks';
import { useEntries, type Loading } from '@/state/recordHooks';

/** The plans of the mode that is on. */
export function usePlans(): { plans: Record<PlanStage, Entry<'plan'>[]>; loading: Loading } {
  const now = useNow();
  const { entries, ...loading } = useEntries(useModeJournal().id, 'plan');
  return { plans: useMemo(() => plansByStage(entries, now), [entries, now]), loading };
}
