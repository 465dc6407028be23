import { useMemo, type ReactNode } from 'react';
import { PERSONAL } from '@/domain/journals';
import { formatCount } from '@/domain/text';
import { useApp } from '@/state/hooks';
import { useEntries } from '@/state/recordHooks';
import type { EmptyStateProps } from '@/ui/EmptyState';
import { ListScreen } from '@/ui/ListScreen';
import { insertMonthTitles } from '@/ui/listSections';
import { addAction, KIND_LOOKS } from '../records/kindLooks';
import { DateRow } from './DateRow';

const NO_DATES: EmptyStateProps = {
  ...KIND_LOOKS.dateLog,
  title: 'Log your first date',
  message: 'Who it was with, where you went and how it felt, in a few taps.',
};

export function DateList(): ReactNode {
  const { formats } = useApp();
  const { entries: dates, ...loading } = useEntries(PERSONAL, 'dateLog');
  const items = useMemo(
    () => insertMonthTitles(dates, ({ data }) => data.date, formats),
    [dates, formats],
  );
  return (
    <ListScreen
      overline={dates.length > 0 ? `${formatCount(dates.length)} so far` : 'Your log'}
      title="Dates"
      action={addAction('dateLog')}
      loading={loading}
      items={items}
      renderItem={(date) => <DateRow date={date} />}
      empty={NO_DATES}
    />
  );
}
