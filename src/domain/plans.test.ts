import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { plansByStage, readStart, shownStart, splitBucketList } from './plans';

const ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Australia/Lord_Howe', 'Asia/Kathmandu'];

afterEach(() => vi.unstubAllEnvs());

test('a start that is left alone keeps its moment, even if the zone changes meanwhile', () => {
  const zone = fc.constantFrom(...ZONES);
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 4e12 }), zone, zone, (ms, opened, saved) => {
      const startsAt = new Date(ms).toISOString();
      vi.stubEnv('TZ', opened);
      const shown = shownStart(startsAt);
      vi.stubEnv('TZ', saved);
      expect(readStart({ date: shown.date, time: shown.time }, shown)).toBe(startsAt);
    }),
    { seed: 4 },
  );
});

test('the nights when the clocks change', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  const twice = { date: '2026-10-25', time: '02:30' };
  for (const startsAt of ['2026-10-25T00:30:00.000Z', '2026-10-25T01:30:00.000Z']) {
    expect(readStart(twice, shownStart(startsAt))).toBe(startsAt);
  }
  expect(readStart({ date: '2026-03-29', time: '03:30' })).toBe('2026-03-29T01:30:00.000Z');
  expect(readStart({ date: '2026-03-29', time: '02:30' })).toEqual({
    field: 'time',
    problem: expect.stringContaining('clocks go forward'),
  });
});

test.each([
  ['', '19:00', 'date', 'Choose a date'],
  ['0026-03-01', '19:00', 'date', 'Choose a year from 1900 to 2199'],
  ['2026-03-01', '', 'time', 'Choose a time'],
])('"%s" at "%s" is refused beside the %s', (date, time, field, problem) => {
  expect(readStart({ date, time })).toEqual({ field, problem });
});

test('upcoming plans run soonest first, and only those still planned count', () => {
  const plan = (day, status = 'planned') => ({
    data: { startsAt: `2026-03-${day}T19:00:00.000Z`, status },
  });
  const plans = [plan(20), plan(14), plan(13, 'cancelled'), plan(13, 'done'), plan(11), plan(10)];
  expect(plansByStage(plans, '2026-03-12T09:00:00.000Z')).toEqual({
    upcoming: [plan(14), plan(20)],
    passed: [plan(11), plan(10)],
    done: [plan(13, 'done')],
    cancelled: [plan(13, 'cancelled')],
  });
});

test('the bucket list keeps done items apart, latest first', () => {
  const item = (kind, doneAt = null) => ({ data: { kind, done: doneAt !== null, doneAt } });
  const items = [item('place', '2024'), item('place'), item('activity', '2025'), item('activity')];
  expect(splitBucketList(items)).toEqual({
    place: [items[1]],
    activity: [items[3]],
    done: [items[2], items[0]],
  });
});
