import type { Fondays } from '../fondays';

/** The device's part of Delete all data: the app's own storage, and the calendar events of its plans. */
export async function eraseLocalData({
  planCalendar,
  services,
  eraseDevice,
}: Fondays): Promise<void> {
  const eventIds = Object.values(planCalendar.links.getState()).flatMap(
    (link) => link?.eventId ?? [],
  );
  try {
    for (const eventId of eventIds) await services.calendar.remove(eventId);
  } catch {
    // A revoked calendar permission must not prevent the erase.
  }
  await eraseDevice();
}
