import { expect, test, vi } from 'vitest';
import { PERSONAL } from '@/domain/journals';
import { PermissionDenied } from '@/services/device/permissions';
import { memoryDevice } from '../../../test/support/memoryDevice';
import { eraseLocalData } from './eraseLocalData';

async function createDeviceWithCalendarEvent(remove) {
  const device = memoryDevice({ calendar: { save: async () => 'event-1', remove } });
  const { edits, records, planCalendar } = await device.launch();
  const plan = { journalId: PERSONAL, kind: 'plan', id: 'dinner' };
  await edits.save(plan, { title: 'Dinner with Noor', startsAt: '2030-05-01T19:00:00.000Z' });
  await planCalendar.write(await records.get(plan));
  return device;
}

test("removes the plans' calendar events", async () => {
  const remove = vi.fn();
  const device = await createDeviceWithCalendarEvent(remove);
  await eraseLocalData(device.app);
  expect(remove.mock.calls).toEqual([['event-1']]);
});

test('erases the records even if calendar access was revoked', async () => {
  const remove = vi.fn().mockRejectedValue(new PermissionDenied('calendar'));
  const device = await createDeviceWithCalendarEvent(remove);
  await eraseLocalData(device.app);
  expect([...device.disk.values.keys()]).toEqual(['format']);
});
