import AsyncStorage from '@react-native-async-storage/async-storage';
import * as native from 'expo-notifications';
import { createWidget } from 'expo-widgets';
import { glance } from '@/platform/glance';

const reminder = (id, title = id) => ({
  id,
  title,
  at: '2027-03-01T09:00:00.000Z',
  body: 'Today',
  path: '/home',
});
const pendingTitles = async () =>
  (await native.getAllScheduledNotificationsAsync()).map(({ content }) => content.title);

beforeEach(() => glance.clear());

test('a denied permission is reported as one', async () => {
  await expect(glance.askToRemind()).resolves.toBeUndefined();
  native.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(glance.askToRemind()).rejects.toMatchObject({ permission: 'notifications' });
});

test('pending reminders follow edits, and only what changed is scheduled again', async () => {
  await glance.setReminders([reminder('kept'), reminder('renamed'), reminder('deleted')]);
  native.scheduleNotificationAsync.mockClear();
  await glance.setReminders([reminder('kept'), reminder('renamed', 'A date')]);
  expect(await pendingTitles()).toEqual(['kept', 'A date']);
  expect(native.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('one that the phone refuses stops no other', async () => {
  native.scheduleNotificationAsync.mockRejectedValueOnce(new Error('In the past'));
  await expect(glance.setReminders([reminder('late'), reminder('next')])).rejects.toThrow('past');
  expect(await pendingTitles()).toEqual(['next']);
});

test('clearing wins over an update under way, even if the widgets fail', async () => {
  createWidget.mockImplementationOnce(() => undefined);
  AsyncStorage.removeItem.mockRejectedValueOnce(new Error('Locked'));
  await Promise.all([glance.setReminders([reminder('private')]), glance.clear()]);
  expect(await pendingTitles()).toEqual([]);
});

test('the midnight trigger refreshes the app, shows nothing, and outlives an update', async () => {
  const refresh = jest.fn();
  glance.onMidnight(refresh, new AbortController().signal);
  await glance.setReminders([]);
  const [request] = await native.getAllScheduledNotificationsAsync();
  expect([request.content, request.trigger]).toEqual([
    { sound: false },
    { type: 'daily', hour: 0, minute: 0 },
  ]);

  const [{ handleNotification }] = native.setNotificationHandler.mock.lastCall;
  expect(Object.values(await handleNotification({ request }))).not.toContain(true);
  expect(await handleNotification({ request: { identifier: 'plan' } })).toMatchObject({
    shouldShowBanner: true,
  });
  expect(refresh).toHaveBeenCalledTimes(1);
});
