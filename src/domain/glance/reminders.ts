import {
  daysBetween,
  localDay,
  localMoment,
  localTime,
  MINUTE_MS,
  plusDays,
  toInstant,
  type Instant,
  type TimeOfDay,
} from '../days';
import { countdown, formatsFor } from '../formats';
import { capitalised, compareText } from '../text';
import type { WidgetSnapshot } from './snapshot';

// iOS keeps 64 pending notifications for an app, and the midnight trigger is one of them.
const MAX_REMINDERS = 63;

export interface ReminderChoices {
  specialDays: boolean;
  /** A special day is announced this long before, and again on the day. */
  daysBefore: number;
  time: TimeOfDay;
  plans: boolean;
  minutesBefore: number;
}

export const NO_REMINDERS: ReminderChoices = {
  specialDays: false,
  daysBefore: 3,
  time: '09:00',
  plans: false,
  minutesBefore: 180,
};

export interface Reminder {
  /** Changes with `at`. */
  id: string;
  at: Instant;
  title: string;
  body: string;
  /** The screen that it opens. */
  path: string;
}

function forOccasions(
  { occasions, region }: WidgetSnapshot,
  { daysBefore, time }: ReminderChoices,
): Reminder[] {
  const { weekday } = formatsFor(region);
  return occasions.flatMap(({ id, title, date }) =>
    [daysBefore, 0].map((days) => {
      const at = toInstant(localMoment(plusDays(date, -days), time));
      const body =
        days === 0
          ? "It's today. Make it a lovely one."
          : `${capitalised(countdown(days))}: ${weekday(date)}`;
      return { id: `${id}@${at}-${days}`, at, title, body, path: '/special-days' };
    }),
  );
}

function forPlans(
  { plans, region }: WidgetSnapshot,
  { minutesBefore }: ReminderChoices,
): Reminder[] {
  const { time } = formatsFor(region);
  return plans.map(({ id, title, startsAt }) => {
    const at = toInstant(Date.parse(startsAt) - minutesBefore * MINUTE_MS);
    const day = capitalised(countdown(daysBetween(localDay(at), localDay(startsAt))));
    const body = `${day} at ${time(localTime(startsAt))}`;
    return { id: `${id}@${at}`, at, title, body, path: `/plan/${id}` };
  });
}

/** The soonest that are still to come, as many as a phone will hold. */
export function remindersFor(snapshot: WidgetSnapshot, choices: ReminderChoices): Reminder[] {
  return [
    ...(choices.specialDays ? forOccasions(snapshot, choices) : []),
    ...(choices.plans ? forPlans(snapshot, choices) : []),
  ]
    .filter(({ at }) => at > snapshot.writtenAt)
    .sort((a, b) => compareText(a.at, b.at))
    .slice(0, MAX_REMINDERS);
}
