import { plusYears, yearOf, type Day } from './days';

/** The latest of these, which run latest first, that falls on today's date in an earlier year. */
export function onThisDay<Item extends { data: { date: Day } }>(
  items: readonly Item[],
  today: Day,
): Item | undefined {
  const dayOfYear = today.slice(4);
  return items.find(
    ({ data: { date } }) =>
      (date.endsWith(dayOfYear) || date.endsWith('-02-29')) &&
      date < today &&
      plusYears(date, yearOf(today) - yearOf(date)) === today,
  );
}
