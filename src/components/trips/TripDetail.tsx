import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useJournal } from '@/state/journalHooks';
import { Card } from '@/ui/Card';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Gallery } from '../photos/Gallery';
import { editorRoute } from '../records/kindLooks';
import { RecordDetail } from '../records/RecordDetail';
import { RouteCover } from './RouteCover';
import { TripSummary } from './TripCard';
import { TripRoute } from './TripRoute';

export function TripDetail({ id }: { id: string }): ReactNode {
  const journal = useJournal();
  return (
    <RecordDetail kind="trip" journalId={journal.id} id={id}>
      {(trip) => (
        <>
          <Gallery record={trip} part="cover" />
          {trip.data.photoIds.length === 0 && <RouteCover tripId={id} />}
          <Card>
            <TripSummary trip={trip} large />
          </Card>
          {trip.data.places.length > 0 && (
            <Section title="Route">
              <TripRoute places={trip.data.places} />
            </Section>
          )}
          {trip.data.places.length === 0 && !journal.readOnly && (
            <ListGroup>
              <ListRow
                title="Add your route"
                detail="Each place, in order"
                icon="location-outline"
                tone="sage"
                onPress={() => router.navigate(editorRoute('trip', { id }))}
              />
            </ListGroup>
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
