import { daysFromToday, PROFILE } from './phone';

/** A seed for Single mode. */
export const singleWith = (...records) => ({ profile: PROFILE, records });

/** A person whose id is their name. */
export const person = (name, data) => ({ kind: 'person', id: name, data: { name, ...data } });

export const dateWith = (personId, data) => ({
  kind: 'dateLog',
  data: { personId, date: daysFromToday(-1), feeling: 4, currency: 'EUR', ...data },
});

/** Logs a date with a person who is on offer, from any screen that has "Add date". */
export async function logDate(phone, name, fields) {
  await phone.tap('Add date');
  await phone.fill(fields);
  await phone.tap(name, 'Great', 'Save');
  await phone.seesNo('New date');
}

/** Waits for Skia to draw the picture that is described as `name`. */
export const drawn = (phone, name) =>
  phone.page.getByRole('img', { name }).first().waitFor({ timeout: 60_000 });
