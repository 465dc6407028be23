import type { ReactNode } from 'react';
import { daysBetween } from '@/domain/days';
import type { Occasion } from '@/domain/specialDays';
import { useToday } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { ListGroup } from '@/ui/ListRow';
import { ListScreen } from '@/ui/ListScreen';
import { createSection } from '@/ui/listSections';
import { addAction, KIND_LOOKS } from '../records/kindLooks';
import { OccasionRow } from './OccasionRow';
import { useOccasions } from './useOccasions';

export function SpecialDayList(): ReactNode {
  const today = useToday();
  const { readOnly } = useJournal();
  const { coming, specialDays, loading } = useOccasions();
  const comingIds = new Set(coming.map(({ id }) => id));
  const passed = specialDays
    .filter(({ id }) => !comingIds.has(id))
    .map(({ id, data: { title, date } }): Occasion => ({
      source: 'specialDay',
      id,
      title,
      date,
      daysAway: daysBetween(today, date),
    }));
  return (
    <ListScreen
      title="Special days"
      action={readOnly ? undefined : addAction('specialDay')}
      loading={loading}
      items={[...createSection('Coming up', coming), ...createSection('Passed', passed)]}
      renderItem={(occasion) => (
        <ListGroup>
          <OccasionRow {...occasion} />
        </ListGroup>
      )}
      empty={{
        ...KIND_LOOKS.specialDay,
        title: 'No special days',
        message: 'None were added to this journal.',
      }}
    />
  );
}
