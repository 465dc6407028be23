import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { daysTogether, localDay, localMoment, localTime, plusDays, toInstant } from '../days';
import { countdown } from '../formats';
import { comingOccasions } from '../specialDays';
import { WIDGET_NAMES } from './catalogue';
import { spokenFace, widgetFace } from './faces';
import { NO_REMINDERS, remindersFor } from './reminders';
import { takeSnapshot } from './snapshot';
import { widgetTimeline } from './timeline';

const at = (day, time) => localMoment(day, time).getTime();
const specialDay = (title, date, repeatsYearly = true) => ({
  id: title,
  data: { title, date, repeatsYearly },
});
const plan = (title, day, status = 'planned') => ({
  id: title,
  data: { title, status, startsAt: toInstant(at(day, '19:30')) },
});
const snapshotOn = (day, { startDate = '2026-01-31', ...source } = {}) =>
  takeSnapshot(
    {
      mode: 'couple',
      region: { locale: 'en-GB', uses24HourClock: true },
      couple: { startDate, names: ['Alex', 'Sam'] },
      specialDays: [],
      plans: [],
      ...source,
    },
    at(day),
  );
const onTimeline = (name, snapshot, moment) =>
  widgetTimeline(name, snapshot, Date.parse(snapshot.writtenAt)).findLast(
    ({ from }) => from <= moment,
  ).face;

afterEach(() => vi.unstubAllEnvs());

test.each(['Europe/Berlin', 'America/Los_Angeles', 'Australia/Melbourne', 'Asia/Beirut'])(
  'in %s the widgets are right after a week with the app closed, across a clock change',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const snapshot = snapshotOn('2027-03-24', {
      specialDays: [specialDay('Moving in', '2026-03-26'), specialDay('Birthday', '1995-04-02')],
      plans: [
        plan('Opera', '2027-04-01'),
        plan('Off', '2027-03-31', 'cancelled'),
        plan('Tapas', '2027-03-25'),
      ],
    });
    for (const moment of [at('2027-03-31', '00:00'), at('2027-03-31', '23:59')]) {
      const faces = WIDGET_NAMES.map((name) => widgetFace(name, snapshot, moment));
      expect(faces.map(spokenFace)).toEqual([
        'Days together. 425. Alex & Sam. Since 31 Jan 2026',
        'Next plan. Tomorrow. Opera. Thu 1 Apr, 19:30',
        'Next special day. In 2 days. Birthday. Fri 2 Apr',
      ]);
      expect(WIDGET_NAMES.map((name) => onTimeline(name, snapshot, moment))).toEqual(faces);
    }
    const titleAt = (time) => onTimeline('NextPlan', snapshot, at('2027-03-25', time)).title;
    expect([titleAt('19:29'), titleAt('19:30')]).toEqual(['Tapas', 'Opera']);
  },
);

test('29 February falls on the 28th in 2027 and on the 29th in 2028', () => {
  const { occasions } = snapshotOn('2027-02-01', {
    startDate: '2024-02-29',
    specialDays: [specialDay('Leap', '2020-02-29')],
  });
  for (const id of ['Leap', 'anniversary']) {
    const dates = occasions.filter((occasion) => occasion.id === id).map(({ date }) => date);
    expect(dates.slice(0, 3)).toEqual(['2027-02-28', '2028-02-29', '2029-02-28']);
  }
});

test('on any later day the widgets agree with Home', () => {
  const dayWithin = (min, max) =>
    fc.integer({ min, max }).map((days) => plusDays('2027-01-01', days));
  const days = fc.array(fc.tuple(dayWithin(-900, 900), fc.boolean()), { maxLength: 8 });
  fc.assert(
    fc.property(dayWithin(-4000, 0), days, dayWithin(0, 1500), (startDate, stored, today) => {
      const specialDays = stored.map((day, index) => specialDay(`Day ${index}`, ...day));
      const snapshot = snapshotOn('2027-01-01', { startDate, specialDays });
      const [next] = comingOccasions(startDate, specialDays, today);
      const { title, headline } = widgetFace('NextSpecialDay', snapshot, at(today));
      expect([title, headline.toLowerCase()]).toEqual([next.title, countdown(next.daysAway)]);
      expect(widgetFace('DaysTogether', snapshot, at(today)).headline).toBe(
        daysTogether(startDate, today).toLocaleString('en'),
      );
    }),
    { seed: 6, numRuns: 150 },
  );
});

test('a timeline that has run out shows no count at all', () => {
  const face = onTimeline('DaysTogether', snapshotOn('2027-01-01'), at('2027-06-01'));
  expect(spokenFace(face)).toBe('Days together. It has been a while. Tap to catch up');
});

test('reminders are off at first; then they come ahead of time and on the day, by the local clock', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  const snapshot = snapshotOn('2027-03-24', {
    specialDays: [specialDay('Birthday', '1995-03-29'), specialDay('This morning', '2020-03-24')],
    plans: [plan('Tapas', '2027-03-25')],
  });
  expect(remindersFor(snapshot, NO_REMINDERS)).toEqual([]);
  const reminders = remindersFor(snapshot, { ...NO_REMINDERS, specialDays: true, plans: true });
  expect(
    reminders
      .slice(0, 3)
      .map((each) => `${localDay(each.at)} ${localTime(each.at)} ${each.title}: ${each.body}`),
  ).toEqual([
    '2027-03-25 16:30 Tapas: Today at 19:30',
    '2027-03-26 09:00 Birthday: In 3 days: Monday, 29 March',
    "2027-03-29 09:00 Birthday: It's today. Make it a lovely one.",
  ]);
});

test("a busy journal keeps the soonest reminders, within iOS's cap", () => {
  const days = Array.from({ length: 300 }, (_, index) => plusDays('2027-01-01', 300 - index));
  const snapshot = snapshotOn('2027-01-01', { plans: days.map((day) => plan(day, day)) });
  const reminders = remindersFor(snapshot, { ...NO_REMINDERS, plans: true });
  expect(reminders.map(({ title }) => title)).toEqual(days.slice(-63).reverse());
});
