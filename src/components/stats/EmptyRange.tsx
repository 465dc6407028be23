import type { ReactNode } from 'react';
import { ALL_TIME, rangeName, unitOf, type Range } from '@/domain/stats/range';
import { useApp } from '@/state/hooks';
import { EmptyState } from '@/ui/EmptyState';
import { addAction } from '../records/kindLooks';

interface EmptyRangeProps {
  range: Range;
  onChange(range: Range): void;
}

/** The empty state of a range that has no dates. */
export function EmptyRange({ range, onChange }: EmptyRangeProps): ReactNode {
  const { formats } = useApp();
  return range === ALL_TIME ? (
    <EmptyState
      icon="analytics-outline"
      tone="sky"
      title="Nothing to count yet"
      message="Log a date, and your places, spending and busiest months will show here."
      action={addAction('dateLog')}
    />
  ) : (
    <EmptyState
      icon="moon-outline"
      tone="sky"
      title={`A quiet ${unitOf(range)}`}
      message={`No dates in ${rangeName(range, formats)}.`}
      action={{ label: 'Show all time', onPress: () => onChange(ALL_TIME) }}
    />
  );
}
