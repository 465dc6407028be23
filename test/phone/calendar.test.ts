import * as native from 'expo-calendar';
import { Platform } from 'react-native';
import { calendar } from '@/platform/calendar';

const [start, end] = [new Date('2027-03-01T19:00Z'), new Date('2027-03-01T21:00Z')];
const plan = { title: 'Dinner', start, end, place: 'Luna', note: 'Book' };
const details = {
  title: 'Dinner',
  startDate: start,
  endDate: end,
  location: 'Luna',
  notes: 'Book',
};
const usual = {
  allowsModifications: true,
  isVisible: true,
  isPrimary: true,
  createEvent: jest.fn(),
};

beforeEach(() => {
  usual.createEvent.mockReset().mockResolvedValue({ id: 'new' });
  native.getDefaultCalendarSync.mockReturnValue(Platform.OS === 'ios' ? usual : undefined);
  native.getCalendars.mockResolvedValue([
    { allowsModifications: false, isVisible: true, isPrimary: true },
    { allowsModifications: true, isVisible: false, isPrimary: true },
    usual,
  ]);
  native.ExpoCalendarEvent.get.mockRejectedValue(new Error('Not found'));
});

test('an event goes into the usual calendar, and again if it was deleted there', async () => {
  expect([await calendar.save(plan, null), await calendar.save(plan, 'gone')]).toEqual([
    'new',
    'new',
  ]);
  expect(usual.createEvent.mock.calls).toEqual([[details], [details]]);
  await expect(calendar.remove('gone')).resolves.toBeUndefined();
});

test('an event that exists is updated or removed, never doubled', async () => {
  const event = { id: 'old', update: jest.fn(), delete: jest.fn() };
  native.ExpoCalendarEvent.get.mockResolvedValue(event);
  expect(await calendar.save(plan, 'old')).toBe('old');
  await calendar.remove('old');
  expect(event.update).toHaveBeenCalledWith(details);
  expect(event.delete).toHaveBeenCalled();
  expect(usual.createEvent).not.toHaveBeenCalled();
});

test('a denied permission and a failed write are both reported', async () => {
  native.requestCalendarPermissions.mockResolvedValueOnce({ granted: false });
  await expect(calendar.save(plan, null)).rejects.toMatchObject({ permission: 'calendar' });
  usual.createEvent.mockRejectedValueOnce(new Error('Read-only'));
  await expect(calendar.save(plan, null)).rejects.toThrow('Read-only');
});
