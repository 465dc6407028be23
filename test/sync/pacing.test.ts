import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { MINUTE_MS } from '@/domain/days';
import { CloudProblem } from '@/services/backend/backend';
import { memoryServer } from '../backend/memoryBackend';
import { linkedPhones } from '../backend/phones';

let ada, ben, writes;

beforeEach(async () => {
  vi.useFakeTimers();
  [ada, ben] = await linkedPhones(memoryServer());
  await ada.addMemories(200);
  await vi.advanceTimersByTimeAsync(5000);
  ada.link.calls.length = 0;
  writes = [];
  ada.faults.beforeWrite = (key) => writes.push(key);
});
afterEach(() => void vi.useRealTimers());

test('an idle hour is 144 waiting pulls and no write to disk', async () => {
  await vi.advanceTimersByTimeAsync(60 * MINUTE_MS);
  expect(ada.link.calls).toHaveLength(144);
  expect(writes).toEqual([]);
  expect(Date.now() - Date.parse(ada.status().lastSyncedAt)).toBeLessThan(MINUTE_MS);
});

test('a save reaches the partner with no timer on the way and no look through the journal', async () => {
  const scans = [ada, ben].map(({ app }) => vi.spyOn(app.records, 'all'));
  await ada.addMemory();
  await vi.advanceTimersByTimeAsync(0);
  expect(await ben.titles()).toHaveLength(201);
  scans.forEach((scan) => expect(scan).not.toHaveBeenCalled());
  // The edit, its answer and the cursor.
  expect(writes).toHaveLength(3);
});

test('in the background it stops asking, and catches up on return', async () => {
  ada.services.system.presence.setState('background');
  await ben.addMemory();
  await vi.advanceTimersByTimeAsync(10 * MINUTE_MS);
  expect(ada.link.calls).toEqual([]);
  ada.services.system.presence.setState('active');
  await vi.advanceTimersByTimeAsync(0);
  expect(await ada.titles()).toHaveLength(201);
});

test('it backs off while the server is down, and is back within half a minute', async () => {
  ada.link.fail('*');
  await ada.addMemory();
  await vi.advanceTimersByTimeAsync(10 * MINUTE_MS);
  expect(ada.status()).toMatchObject({ phase: 'offline', waiting: 1 });
  expect(ada.link.calls.length).toBeLessThan(50);
  ada.link.heal();
  await vi.advanceTimersByTimeAsync(30_000);
  expect(ada.status()).toMatchObject({ phase: 'synced', problem: null });
});

test('it backs off, and says so, when only pushes fail', async () => {
  ada.link.fail('push');
  ada.link.delay('pull', 2000);
  await ada.addMemory();
  await vi.advanceTimersByTimeAsync(0);
  const phases = new Set([ada.status().phase]);
  ada.app.account.status.subscribe(({ phase }) => phases.add(phase));
  await vi.advanceTimersByTimeAsync(10 * MINUTE_MS);
  expect(ada.link.sent('push').length).toBeLessThan(50);
  expect([...phases]).toEqual(['offline']);
});

test('it waits as long as the server asks, whatever is saved meanwhile', async () => {
  ada.link.fail('push', new CloudProblem('too_many_requests', 'Slow down', 45_000), 1);
  await ada.addMemory();
  await vi.advanceTimersByTimeAsync(44_000);
  await ada.addMemory();
  await expect(ada.sync()).rejects.toThrow('Slow down');
  expect(ada.link.sent('push')).toHaveLength(1);
  await vi.advanceTimersByTimeAsync(1000);
  expect(await ben.titles()).toHaveLength(202);
});

test('a page that the disk has no room for comes again', async () => {
  ada.faults.beforeWrite = (key) => expect(key).not.toContain('records/');
  await ben.addMemory();
  await vi.advanceTimersByTimeAsync(5000);
  expect(ada.status().problem).toContain('Free up some space');
  ada.faults.beforeWrite = () => {};
  await vi.advanceTimersByTimeAsync(30_000);
  expect(await ada.titles()).toHaveLength(201);
});
