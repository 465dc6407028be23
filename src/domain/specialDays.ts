import { daysBetween, daysTogether, plusDays, plusYears, yearOf, type Day } from './days';
import type { Entry } from './records/record';
import { compareText, counted, formatCount } from './text';

const MILESTONE_STEP_DAYS = 100;
const MAX_MILESTONES_PER_YEAR = 4;
export const OCCASIONS_IN_VIEW = 3;

/** The next time that a stored special day or an automatic milestone comes round. */
export interface Occasion {
  source: 'specialDay' | 'anniversary' | 'dayCount';
  /** For a special day, its record's. */
  id: string;
  title: string;
  date: Day;
  daysAway: number;
}

/** How many years after `first` its next return on or after `today` is. */
function yearsToNextReturn(first: Day, today: Day): number {
  const years = Math.max(0, yearOf(today) - yearOf(first));
  return plusYears(first, years) < today ? years + 1 : years;
}

/** Each special day still to come, the next anniversary and a year's 100th days, soonest first. */
export function comingOccasions(
  startDate: Day,
  specialDays: readonly Pick<Entry<'specialDay'>, 'id' | 'data'>[],
  today: Day,
): Occasion[] {
  const years = Math.max(1, yearsToNextReturn(startDate, today));
  const days =
    Math.ceil(daysTogether(startDate, today) / MILESTONE_STEP_DAYS) * MILESTONE_STEP_DAYS;
  const occasions: Omit<Occasion, 'daysAway'>[] = [
    ...specialDays.map(({ id, data: { title, date, repeatsYearly } }) => ({
      source: 'specialDay' as const,
      id,
      title,
      date: repeatsYearly ? plusYears(date, yearsToNextReturn(date, today)) : date,
    })),
    {
      source: 'anniversary',
      id: 'anniversary',
      title: `${counted(years, 'year')} together`,
      date: plusYears(startDate, years),
    },
    ...Array.from({ length: MAX_MILESTONES_PER_YEAR }, (_, step) => {
      const count = days + step * MILESTONE_STEP_DAYS;
      return {
        source: 'dayCount' as const,
        id: `day-${count}`,
        title: `${formatCount(count)}th day together`,
        date: plusDays(startDate, count - 1),
      };
    }).filter(({ date }) => date < plusYears(today, 1)),
  ];
  return occasions
    .filter(({ date }) => date >= today)
    .sort((a, b) => compareText(a.date, b.date))
    .map((occasion) => ({ ...occasion, daysAway: daysBetween(today, occasion.date) }));
}
