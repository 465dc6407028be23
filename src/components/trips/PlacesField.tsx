import { useState, type ReactNode } from 'react';
import { splitPair, type Axis } from '@/domain/coordinates';
import { MAX_TRIP_PLACES } from '@/domain/records/fields';
import { Button, IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Field } from '@/ui/Field';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import type { Fields } from '../editor/useFields';
import { filledPlaces, type PlaceValues, type TripValues } from './tripForm';

export function PlacesField({ form }: { form: Fields<TripValues> }): ReactNode {
  const { value: places, onChange, error } = form.field('places');
  const filled = filledPlaces(places);
  const [addedKey, setAddedKey] = useState<number>();

  function addPlace(): void {
    const key = Math.max(-1, ...places.map((place) => place.key)) + 1;
    setAddedKey(key);
    onChange([...places, { key, name: '', lat: '', lng: '' }]);
  }

  return (
    <Field label="Places" error={error}>
      <Column gap="sm">
        {places.map((place, index) => {
          const others = places.filter((other) => other !== place);
          return (
            <PlaceFields
              key={place.key}
              place={place}
              number={index + 1}
              isLast={index === others.length}
              autoFocus={place.key === addedKey}
              errorOf={(field) => form.errorAt(`places.${filled.indexOf(place)}.${field}`)}
              onChange={(change) =>
                onChange(places.map((other) => (other === place ? { ...place, ...change } : other)))
              }
              onMove={(step) =>
                onChange([...others.slice(0, index + step), place, ...others.slice(index + step)])
              }
              onRemove={() => onChange(others)}
            />
          );
        })}
        {places.length < MAX_TRIP_PLACES && (
          <Button
            label="Add place"
            icon="location-outline"
            variant="secondary"
            compact
            onPress={addPlace}
          />
        )}
      </Column>
    </Field>
  );
}

interface PlaceFieldsProps {
  place: PlaceValues;
  number: number;
  isLast: boolean;
  autoFocus: boolean;
  errorOf(field: Axis | 'name'): string | undefined;
  onChange(change: Partial<PlaceValues>): void;
  onMove(step: -1 | 1): void;
  onRemove(): void;
}

function PlaceFields({
  place,
  number,
  isLast,
  autoFocus,
  errorOf,
  onChange,
  onMove,
  onRemove,
}: PlaceFieldsProps): ReactNode {
  const [withCoordinates, setWithCoordinates] = useState(!!(place.lat || place.lng));
  const renderCoordinate = (axis: Axis, label: string) => (
    <Column fill>
      <TextField
        label={label}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        value={place[axis]}
        error={errorOf(axis)}
        onChange={(text) => {
          // A pair that is being typed stays in its box, or its last digits would land in the wrong one.
          const isKeystroke =
            text.slice(0, -1) === place[axis] || text === place[axis].slice(0, -1);
          onChange((isKeystroke ? undefined : splitPair(text)) ?? { [axis]: text });
        }}
      />
    </Column>
  );
  return (
    <Card padding="md" gap="sm">
      <TextField
        label={`Place ${number}`}
        placeholder="A town, a beach, a café"
        autoCapitalize="words"
        autoFocus={autoFocus}
        value={place.name}
        error={errorOf('name')}
        onChange={(name) => onChange({ name })}
      />
      {withCoordinates && (
        <Row gap="sm" align="flex-start">
          {renderCoordinate('lat', 'Latitude')}
          {renderCoordinate('lng', 'Longitude')}
        </Row>
      )}
      <Row gap="none" justify="space-between" wrap>
        {withCoordinates ? (
          <Column fill padding="xs">
            <Text variant="caption" soft>
              Or paste both at once
            </Text>
          </Column>
        ) : (
          <Button
            label="Coordinates"
            variant="secondary"
            compact
            onPress={() => setWithCoordinates(true)}
          />
        )}
        <Row gap="none">
          <IconButton
            label={`Move place ${number} up`}
            icon="arrow-up"
            variant="quiet"
            disabled={number === 1}
            onPress={() => onMove(-1)}
          />
          <IconButton
            label={`Move place ${number} down`}
            icon="arrow-down"
            variant="quiet"
            disabled={isLast}
            onPress={() => onMove(1)}
          />
          <IconButton
            label={`Remove place ${number}`}
            icon="trash-outline"
            variant="quiet"
            onPress={onRemove}
          />
        </Row>
      </Row>
    </Card>
  );
}
