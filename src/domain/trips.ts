import { daysBetween, yearOf } from './days';
import type { Formats } from './formats';
import type { DataOf } from './records/kinds';
import { compareText, fold } from './text';

type Trip = DataOf<'trip'>;

export function tripLength({ startDate, endDate }: Pick<Trip, 'startDate' | 'endDate'>): number {
  return daysBetween(startDate, endDate) + 1;
}

export function tripDates({ startDate, endDate }: Trip, formats: Formats): string {
  if (startDate === endDate) return formats.shortDay(endDate);
  const start =
    formats[yearOf(startDate) === yearOf(endDate) ? 'dayOfYear' : 'shortDay'](startDate);
  return `${start} – ${formats.shortDay(endDate)}`;
}

/** A place visited twice counts once, and so does a day that two trips share. */
export function tripTotals(trips: readonly Trip[]): { places: number; daysAway: number } {
  const names = new Set(trips.flatMap(({ places }) => places.map(({ name }) => name)));
  let daysAway = 0;
  let countedUntil = '';
  for (const trip of [...trips].sort((a, b) => compareText(a.startDate, b.startDate))) {
    if (trip.endDate <= countedUntil) continue;
    daysAway +=
      trip.startDate > countedUntil ? tripLength(trip) : daysBetween(countedUntil, trip.endDate);
    countedUntil = trip.endDate;
  }
  return { places: new Set(Array.from(names, fold)).size, daysAway };
}
