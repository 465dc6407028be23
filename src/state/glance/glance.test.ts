import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { PERSONAL } from '@/domain/journals';
import { memoryDevice } from '../../../test/support/memoryDevice';
import { startCoupleJournal, startSingleJournal } from '../setUp';

let app, device, glance, journalId;
const settle = () => vi.advanceTimersByTimeAsync(1000);
const snapshot = () => glance.showWidgets.mock.lastCall[0];
const reminders = () => glance.setReminders.mock.lastCall[0];
const allThatShows = () => JSON.stringify([snapshot(), reminders()]);
const savePlan = (data, journal = journalId) =>
  app.edits.save(
    { journalId: journal, kind: 'plan', id: 'plan' },
    { startsAt: '2027-03-01T19:00:00Z', ...data },
  );

beforeEach(async () => {
  vi.useFakeTimers({ now: new Date(2027, 1, 20, 10) });
  glance = {
    showWidgets: vi.fn(),
    setReminders: vi.fn(),
    askToRemind: vi.fn(),
    mayRemind: async () => true,
    onMidnight: vi.fn(),
    clear: vi.fn(),
  };
  device = memoryDevice({ glance, ownerCheck: { hasBiometrics: async () => false } });
  app = await device.launch();
  app.start();
  journalId = await startCoupleJournal(app, { startDate: '2027-01-01', names: ['Alex', 'Sam'] });
  await app.edits.save(
    { journalId, kind: 'specialDay', id: 'day' },
    { title: 'Moving in', date: '2027-02-25' },
  );
  await savePlan({ title: 'Opera' });
  await app.glance.choose({ specialDays: true, plans: true });
  await settle();
});
afterEach(() => {
  app.close();
  vi.useRealTimers();
});

test('a synced change and a deletion both reach widgets and reminders', async () => {
  expect(snapshot()).toMatchObject({
    daysTogether: 51,
    nextPlan: { title: 'Opera' },
    nextSpecial: { title: 'Moving in' },
  });
  const ref = { journalId, kind: 'plan', id: 'plan' };
  await app.records.update([ref], (plan) => ({ ...plan, data: { ...plan.data, title: 'Ballet' } }));
  await settle();
  expect(snapshot().nextPlan.title).toBe('Ballet');
  expect(reminders()).toContainEqual(expect.objectContaining({ title: 'Ballet' }));
  await app.edits.remove([ref]);
  await settle();
  expect(allThatShows()).not.toMatch(/Opera|Ballet/);
});

test('with the lock on, names and titles are left out until the user allows them', async () => {
  await app.privacy.lock.setPin('1234');
  await app.privacy.lock.configure({ enabled: true });
  await settle();
  expect(allThatShows()).not.toMatch(/Opera|Moving|Alex|Sam/);
  expect(snapshot()).toMatchObject({ daysTogether: 51, nextSpecial: { title: 'A special day' } });
  await app.glance.choose({ titlesWhileLocked: true });
  await settle();
  expect(snapshot()).toMatchObject({ names: 'Alex & Sam', nextPlan: { title: 'Opera' } });
});

test('Single mode shows nothing of the couple, and no text that could name a person', async () => {
  await startSingleJournal(app, { displayName: 'Alex', currency: 'EUR' });
  await savePlan({ title: 'Wine with Robin', place: "Robin's", note: 'Robin' }, PERSONAL);
  await app.glance.choose({ titlesWhileLocked: true });
  await settle();
  expect(reminders().map(({ title }) => title)).toEqual(['A date']);
  expect(allThatShows()).not.toMatch(/Robin|Opera|Moving|Alex|2027-01-01/);
});

test('a closed journal shows nothing', async () => {
  await app.settings.update(({ journals: [open] }) => ({
    journals: [{ ...open, closedAt: new Date().toISOString() }],
  }));
  await settle();
  expect([snapshot(), reminders()]).toEqual([null, []]);
});

test('a burst of edits makes one update, and one that changes nothing shown makes none', async () => {
  glance.showWidgets.mockClear();
  for (const title of ['A', 'B', 'C']) await savePlan({ title });
  await settle();
  await savePlan({ note: 'Bring tickets' });
  await settle();
  expect(glance.showWidgets).toHaveBeenCalledOnce();
});

test('an edit made just before leaving the app is not left waiting', async () => {
  await savePlan({ title: 'Ballet' });
  device.services.system.presence.setState('background');
  await vi.advanceTimersByTimeAsync(0);
  expect(snapshot().nextPlan.title).toBe('Ballet');
});

test('the snapshot moves on at midnight', async () => {
  await vi.advanceTimersByTimeAsync(14 * 3_600_000);
  expect(snapshot().daysTogether).toBe(52);
});

test('a widget that fails stops no reminder, and is tried again', async () => {
  glance.showWidgets.mockClear().mockRejectedValueOnce(new Error('No app group'));
  await savePlan({ title: 'Ballet' });
  await settle();
  expect(JSON.stringify(reminders())).toContain('Ballet');
  await app.glance.refresh();
  expect(glance.showWidgets).toHaveBeenCalledTimes(2);
});

test('nothing is put back after the device is erased', async () => {
  await savePlan({ title: 'Ballet' });
  glance.showWidgets.mockClear();
  await Promise.all([app.glance.refresh(), app.eraseDevice()]);
  await settle();
  expect(glance.clear).toHaveBeenCalled();
  expect(glance.showWidgets).not.toHaveBeenCalled();
});
