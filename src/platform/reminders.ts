import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Reminder } from '@/domain/glance/reminders';
import { PermissionDenied } from '@/services/device/permissions';

const CHANNEL = 'reminders';
const MIDNIGHT = 'midnight';

/** Android shows its permission prompt only to an app that has a channel. */
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function mayRemind(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

export async function askToRemind(): Promise<void> {
  await openChannel();
  const { granted } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  if (!granted) throw new PermissionDenied('notifications');
}

function schedule({ id, at, title, body, path }: Reminder): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { path } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(at),
      channelId: CHANNEL,
    },
  });
}

/**
 * Schedules every reminder, which replaces a pending one with the same id. Unchanged ones are not
 * skipped: a force stop on Android cancels their alarms while the library still lists them.
 */
export async function setReminders(reminders: readonly Reminder[]): Promise<void> {
  const currentIds = new Set([MIDNIGHT, ...reminders.map(({ id }) => id)]);
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!currentIds.has(identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  if (reminders.length > 0) await openChannel();
  await Promise.all(reminders.map(schedule));
}

export async function clearReminders(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

export function onReminderTapped(listener: (path: string) => void, until: AbortSignal): void {
  function open(response: Notifications.NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener(path);
  }
  const taps = Notifications.addNotificationResponseReceivedListener(open);
  until.addEventListener('abort', () => taps.remove());
  open(Notifications.getLastNotificationResponse());
}

export function onMidnight(listener: () => void, until: AbortSignal): void {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isReminder = request.identifier !== MIDNIGHT;
      if (!isReminder && !until.aborted) listener();
      return {
        shouldShowBanner: isReminder,
        shouldShowList: isReminder,
        shouldPlaySound: isReminder,
        shouldSetBadge: false,
      };
    },
  });
  // With no text, neither phone shows it while the app is closed. iOS may refuse it until
  // notifications are allowed; the app's own clock sees midnight too.
  Notifications.scheduleNotificationAsync({
    identifier: MIDNIGHT,
    content: { sound: false },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DAILY, hour: 0, minute: 0 },
  }).catch(() => undefined);
}
