// Builds the `items` of a `ListScreen`, in which a string is a section title.
import type { Day } from '@/domain/days';
import type { Formats } from '@/domain/formats';

/** Returns `title` followed by `items`, or an empty array if there are no items. */
export function createSection<Item>(title: string, items: readonly Item[]): (Item | string)[] {
  return items.length > 0 ? [title, ...items] : [];
}

/** Starts a section wherever the first `prefixLength` characters of the day change. */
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

export function insertMonthTitles<Item>(
  items: readonly Item[],
  getDay: (item: Item) => Day,
  formats: Formats,
): (Item | string)[] {
  return insertTitles(items, getDay, 'YYYY-MM'.length, (month) => formats.month(`${month}-01`));
}
