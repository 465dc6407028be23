import { localDay, type Day } from './days';
import type { Entry } from './records/record';
import { compareText } from './text';

export interface Acquaintance {
  id: string;
  person: Entry<'person'>;
  lastDate: Day | undefined;
}

/** People by their last date, the latest first. One with no date counts from their last edit. */
export function acquaintances(
  people: readonly Entry<'person'>[],
  latestDatesFirst: readonly Entry<'dateLog'>[],
): Acquaintance[] {
  const lastDates = new Map<string, Day>();
  for (const { data } of latestDatesFirst) {
    if (!lastDates.has(data.personId)) lastDates.set(data.personId, data.date);
  }
  return people
    .map((person) => ({ person, day: lastDates.get(person.id) ?? localDay(person.updatedAt) }))
    .sort((a, b) => compareText(b.day, a.day))
    .map(({ person }) => ({ id: person.id, person, lastDate: lastDates.get(person.id) }));
}
