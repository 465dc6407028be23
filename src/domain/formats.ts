import { format } from 'date-fns/format';
import { localDay, localMoment, localTime, type Day, type Instant, type TimeOfDay } from './days';
import { counted } from './text';

/** The phone's regional habits. The words stay English. */
export interface Region {
  /** A BCP 47 tag, such as `en-GB`. */
  locale: string;
  currency: string;
  decimalSeparator: string;
  uses24HourClock: boolean;
}

export interface Formats {
  /** 14 February 2026 */
  day(day: Day): string;
  /** 14 Feb 2026 */
  shortDay(day: Day): string;
  /** 14 Feb */
  dayOfYear(day: Day): string;
  /** Saturday, 14 February */
  weekday(day: Day): string;
  /** Sat 14 Feb */
  shortWeekday(day: Day): string;
  /** February 2026 */
  month(day: Day): string;
  /** Feb */
  shortMonth(day: Day): string;
  /** 19:30 or 7:30 PM */
  time(time: TimeOfDay): string;
  /** 14 Feb 2026, 19:30 */
  moment(moment: Instant): string;
}

export function formatsFor({ locale, uses24HourClock }: Region): Formats {
  const monthFirst = /-(US|CA|PH)\b/.test(locale);
  const pattern =
    (usual: string, american = usual) =>
    (day: Day) =>
      format(localMoment(day), monthFirst ? american : usual);
  const shortDay = pattern('d MMM yyyy', 'MMM d, yyyy');
  const time = (value: TimeOfDay): string =>
    uses24HourClock ? value : format(localMoment('2001-01-01', value), 'h:mm a');
  return {
    day: pattern('d MMMM yyyy', 'MMMM d, yyyy'),
    shortDay,
    dayOfYear: pattern('d MMM', 'MMM d'),
    weekday: pattern('EEEE, d MMMM', 'EEEE, MMMM d'),
    shortWeekday: pattern('EEE d MMM', 'EEE, MMM d'),
    month: pattern('MMMM yyyy'),
    shortMonth: pattern('MMM'),
    time,
    moment: (moment) => `${shortDay(localDay(moment))}, ${time(localTime(moment))}`,
  };
}

/** "today", "tomorrow", "in 2 days", "3 days ago". */
export function countdown(daysAway: number): string {
  if (daysAway === 0) return 'today';
  if (daysAway === 1) return 'tomorrow';
  if (daysAway === -1) return 'yesterday';
  return daysAway > 0 ? `in ${counted(daysAway, 'day')}` : `${counted(-daysAway, 'day')} ago`;
}
