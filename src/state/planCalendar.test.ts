import { expect, test, vi } from 'vitest';
import { PermissionDenied } from '@/services/device/permissions';
import { memoryDevice } from '../../test/support/memoryDevice';

const REF = { journalId: 'personal', kind: 'plan', id: 'dinner' };

async function phoneWithPlan() {
  const events = new Map();
  const access = { allowed: true };
  let added = 0;
  const calendar = {
    async save(event, eventId) {
      if (!access.allowed) throw new PermissionDenied('calendar');
      const id = events.has(eventId) ? eventId : `event-${++added}`;
      events.set(id, event);
      return id;
    },
    remove: async (eventId) => void events.delete(eventId),
  };
  const device = memoryDevice({ calendar });
  await device.launch();
  await device.app.edits.save(REF, { title: 'Dinner', startsAt: '2030-05-01T19:00:00.000Z' });
  const plan = async () => (await device.app.records.entries('personal', 'plan'))[0];
  return {
    device,
    access,
    events,
    plan,
    add: async () => device.app.planCalendar.write(await plan()),
    standing: async () => device.app.planCalendar.standingOf(await plan()),
    shows: (...titles) =>
      vi.waitFor(() => expect([...events.values()].map(({ title }) => title)).toEqual(titles)),
  };
}

test('adding twice at once, and again after a restart, leaves one event and an untouched plan', async () => {
  const { device, plan, add, shows } = await phoneWithPlan();
  const before = await plan();
  await Promise.all([add(), add()]);
  await device.launch();
  await add();
  await shows('Dinner');
  expect(await plan()).toEqual(before);
});

test('the event follows edits, cancelling, deleting and undoing', async () => {
  const { device, add, shows } = await phoneWithPlan();
  const { edits } = device.app;
  await add();
  await edits.save(REF, { title: 'Supper' });
  await shows('Supper');
  await edits.save(REF, { status: 'cancelled' });
  await shows();
  await edits.save(REF, { status: 'planned' });
  await shows('Supper');
  await edits.remove([REF]);
  await shows();
  await edits.undoRemove([REF]);
  await shows('Supper');
});

test('an edit made while access is off is saved, and the calendar can catch up', async () => {
  const { device, access, add, standing, shows } = await phoneWithPlan();
  await add();
  access.allowed = false;
  await device.app.edits.save(REF, { title: 'Supper' });
  await expect(add()).rejects.toBeInstanceOf(PermissionDenied);
  expect(await standing()).toBe('behind');
  access.allowed = true;
  await add();
  await shows('Supper');
  expect(await standing()).toBe('current');
});

test('marking a plan as done does not recreate an event that the user deleted', async () => {
  const { device, events, add, standing } = await phoneWithPlan();
  await add();
  events.clear();
  await device.app.edits.save(REF, { status: 'done' });
  await expect.poll(standing).toBe('current');
  expect(events.size).toBe(0);
});

test("an event whose id can't be stored is taken out again", async () => {
  const { device, add, shows } = await phoneWithPlan();
  device.faults.beforeWrite = () => {
    throw new Error('disk');
  };
  await expect(add()).rejects.toThrow("Couldn't save");
  await shows();
});
