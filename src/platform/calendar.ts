import {
  ExpoCalendarEvent,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
  type ExpoCalendar,
} from 'expo-calendar';
import { Platform } from 'react-native';
import { Problem } from '@/domain/problem';
import type { Calendar } from '@/services/device/calendar';
import { PermissionDenied } from '@/services/device/permissions';

async function usualCalendar(): Promise<ExpoCalendar> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  // Android has no default calendar.
  const writable = (await getCalendars()).filter((each) => each.allowsModifications);
  const visible = writable.filter((each) => each.isVisible);
  const chosen = visible.find((each) => each.isPrimary) ?? visible[0] ?? writable[0];
  if (!chosen) throw new Problem('This phone has no calendar yet. Add one in your calendar app.');
  return chosen;
}

async function gainAccess(): Promise<void> {
  // In full, because write-only access could not find an event again.
  if (!(await requestCalendarPermissions()).granted) throw new PermissionDenied('calendar');
}

// The lookup rejects once the user has deleted the event.
const findEvent = (id: string) => ExpoCalendarEvent.get(id).catch(() => null);

export const calendar: Calendar = {
  async save({ title, start, end, place, note }, eventId) {
    await gainAccess();
    const details = { title, startDate: start, endDate: end, location: place, notes: note };
    const existing = eventId && (await findEvent(eventId));
    if (!existing) return (await (await usualCalendar()).createEvent(details)).id;
    await existing.update(details);
    return existing.id;
  },
  async remove(eventId) {
    await gainAccess();
    await (await findEvent(eventId))?.delete();
  },
};
