import * as ExpoCalendar from 'expo-calendar/legacy';
import { calendar } from '@/platform/calendar';

const start = new Date('2027-03-01T19:00Z');
const end = new Date('2027-03-01T21:00Z');
const EVENT = { title: 'Dinner', start, end, place: 'Luna', note: 'Book' };
const EXPECTED_DETAILS = {
  title: 'Dinner',
  startDate: start,
  endDate: end,
  location: 'Luna',
  notes: 'Book',
};
const ALARMS = [{ relativeOffset: -30 }];

beforeEach(() => {
  ExpoCalendar.getDefaultCalendarAsync.mockResolvedValue({ id: 'default' });
  ExpoCalendar.getCalendarsAsync.mockResolvedValue([
    { id: 'read-only', allowsModifications: false, isVisible: true, isPrimary: true },
    { id: 'hidden', allowsModifications: true, isVisible: false, isPrimary: true },
    { id: 'default', allowsModifications: true, isVisible: true, isPrimary: true },
  ]);
  ExpoCalendar.createEventAsync.mockResolvedValue('created');
  ExpoCalendar.updateEventAsync.mockImplementation(async (id) => id);
  ExpoCalendar.getEventAsync.mockImplementation(async (id) => {
    if (id !== 'existing') throw new Error(`Event ${id} not found`);
    return { id, alarms: ALARMS };
  });
});

test('save() creates a new event in the default calendar', async () => {
  expect(await calendar.save(EVENT, null)).toBe('created');
  expect(ExpoCalendar.createEventAsync).toHaveBeenCalledWith('default', EXPECTED_DETAILS);
});

test('save() recreates an event that was deleted in the calendar app', async () => {
  expect(await calendar.save(EVENT, 'deleted')).toBe('created');
});

test('save() updates an existing event without duplicating it', async () => {
  expect(await calendar.save(EVENT, 'existing')).toBe('existing');
  expect(ExpoCalendar.updateEventAsync.mock.calls).toMatchObject([['existing', EXPECTED_DETAILS]]);
  expect(ExpoCalendar.createEventAsync).not.toHaveBeenCalled();
});

test('save() reuses the matching event that another device created', async () => {
  ExpoCalendar.getEventsAsync.mockResolvedValueOnce([{ ...EXPECTED_DETAILS, id: 'matching' }]);
  expect(await calendar.save(EVENT, null)).toBe('matching');
});

test.each([{ title: 'Dentist' }, { location: null }, { startDate: '2027-03-01T20:00:00.000Z' }])(
  "save() doesn't reuse an event that differs in %j",
  async (difference) => {
    const otherEvent = { ...EXPECTED_DETAILS, ...difference, id: 'other' };
    ExpoCalendar.getEventsAsync.mockResolvedValueOnce([otherEvent]);
    expect(await calendar.save(EVENT, null)).toBe('created');
  },
);

test('save() keeps the alarms that the user added in the calendar app', async () => {
  await calendar.save(EVENT, 'existing');
  expect(ExpoCalendar.updateEventAsync.mock.lastCall[1].alarms).toEqual(ALARMS);
});

test('save() rejects with PermissionDenied when access is denied', async () => {
  ExpoCalendar.requestCalendarPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(calendar.save(EVENT, null)).rejects.toMatchObject({ permission: 'calendar' });
});

test('save() propagates a failed write', async () => {
  ExpoCalendar.createEventAsync.mockRejectedValueOnce(new Error('Read-only'));
  await expect(calendar.save(EVENT, null)).rejects.toThrow('Read-only');
});

test('remove() deletes an existing event', async () => {
  await calendar.remove('existing');
  expect(ExpoCalendar.deleteEventAsync).toHaveBeenCalledWith('existing');
});

test('remove() ignores an event that was already deleted', async () => {
  await calendar.remove('deleted');
  expect(ExpoCalendar.deleteEventAsync).not.toHaveBeenCalled();
});
