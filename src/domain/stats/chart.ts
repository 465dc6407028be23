import { getMonthIndex } from '../days';
import { monthAt, sliceRange, unitOf, type Bounds, type Range } from './range';
import type { Logged } from './summary';

export interface MonthCount {
  month: Range;
  count: number;
}

/** A line needs a few points, so a single month comes with those before it. */
const FEWEST_MONTHS = 6;
const MOST_LABELS = 6;
const LABEL_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 240];

/** Every month of the range in order, the empty ones too. */
export function datesPerMonth(
  latestFirst: readonly Logged[],
  range: Range,
  bounds: Bounds,
): MonthCount[] {
  const spans = {
    all: bounds,
    year: [`${range}-01`, `${range}-12`],
    month: [range, range],
  } as const;
  const [from, to] = spans[unitOf(range)];
  const last = getMonthIndex(to);
  const first = Math.min(getMonthIndex(from), last - FEWEST_MONTHS + 1);
  return Array.from({ length: last - first + 1 }, (_, index) => {
    const month = monthAt(first + index);
    return { month, count: sliceRange(latestFirst, month).length };
  });
}

/** The top of the count axis: a round number with a whole half. */
export function axisTop(months: readonly MonthCount[]): number {
  const half = Math.max(1, ...months.map(({ count }) => Math.ceil(count / 2)));
  const step = Math.max(1, 10 ** (String(half).length - 1) / 2);
  return 2 * step * Math.ceil(half / step);
}

/** How many months apart the labels of the time axis stand. */
export function labelStep(monthCount: number): number {
  return LABEL_STEPS.find((step) => monthCount <= step * MOST_LABELS) ?? 600;
}
