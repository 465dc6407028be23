import {
  localDay,
  localMoment,
  localTime,
  MINUTE_MS,
  toInstant,
  type Day,
  type Instant,
  type TimeOfDay,
} from './days';
import { day as daySchema } from './records/fields';
import type { DataOf } from './records/kinds';
import { compareText } from './text';

/** Titles reach the calendar and the widgets, so this one names nobody. */
export const UNTITLED_PLAN = 'A date';
/** A plan has no end, but a calendar event needs one. */
export const PLAN_LENGTH_MS = 120 * MINUTE_MS;

type Timing = Pick<DataOf<'plan'>, 'startsAt' | 'status'>;

/** `passed` is a plan whose time has come, with no word yet on whether it happened. */
export const PLAN_STAGES = ['upcoming', 'passed', 'done', 'cancelled'] as const;
export type PlanStage = (typeof PLAN_STAGES)[number];

export function stageOf({ status, startsAt }: Timing, now: Instant): PlanStage {
  if (status !== 'planned') return status;
  return startsAt > now ? 'upcoming' : 'passed';
}

/** Takes plans latest first and keeps that order, except that upcoming ones run soonest first. */
export function plansByStage<Plan extends { data: Timing }>(
  plans: readonly Plan[],
  now: Instant,
): Record<PlanStage, Plan[]> {
  const stages: Record<PlanStage, Plan[]> = { upcoming: [], passed: [], done: [], cancelled: [] };
  for (const plan of plans) stages[stageOf(plan.data, now)].push(plan);
  stages.upcoming.reverse();
  return stages;
}

/** What is left to do, by category, and what is done, latest first. */
export function splitBucketList<Item extends { data: DataOf<'bucketItem'> }>(
  items: readonly Item[],
): Record<'place' | 'activity' | 'done', Item[]> {
  const lists = { place: [] as Item[], activity: [] as Item[], done: [] as Item[] };
  for (const item of items) lists[item.data.done ? 'done' : item.data.kind].push(item);
  lists.done.sort((a, b) => compareText(b.data.doneAt ?? '', a.data.doneAt ?? ''));
  return lists;
}

interface WallTime {
  date: Day;
  time: TimeOfDay;
}

/** A saved start, with the date and time that it was shown as. */
type ShownStart = WallTime & { startsAt: Instant };

export function shownStart(startsAt: Instant): ShownStart {
  return { date: localDay(startsAt), time: localTime(startsAt), startsAt };
}

/**
 * The moment that a date and time name in the device's zone. Left as they were shown, they keep the
 * saved moment: a wall time has no seconds, and comes twice on the night that the clocks go back.
 */
export function readStart(
  { date, time }: WallTime,
  shown?: ShownStart,
): Instant | { field: keyof WallTime; problem: string } {
  if (shown?.date === date && shown.time === time) return shown.startsAt;
  const problem = daySchema.safeParse(date).error?.issues[0]?.message;
  if (problem) return { field: 'date', problem };
  if (!time) return { field: 'time', problem: 'Choose a time' };
  const moment = localMoment(date, time);
  if (localTime(moment) === time) return toInstant(moment);
  return { field: 'time', problem: 'The clocks go forward that day and skip this time' };
}
