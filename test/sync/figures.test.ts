// The figures in docs/sync.md. They take two minutes, so they run only with FIGURES=1.
import { subscribe } from 'node:diagnostics_channel';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '@/domain/sync/protocol';
import { linkedPhones, syncAll } from '../backend/phones';
import { onEachBackend } from '../backend/servers';

function speedAndData(server) {
  const sockets = [];
  subscribe('net.client.socket', ({ socket }) => sockets.push(socket));
  const bytesSoFar = () =>
    sockets.reduce((sum, { bytesRead, bytesWritten }) => sum + bytesRead + bytesWritten, 0);

  test('from a save to the other phone, and an idle hour', { timeout: 0 }, async () => {
    const [ada, ben] = await linkedPhones(server);
    await ada.addMemories(10_000);
    await syncAll(ada, ben);
    const times = [];
    while (times.length < 100) {
      await sleep(50);
      const arrival = new Promise((resolve) => ben.app.records.subscribe(resolve));
      const start = performance.now();
      await ada.addMemory().then(() => arrival);
      times.push(Math.round(performance.now() - start));
    }
    expect(await ben.titles()).toHaveLength(10_100);
    times.sort((a, b) => a - b);
    console.log(`Save to other phone: median ${times[49]} ms, 95th percentile ${times[94]} ms`);

    ada.app.close();
    await sleep(2000);
    const before = bytesSoFar();
    await sleep(LIMITS.waitSeconds * 1000);
    console.log(`Idle hour: ${((bytesSoFar() - before) * 3600) / LIMITS.waitSeconds} bytes`);
  });
}

function underRateLimit(server) {
  test('1,000 queued edits all get past the server’s own limit', { timeout: 0 }, async () => {
    const [ada, ben] = await linkedPhones(server);
    while (await ada.app.account.devices().catch(() => null));
    await ada.addMemories(1000);
    await expect(ada.sync()).rejects.toMatchObject({ code: 'too_many_requests' });
    await expect.poll(() => ben.titles(), { timeout: 150_000 }).toHaveLength(1000);
  });
}

describe.runIf(process.env.FIGURES)('figures', () => {
  onEachBackend('speed and data', speedAndData, { only: ['real'] });
  onEachBackend('rate limit', underRateLimit, {
    only: ['real'],
    settings: { REQUESTS_PER_MINUTE: '40' },
  });
});
