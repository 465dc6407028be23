// The rules for each sort of input. Their messages show beside the field, and in the server's
// reason for a refusal.
import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';
import { toInstant } from '../days';

export const MAX_NAME = 60;
export const MAX_TITLE = 80;
export const MAX_ANSWER = 300;
export const MAX_NOTE = 2000;
export const MAX_PHOTOS = 10;
export const MAX_TRIP_PHOTOS = 30;
export const MAX_TRIP_PLACES = 50;

// One character can hold any number of combining marks, so its stored size needs a bound too.
const CODE_UNITS_PER_CHARACTER = 4;

/** Counts characters as people do: an emoji is one, whatever it is made of. */
export function text(max: number): z.ZodString {
  const fits = (value: string): boolean =>
    value.length <= max ||
    (value.length <= max * CODE_UNITS_PER_CHARACTER && countGraphemes(value) <= max);
  return z.string('Required').trim().refine(fits, `Use ${max} characters or fewer`);
}

export function requiredText(max: number): z.ZodString {
  return text(max).min(1, 'Required');
}

export function photoIds(max: number): z.ZodDefault<z.ZodArray<typeof uuid>> {
  return z.array(uuid).max(max, `Keep it to ${max} photos`).default([]);
}

export const uuid = z.guid().toLowerCase();
export const recordId = z.string().regex(/^[\w:.-]{1,100}$/, 'Not a valid id');
export const name = requiredText(MAX_NAME);
export const title = requiredText(MAX_TITLE);
export const place = text(MAX_TITLE).default('');
export const note = text(MAX_NOTE).default('');
export const currency = z.string().regex(/^[A-Z]{3}$/, 'Choose a currency');
/** An exact decimal with a point, such as `86.40`. */
export const amount = z.string().regex(/^\d{1,12}(\.\d{1,4})?$/, 'Enter an amount of 0 or more');
export const instant = z.iso
  .datetime({ offset: true, error: 'Choose a date and time', abort: true })
  .overwrite(toInstant)
  // A UTC offset can move the year outside 0000 to 9999, where `toISOString` prefixes a sign.
  .refine((value) => /^\d/.test(value), 'That year is out of range');
export const day = z.iso
  .date({ error: 'Choose a date', abort: true })
  .refine((value) => value >= '1900' && value < '2200', 'Choose a year from 1900 to 2199');
