import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { plusDays } from '../days';
import { formatsFor } from '../formats';
import { kinds } from '../records/kinds';
import { compareText } from '../text';
import { axisTop, datesPerMonth } from './chart';
import { ALL_TIME, boundsOf, inUnit, readRange, stepped } from './range';
import { describeRecap, recapOf } from './recap';
import { summarise } from './summary';

const TODAY = '2026-06-15';
const USUAL = { personId: 'a', date: '2026-03-01', feeling: 3, currency: 'EUR' };

const logged = (...dates) =>
  dates
    .map((data) => ({ data: kinds.dateLog.schema.parse({ ...USUAL, ...data }) }))
    .sort((a, b) => compareText(b.data.date, a.data.date));
const summed = (...dates) => summarise(logged(...dates), ALL_TIME);
const chart = (dates, range) => datesPerMonth(dates, range, boundsOf(dates, TODAY));
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

describe('spending', () => {
  test('the average leaves out dates that cost nothing', () => {
    expect(summed({ spent: '20' }, { spent: '0' }, { spent: '40' }).spending).toEqual([
      { currency: 'EUR', total: '60', average: '30', paidDates: 2 },
    ]);
  });

  test('each currency is summed apart, and its average is rounded to its own coin', () => {
    const paid = (currency, ...amounts) => amounts.map((spent) => ({ currency, spent }));
    const { spending } = summed(
      ...paid('EUR', '0.10', '0.20', '0.01'),
      ...paid('JOD', '1.234', '1.235'),
      ...paid('JPY', '100', '101'),
      ...paid('USD', '0'),
    );
    expect(spending.map(({ currency, total, average }) => [currency, total, average])).toEqual([
      ['EUR', '0.31', '0.10'],
      ['JOD', '2.469', '1.235'],
      ['JPY', '201', '101'],
    ]);
  });

  test('a sum too long for a float is exact', () => {
    const [euros] = summed(...Array(5001).fill({ spent: '999999999999.99' })).spending;
    expect(euros).toMatchObject({ total: '5000999999999949.99', average: '999999999999.99' });
  });
});

test('spellings of a place count as one, under the most careful', () => {
  const places = ['cafe luna ', 'Park', 'Café Luna', 'CAFE  LUNA', ''].map((place) => ({ place }));
  expect(summed(...places).places).toMatchObject([
    { name: 'Café Luna', visits: 3 },
    { name: 'Park', visits: 1 },
  ]);
});

test('no dates give no figures', () => {
  expect(summed()).toEqual({ dates: 0, people: 0, goodDates: 0, places: [], spending: [] });
});

test('every range agrees with a plain count, and the months add up to all time', () => {
  const date = fc.record({
    daysAgo: fc.integer({ min: -40, max: 900 }),
    cents: fc.nat(50_000),
    personId: fc.constantFrom('a', 'b', 'c'),
  });
  const agrees = fc.property(fc.array(date, { maxLength: 80, size: 'max' }), (drawn) => {
    const all = drawn.map(({ daysAgo, ...rest }) => ({ ...rest, date: plusDays(TODAY, -daysAgo) }));
    const dates = logged(...all.map((data) => ({ ...data, spent: (data.cents / 100).toFixed(2) })));
    const months = chart(dates, ALL_TIME);
    expect(sum(months.map(({ count }) => count))).toBe(all.length);
    for (const range of [ALL_TIME, '2024', '2025', '2026', ...months.map(({ month }) => month)]) {
      const within = all.filter(({ date }) => date.slice(0, range.length) === range);
      const { dates: count, people, spending } = summarise(dates, range);
      expect(count).toBe(within.length);
      expect(people).toBe(new Set(within.map(({ personId }) => personId)).size);
      expect(Math.round(100 * (spending[0]?.total ?? 0))).toBe(
        sum(within.map(({ cents }) => cents)),
      );
    }
  });
  fc.assert(agrees, { seed: 11, numRuns: 60 });
});

describe('the chart', () => {
  const dates = logged({ date: '2025-11-30' }, { date: '2026-02-01' }, { date: '2026-02-28' });

  test.each([
    [ALL_TIME, '2025-11', [1, 0, 0, 2, 0, 0, 0, 0]],
    ['2026', '2026-01', [0, 2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0]],
    ['2026-02', '2025-09', [0, 0, 1, 0, 0, 2]],
  ])('of "%s" starts in %s and has empty months as zero', (range, first, counts) => {
    const months = chart(dates, range);
    expect([months[0].month, months.map(({ count }) => count)]).toEqual([first, counts]);
  });

  test('its axis has whole numbers, and the highest point is in its upper half', () => {
    for (let count = 1; count <= 5000; count += 1) {
      const top = axisTop([{ month: '2026-01', count }]);
      expect(top % 2 === 0 && top >= count && top <= 2 * count).toBe(true);
    }
  });
});

test('a range steps as far as there are dates, and keeps its place when its unit changes', () => {
  const bounds = ['2024-12-31', TODAY];
  expect(stepped('2025-01', -1, bounds)).toBe('2024-12');
  expect(stepped('2024-12', -1, bounds)).toBeUndefined();
  expect(stepped('2025', 1, bounds)).toBe('2026');
  expect(stepped('2026-06', 1, bounds)).toBeUndefined();
  expect(inUnit(ALL_TIME, 'month', TODAY)).toBe('2026-06');
  expect(inUnit('2024', 'month', TODAY)).toBe('2024-12');
  expect(inUnit('2025-03', 'year', TODAY)).toBe('2025');
  expect(readRange('2026-13')).toBe(ALL_TIME);
});

describe('a recap', () => {
  const formats = formatsFor({ locale: 'en-GB' });
  const recap = (dates, options) =>
    recapOf(summed(...dates), {
      range: ALL_TIME,
      namesById: new Map([['a', 'Kit']]),
      formats,
      locale: 'en-GB',
      ...options,
    });

  test('holds amounts only when asked to', () => {
    const dates = [{ spent: '86.40', feeling: 5, place: 'Pier' }, { feeling: 2 }];
    expect(describeRecap(recap(dates))).toBe(
      'My story so far: 2 dates, 1 person, 1 place, 1 great date, 3.5 of 5 average feeling. Top place · 1 visit: Pier',
    );
    expect(describeRecap(recap(dates, { showAmounts: true }))).toContain('€86.40 spent');
  });

  test.each([
    ["Zoë's flat", "•••'s flat"],
    ['zoes flat', '••• flat'],
    ['Casa Rivera', 'Casa •••'],
    ['美咲の家', '•••の家'],
    ['The Jolly Gym', 'The Jolly Gym'],
  ])('shows the place "%s" as "%s"', (place, shown) => {
    const names = ['Zoe Rivera', 'Jo from the gym', 'The Architect', '美咲'];
    const namesById = new Map(names.map((name, index) => ['abcd'[index], name]));
    expect(recap([{ place }], { namesById }).place.value).toBe(shown);
  });

  test('hides a place visited only with a person whose name is no longer known', () => {
    expect(recap([{ place: "Noor's flat", personId: 'erased' }]).place.value).toBe('A secret spot');
  });

  test('shows a place that was also visited with someone else', () => {
    expect(recap([{ place: 'Pier', personId: 'erased' }, { place: 'Pier' }]).place.value).toBe(
      'Pier',
    );
  });

  test('omits counts of zero', () => {
    expect(recap([{ feeling: 2 }]).figures).toEqual([{ value: '1', label: 'person' }]);
  });
});
