import type { Day } from './days';
import type { Entry } from './records/record';
import { compareText, fold } from './text';

type Person = Entry<'person'>;

/** Shown for a date or plan whose person was deleted. */
export const UNKNOWN_PERSON = 'Unknown person';

const STATUS_ORDER = ['seeing', 'paused', 'ended'] as const;

/** The day of each person's latest date, by person id. */
export function getLastDates(latestFirst: readonly Entry<'dateLog'>[]): Map<string, Day> {
  const lastDates = new Map<string, Day>();
  for (const { data } of latestFirst) {
    if (!lastDates.has(data.personId)) lastDates.set(data.personId, data.date);
  }
  return lastDates;
}

/** Stable: people of one status keep their order. */
export function sortByStatus(people: readonly Person[]): Person[] {
  return STATUS_ORDER.flatMap((status) => people.filter(({ data }) => data.status === status));
}

/** Sorts by status, then by latest date. A person without dates is ranked by `updatedAt`. */
export function rankPeople(
  people: readonly Person[],
  lastDates: ReadonlyMap<string, Day>,
): Person[] {
  const getLastActivity = ({ id, updatedAt }: Person) => lastDates.get(id) ?? updatedAt;
  return sortByStatus(
    [...people].sort((a, b) => compareText(getLastActivity(b), getLastActivity(a))),
  );
}

/** The people whose name equals `query`, and those whose name contains it, ignoring case and accents. */
export function matchPeople(
  people: readonly Person[],
  query: string,
): { exact: Person[]; partial: readonly Person[] } {
  const foldedQuery = fold(query);
  if (!foldedQuery) return { exact: [], partial: people };
  const exact: Person[] = [];
  const partial: Person[] = [];
  for (const person of people) {
    const foldedName = fold(person.data.name);
    if (foldedName === foldedQuery) exact.push(person);
    else if (foldedName.includes(foldedQuery)) partial.push(person);
  }
  return { exact, partial };
}

/** The person's name, followed by `metVia` if another of `people` has the same name. */
export function getDistinctName({ id, data }: Person, people: readonly Person[]): string {
  const isDuplicate = people.some((other) => other.id !== id && other.data.name === data.name);
  return isDuplicate && data.metVia ? `${data.name} · ${data.metVia}` : data.name;
}
