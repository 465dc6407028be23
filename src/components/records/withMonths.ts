import type { Day } from '@/domain/days';
import type { Formats } from '@/domain/formats';

/** Puts each month's name before its first item, as the section titles of a `ListScreen`. */
export function withMonths<Item>(
  items: readonly Item[],
  dayOf: (item: Item) => Day,
  formats: Formats,
): (Item | string)[] {
  const titled: (Item | string)[] = [];
  let month = '-';
  for (const item of items) {
    const day = dayOf(item);
    if (!day.startsWith(month)) {
      month = day.slice(0, 7);
      titled.push(formats.month(`${month}-01`));
    }
    titled.push(item);
  }
  return titled;
}
