import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import type { Entry } from '@/domain/records/record';
import { counted } from '@/domain/text';
import { tripDates, tripLength } from '@/domain/trips';
import { useApp } from '@/state/hooks';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Column, Row } from '@/ui/layout';
import { Photo } from '@/ui/Photo';
import { Text } from '@/ui/Text';
import { recordRoute } from '../records/kindLooks';
import { RouteCover } from './RouteCover';

export const TripCard = memo(function TripCard({ trip }: { trip: Entry<'trip'> }): ReactNode {
  const [photoId] = trip.data.photoIds;
  return (
    <Card padding="xs" gap="none" onPress={() => router.navigate(recordRoute(trip))}>
      {photoId ? <Photo id={photoId} ratio={2} /> : <RouteCover tripId={trip.id} />}
      <Column padding="lg">
        <TripSummary trip={trip} />
      </Column>
    </Card>
  );
});

export function TripSummary({
  trip: { data },
  large,
}: {
  trip: Entry<'trip'>;
  large?: boolean;
}): ReactNode {
  const { formats } = useApp();
  return (
    <Column>
      <Column gap="xxs">
        <Text variant={large ? 'figure' : 'heading'} numberOfLines={large ? undefined : 2}>
          {data.title}
        </Text>
        <Text variant="caption" soft>
          {tripDates(data, formats)}
        </Text>
      </Column>
      <Row gap="sm" wrap>
        <Chip icon="sunny-outline" label={counted(tripLength(data), 'day')} />
        {data.places.length > 0 && (
          <Chip icon="location-outline" label={counted(data.places.length, 'place')} />
        )}
      </Row>
    </Column>
  );
}
