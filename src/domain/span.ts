import { daysBetween, getMonthIndex, plusMonths, type Day } from './days';
import { counted } from './text';

/**
 * The time since the start, which reads as whole years on each anniversary. Empty in the first
 * month, where the day count says it all.
 */
export function spanInWords(startDate: Day, today: Day): string {
  let months = getMonthIndex(today) - getMonthIndex(startDate);
  if (plusMonths(startDate, months) > today) months--;
  if (months < 1) return '';
  const parts = {
    year: Math.floor(months / 12),
    month: months % 12,
    day: daysBetween(plusMonths(startDate, months), today),
  };
  return Object.entries(parts)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => counted(count, unit))
    .join(', ');
}
