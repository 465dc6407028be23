import { takeSnapshot } from '@/domain/glance/snapshot';

export function createSnapshot() {
  const startsAt = new Date(2027, 1, 21, 19, 30).toISOString();
  const source = {
    mode: 'couple',
    region: { locale: 'en-GB', uses24HourClock: true },
    couple: { startDate: '2027-01-01', names: ['Alex', 'Sam'] },
    specialDays: [{ id: 'day', data: { title: 'Moving in', date: '2027-02-25' } }],
    plans: [{ id: 'dinner', data: { title: 'Dinner', status: 'planned', startsAt } }],
  };
  return takeSnapshot(source, Date.now());
}

/** The small widgets for `createSnapshot()` at the fake clock's time, 20 February 2027. */
export const EXPECTED_WIDGETS = [
  {
    name: 'DaysTogether',
    text: 'Days together | 51 | Alex & Sam | Since 1 Jan 2027',
    url: 'fondays:///home',
  },
  {
    name: 'NextPlan',
    text: 'Next plan | Tomorrow | Dinner | Sun 21 Feb, 19:30',
    url: 'fondays:///plan/dinner',
  },
  {
    name: 'NextSpecialDay',
    text: 'Next special day | In 5 days | Moving in | Thu 25 Feb',
    url: 'fondays:///special-days',
  },
];

export const EXPECTED_EMPTY_WIDGETS = [
  { name: 'DaysTogether', text: 'Days together | Every day counts | Start in Couple mode' },
  { name: 'NextPlan', text: 'Next plan | Nothing planned yet | Tap to make a plan' },
  {
    name: 'NextSpecialDay',
    text: 'Next special day | Days to look forward to | Start in Couple mode',
  },
];
