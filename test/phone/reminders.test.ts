import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { createWidget } from 'expo-widgets';
import { Platform } from 'react-native';
import { glance } from '@/platform/glance';

const createReminder = (id, title = id) => ({
  id,
  title,
  at: '2027-03-01T09:00:00.000Z',
  body: 'Today',
  path: '/home',
});

async function getPendingTitles() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ content }) => content.title);
}

function failNextWidgetUpdate() {
  const storeWidgets = Platform.OS === 'ios' ? createWidget : AsyncStorage.removeItem;
  storeWidgets.mockImplementationOnce(() => {
    throw new Error('Widget storage is unavailable');
  });
}

beforeEach(() => glance.clear());

describe('askToRemind()', () => {
  test('resolves when permission is granted', async () => {
    await expect(glance.askToRemind()).resolves.toBeUndefined();
  });

  test('rejects with PermissionDenied when permission is denied', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await expect(glance.askToRemind()).rejects.toMatchObject({ permission: 'notifications' });
  });
});

describe('setReminders()', () => {
  test('replaces an edited reminder', async () => {
    await glance.setReminders([createReminder('plan', 'Opera')]);
    await glance.setReminders([createReminder('plan', 'A date')]);
    expect(await getPendingTitles()).toEqual(['A date']);
  });

  test('cancels a reminder that is no longer listed', async () => {
    await glance.setReminders([createReminder('kept'), createReminder('deleted')]);
    await glance.setReminders([createReminder('kept')]);
    expect(await getPendingTitles()).toEqual(['kept']);
  });

  test('reschedules a pending reminder, whose alarm a force stop may have cancelled', async () => {
    await glance.setReminders([createReminder('plan')]);
    await glance.setReminders([createReminder('plan')]);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });

  test('schedules the other reminders when one is rejected', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('In the past'));
    const reminders = [createReminder('overdue'), createReminder('next')];
    await expect(glance.setReminders(reminders)).rejects.toThrow('In the past');
    expect(await getPendingTitles()).toEqual(['next']);
  });
});

describe('clear()', () => {
  test('cancels the reminders of an update in progress', async () => {
    await Promise.all([glance.setReminders([createReminder('plan')]), glance.clear()]);
    expect(await getPendingTitles()).toEqual([]);
  });

  test('cancels reminders even if the widgets fail', async () => {
    await glance.setReminders([createReminder('plan')]);
    failNextWidgetUpdate();
    await glance.clear();
    expect(await getPendingTitles()).toEqual([]);
  });
});

describe('the midnight trigger', () => {
  const onMidnight = jest.fn();

  /** Delivers a notification to the foreground app. Returns the presentation options. */
  function deliverNotification(identifier) {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    return handleNotification({ request: { identifier } });
  }

  beforeEach(() => glance.onMidnight(onMidnight, new AbortController().signal));

  test('is scheduled daily with no text or sound', async () => {
    expect(await Notifications.getAllScheduledNotificationsAsync()).toEqual([
      {
        identifier: 'midnight',
        content: { sound: false },
        trigger: { type: 'daily', hour: 0, minute: 0 },
      },
    ]);
  });

  test('stays scheduled when the reminders are replaced', async () => {
    await glance.setReminders([]);
    expect(await Notifications.getAllScheduledNotificationsAsync()).toHaveLength(1);
  });

  test('calls its listener', async () => {
    await deliverNotification('midnight');
    expect(onMidnight).toHaveBeenCalledTimes(1);
  });

  test('is not presented', async () => {
    expect(Object.values(await deliverNotification('midnight'))).not.toContain(true);
  });

  test("doesn't suppress a reminder's banner", async () => {
    expect(await deliverNotification('plan')).toMatchObject({ shouldShowBanner: true });
  });
});
