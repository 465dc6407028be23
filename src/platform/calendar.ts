// Uses the legacy API. On iOS the object API returns an event's `calendarItemIdentifier` as its id
// but looks events up by `eventIdentifier`, so it can't be relied on to find a saved event again.
import * as ExpoCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { Problem } from '@/domain/problem';
import type { Calendar, CalendarEvent } from '@/services/device/calendar';
import { PermissionDenied } from '@/services/device/permissions';

async function getDefaultCalendarId(): Promise<string> {
  if (Platform.OS === 'ios') return (await ExpoCalendar.getDefaultCalendarAsync()).id;
  // Android has no default calendar.
  const calendars = await ExpoCalendar.getCalendarsAsync();
  const writable = calendars.filter(({ allowsModifications }) => allowsModifications);
  const visible = writable.filter(({ isVisible }) => isVisible);
  const selected = visible.find(({ isPrimary }) => isPrimary) ?? visible[0] ?? writable[0];
  if (!selected) throw new Problem('This phone has no calendar yet. Add one in your calendar app.');
  return selected.id;
}

/** Requests full access, because write-only access can't look an event up. */
async function requirePermission(): Promise<void> {
  const { granted } = await ExpoCalendar.requestCalendarPermissionsAsync();
  if (!granted) throw new PermissionDenied('calendar');
}

/** Returns null if the user has deleted the event, which makes the lookup reject. */
function findEvent(eventId: string): Promise<ExpoCalendar.Event | null> {
  return ExpoCalendar.getEventAsync(eventId).catch(() => null);
}

/** Finds the event that a previous install, or another device on this calendar, created. */
async function findMatchingEvent({
  title,
  start,
  end,
  place,
}: CalendarEvent): Promise<ExpoCalendar.Event | undefined> {
  const events = await ExpoCalendar.getEventsAsync([await getDefaultCalendarId()], start, end);
  return events.find(
    (event) =>
      event.title === title &&
      (event.location ?? '') === place &&
      new Date(event.startDate).getTime() === start.getTime(),
  );
}

export const calendar: Calendar = {
  async save(event, eventId) {
    await requirePermission();
    const { title, start, end, place, note } = event;
    const details = { title, startDate: start, endDate: end, location: place, notes: note };
    const savedEvent = eventId ? await findEvent(eventId) : null;
    const existing = savedEvent ?? (await findMatchingEvent(event));
    if (!existing) return ExpoCalendar.createEventAsync(await getDefaultCalendarId(), details);
    // An update removes every alarm that it doesn't list.
    const { id, alarms = [] } = existing;
    return ExpoCalendar.updateEventAsync(id, { ...details, alarms });
  },
  async remove(eventId) {
    await requirePermission();
    if (await findEvent(eventId)) await ExpoCalendar.deleteEventAsync(eventId);
  },
};
