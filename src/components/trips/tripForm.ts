import { readCoordinate, splitPair, type Axis } from '@/domain/coordinates';
import type { Day } from '@/domain/days';
import type { DataOf } from '@/domain/records/kinds';
import type { ToInput } from '../editor/useFields';

export interface PlaceValues extends Record<Axis, string> {
  /** Follows the place when it is moved. */
  key: number;
  name: string;
}

export type TripValues = Omit<DataOf<'trip'>, 'places'> & { places: PlaceValues[] };

export function tripValues(trip: DataOf<'trip'> | undefined, today: Day): TripValues {
  if (!trip) return { title: '', startDate: today, endDate: today, places: [], photoIds: [] };
  const places = trip.places.map((place, key) => ({
    ...place,
    key,
    lat: `${place.lat ?? ''}`,
    lng: `${place.lng ?? ''}`,
  }));
  return { ...trip, places };
}

/** A place that was added and left empty is dropped. */
export function filledPlaces(places: PlaceValues[]): PlaceValues[] {
  return places.filter(({ name, lat, lng }) => name || lat || lng);
}

export const tripInput: ToInput<TripValues> = (values, reject) => ({
  ...values,
  places: filledPlaces(values.places).map(({ key, ...place }, index) => {
    const typed = (place.lng.trim() ? undefined : splitPair(place.lat)) ?? place;
    function read(axis: Axis): number | null {
      const value = readCoordinate(typed[axis], axis);
      if (Number.isNaN(value)) reject(`places.${index}.${axis}`, 'Use a number like 48.8584');
      return value;
    }
    return { ...place, lat: read('lat'), lng: read('lng') };
  }),
});
