import type { ReactNode } from 'react';
import { useJournal } from '@/state/journalHooks';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { Gallery } from '../photos/Gallery';
import { RecordDetail } from '../records/RecordDetail';
import { TripSummary } from './TripCard';
import { TripRoute } from './TripRoute';

export function TripDetail({ id }: { id: string }): ReactNode {
  return (
    <RecordDetail kind="trip" journalId={useJournal().id} id={id}>
      {(trip) => (
        <>
          <Gallery record={trip} part="cover" />
          <Card>
            <TripSummary trip={trip} large />
          </Card>
          {trip.data.places.length > 0 && (
            <Section title="Route">
              <TripRoute places={trip.data.places} />
            </Section>
          )}
          {trip.data.photoIds.length > 1 && (
            <Section title="Photos">
              <Gallery record={trip} part="others" />
            </Section>
          )}
        </>
      )}
    </RecordDetail>
  );
}
