// A calendar day is a zone-free `YYYY-MM-DD` string, so days sort and compare as text and no
// time zone or clock change can move one.
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';

export type Day = string;
/** A wall-clock time, `HH:mm`. */
export type TimeOfDay = string;
/** An ISO 8601 moment in UTC with milliseconds. These also sort as text. */
export type Instant = string;

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

export function toInstant(moment: Date | number | string): Instant {
  return new Date(moment).toISOString();
}

/** The day on which a moment falls in the device's time zone. */
export function localDay(moment: Date | number | Instant): Day {
  return lightFormat(new Date(moment), 'yyyy-MM-dd');
}

export function localTime(moment: Date | number | Instant): TimeOfDay {
  return lightFormat(new Date(moment), 'HH:mm');
}

/** A time on a day in the device's zone. Noon by default, which no clock change skips. */
export function localMoment(day: Day, time: TimeOfDay = '12:00'): Date {
  return new Date(`${day}T${time}:00`);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function plusDays(day: Day, count: number): Day {
  return toInstant(Date.parse(day) + count * DAY_MS).slice(0, 10);
}

/** Lands on the last day of a month that is too short. */
export function plusMonths(day: Day, count: number): Day {
  return localDay(addMonths(localMoment(day), count));
}

/** 29 February lands on 28 February outside leap years. */
export function plusYears(day: Day, count: number): Day {
  return plusMonths(day, count * 12);
}

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}

/** Months since January of the year 0, for a `YYYY-MM` month or a day. */
export function getMonthIndex(monthOrDay: string): number {
  return yearOf(monthOrDay) * 12 + Number(monthOrDay.slice(5, 7)) - 1;
}

/** The start day counts as day 1, also for a partner whose zone has not reached it yet. */
export function daysTogether(startDate: Day, today: Day): number {
  return Math.max(1, daysBetween(startDate, today) + 1);
}
