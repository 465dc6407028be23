import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { daysBetween, daysTogether, localDay, plusDays, plusYears } from './days';
import { formatsFor } from './formats';
import { onThisDay } from './onThisDay';
import { spanInWords } from './span';
import { comingOccasions } from './specialDays';

const ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Sao_Paulo',
  'Pacific/Kiritimati',
];
const yearly = (date, repeatsYearly = true) => [
  { id: 'day', data: { title: 'Day', date, repeatsYearly } },
];
const next = (source, ...args) => comingOccasions(...args).find((found) => found.source === source);

afterEach(() => vi.unstubAllEnvs());

describe.each(ZONES)('in %s', (zone) => {
  test('the count is the same from just after midnight to just before', () => {
    vi.stubEnv('TZ', zone);
    for (const time of ['00:01', '23:59']) {
      expect(daysTogether('2026-01-31', localDay(new Date(`2026-02-24T${time}`)))).toBe(25);
      const today = localDay(new Date(`2026-12-23T${time}`));
      expect(next('specialDay', '2020-01-01', yearly('1990-12-25'), today).daysAway).toBe(2);
    }
  });

  test('a day on which the clocks change is one day', () => {
    vi.stubEnv('TZ', zone);
    expect(daysBetween('2019-03-31', '2019-04-01')).toBe(1);
    expect(daysBetween('2019-10-27', '2019-10-28')).toBe(1);
  });

  test('a date reads as it was entered', () => {
    vi.stubEnv('TZ', zone);
    expect(formatsFor({ locale: 'en-GB' }).day('2020-02-14')).toBe('14 February 2020');
    expect(formatsFor({ locale: 'en-US' }).day('2018-11-04')).toBe('November 4, 2018');
  });

  test.each([
    ['2027-02-28', '2027-02-28'],
    ['2027-03-01', '2028-02-29'],
  ])('29 February, seen from %s, falls on %s', (today, expected) => {
    vi.stubEnv('TZ', zone);
    expect(next('specialDay', '2020-01-01', yearly('2024-02-29'), today).date).toBe(expected);
    expect(next('anniversary', '2024-02-29', [], today).date).toBe(expected);
  });
});

test('the start day is day 1 and no anniversary', () => {
  expect(daysTogether('2026-05-01', '2026-05-01')).toBe(1);
  expect(comingOccasions('2026-05-01', [], '2026-05-01').map(({ daysAway }) => daysAway)).toEqual([
    99, 199, 299, 365,
  ]);
});

test('every 100th day of the coming year is listed', () => {
  const occasions = comingOccasions('2026-01-01', [], '2026-04-01');
  expect(occasions.map(({ id }) => id)).toEqual([
    'day-100',
    'day-200',
    'day-300',
    'anniversary',
    'day-400',
  ]);
});

test('a one-off day passes, and a yearly one in the future first comes on its own date', () => {
  expect(
    next('specialDay', '2020-01-01', yearly('2026-05-01', false), '2026-05-02'),
  ).toBeUndefined();
  expect(next('specialDay', '2020-01-01', yearly('2029-01-10'), '2026-05-02').date).toBe(
    '2029-01-10',
  );
});

test('milestones agree with the counter and the span, whatever the start', () => {
  const offsets = [fc.nat(20_000), fc.nat(20_000)];
  const property = fc.property(...offsets, (startOffset, elapsed) => {
    const start = plusDays('1980-01-01', startOffset);
    const today = plusDays(start, elapsed);
    const hundredth = next('dayCount', start, [], today);
    expect(daysTogether(start, hundredth.date) % 100).toBe(0);
    expect(hundredth.daysAway).toBeLessThan(100);
    const anniversary = next('anniversary', start, [], today);
    expect(`${spanInWords(start, anniversary.date)} together`).toBe(anniversary.title);
    expect(anniversary.date <= plusYears(today, 1)).toBe(true);
  });
  fc.assert(property, { seed: 214, numRuns: 300 });
});

test.each([
  ['2026-01-31', '2026-02-24', ''],
  ['2026-01-31', '2026-02-28', '1 month'],
  ['2026-01-31', '2026-03-01', '1 month, 1 day'],
  ['2023-11-01', '2027-01-07', '3 years, 2 months, 6 days'],
])('from %s to %s is "%s"', (start, today, words) => {
  expect(spanInWords(start, today)).toBe(words);
});

test('on this day finds an earlier year only, and a leap day on 28 February', () => {
  const memories = ['2027-02-28', '2024-02-29', '2023-02-28'].map((date) => ({ data: { date } }));
  expect(onThisDay(memories, '2027-02-28').data.date).toBe('2024-02-29');
  expect(onThisDay(memories, '2028-02-28').data.date).toBe('2027-02-28');
  expect(onThisDay(memories, '2027-03-01')).toBeUndefined();
});
