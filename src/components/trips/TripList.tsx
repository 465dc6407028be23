import { useMemo, type ReactNode } from 'react';
import { createCountFigure } from '@/domain/stats/figures';
import { tripTotals } from '@/domain/trips';
import { useJournal } from '@/state/journalHooks';
import { useEntries } from '@/state/recordHooks';
import { Card } from '@/ui/Card';
import { Figures } from '@/ui/Figures';
import { ListScreen } from '@/ui/ListScreen';
import { addAction, KIND_LOOKS } from '../records/kindLooks';
import { TripCard } from './TripCard';

export function TripList(): ReactNode {
  const journal = useJournal();
  const { entries, ...loading } = useEntries(journal.id, 'trip');
  const { places, daysAway } = useMemo(
    () => tripTotals(entries.map(({ data }) => data)),
    [entries],
  );
  const totals = [
    createCountFigure(entries.length, 'trip'),
    createCountFigure(places, 'place'),
    createCountFigure(daysAway, 'day away', 'days away'),
  ];
  return (
    <ListScreen
      overline="Away together"
      title="Trips"
      action={journal.readOnly ? undefined : addAction('trip')}
      loading={loading}
      items={entries}
      renderItem={(trip) => <TripCard trip={trip} />}
      lead={
        <Card hero>
          <Figures items={totals} />
        </Card>
      }
      empty={{
        ...KIND_LOOKS.trip,
        title: journal.readOnly ? 'No trips here' : 'Add your first trip',
        message: 'A weekend away or the other side of the world: keep the route and the photos.',
      }}
    />
  );
}
