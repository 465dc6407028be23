import { localDay, type Day } from './days';
import type { Entry } from './records/record';
import { compareText } from './text';

export interface Acquaintance {
  id: string;
  person: Entry<'person'>;
  dateCount: number;
  lastDate: Day | undefined;
}

/** People with their dates summed up, the latest first. One with no date counts from their last edit. */
export function acquaintances(
  people: readonly Entry<'person'>[],
  latestDatesFirst: readonly Entry<'dateLog'>[],
): Acquaintance[] {
  const byId = new Map<string, Acquaintance>(
    people.map((person) => [
      person.id,
      { id: person.id, person, dateCount: 0, lastDate: undefined },
    ]),
  );
  for (const { data } of latestDatesFirst) {
    const known = byId.get(data.personId);
    if (!known) continue;
    known.dateCount += 1;
    known.lastDate ??= data.date;
  }
  return [...byId.values()]
    .map((known) => ({ known, day: known.lastDate ?? localDay(known.person.updatedAt) }))
    .sort((a, b) => compareText(b.day, a.day))
    .map(({ known }) => known);
}
