import { findPartitionIndex } from '../binarySearch';
import { getMonthIndex, type Day } from '../days';
import type { Formats } from '../formats';

/** What its days begin with: `2026-02` for a month, `2026` for a year, nothing for all time. */
export type Range = string;
type RangeUnit = 'all' | 'year' | 'month';
/** The first and last day that there is anything to say about. */
export type Bounds = readonly [first: Day, last: Day];

export const ALL_TIME: Range = '';
const LENGTHS = { all: 0, year: 4, month: 7 };

export function unitOf(range: Range): RangeUnit {
  return range.length === LENGTHS.month ? 'month' : range === ALL_TIME ? 'all' : 'year';
}

/** All time, for anything that is not a year or a month. */
export function readRange(text = ''): Range {
  return /^(19|20|21)\d\d(-(0[1-9]|1[0-2]))?$/.test(text) ? text : ALL_TIME;
}

export function rangeName(range: Range, formats: Formats): string {
  return unitOf(range) === 'month' ? formats.month(`${range}-01`) : range || 'All time';
}

/** The inverse of `getMonthIndex`. */
export function monthAt(number: number): Range {
  return `${Math.floor(number / 12)}-${String((number % 12) + 1).padStart(2, '0')}`;
}

/** From the first date to the last, stretched to take in today. */
export function boundsOf(latestFirst: readonly { data: { date: Day } }[], today: Day): Bounds {
  const first = latestFirst.at(-1)?.data.date ?? today;
  const last = latestFirst[0]?.data.date ?? today;
  return [first < today ? first : today, last > today ? last : today];
}

/** The items of `latestFirst` whose date is in `range`. */
export function sliceRange<Item extends { data: { date: Day } }>(
  latestFirst: readonly Item[],
  range: Range,
): Item[] {
  return latestFirst.slice(
    findPartitionIndex(latestFirst, ({ data }) => data.date.slice(0, range.length) <= range),
    findPartitionIndex(latestFirst, ({ data }) => data.date < range),
  );
}

/** The range of another unit around today or, from another year or month, around its end. */
export function inUnit(range: Range, unit: RangeUnit, today: Day): Range {
  return (today.startsWith(range) ? today : `${range}-12`).slice(0, LENGTHS[unit]);
}

/** The year or month before or after, unless that is out of bounds. */
export function stepped(range: Range, step: 1 | -1, [first, last]: Bounds): Range | undefined {
  const next =
    unitOf(range) === 'month' ? monthAt(getMonthIndex(range) + step) : String(Number(range) + step);
  const isBeyond = step < 0 ? next < first.slice(0, next.length) : next > last;
  return isBeyond ? undefined : next;
}
