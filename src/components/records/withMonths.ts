import type { Day } from '@/domain/days';
import type { Formats } from '@/domain/formats';

/** Starts a section of a `ListScreen` wherever the first `prefixLength` characters of the day change. */
function insertTitles<Item>(
  items: readonly Item[],
  getDay: (item: Item) => Day,
  prefixLength: number,
  formatTitle: (prefix: string) => string,
): (Item | string)[] {
  const rows: (Item | string)[] = [];
  let prefix: string | undefined;
  for (const item of items) {
    const day = getDay(item);
    if (prefix === undefined || !day.startsWith(prefix)) {
      prefix = day.slice(0, prefixLength);
      rows.push(formatTitle(prefix));
    }
    rows.push(item);
  }
  return rows;
}

export function insertYearTitles<Item>(
  items: readonly Item[],
  getDay: (item: Item) => Day,
): (Item | string)[] {
  return insertTitles(items, getDay, 'YYYY'.length, (year) => year);
}

export function withMonths<Item>(
  items: readonly Item[],
  getDay: (item: Item) => Day,
  formats: Formats,
): (Item | string)[] {
  return insertTitles(items, getDay, 'YYYY-MM'.length, (month) => formats.month(`${month}-01`));
}
