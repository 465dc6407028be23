// SCHEDULES and FIRST_SEED choose what runs. On the in-memory backend a seed repeats exactly.
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE_MS } from '@/domain/days';
import { memoryServer } from '../backend/memoryBackend';
import { eventually, syncAll } from '../backend/phones';
import { onEachBackend } from '../backend/servers';
import { createSeededRandom } from '../support/seededRandom';
import { runSchedule } from './schedule';

const { SCHEDULES, FIRST_SEED = 1 } = process.env;
const TITLE = 'phones agree, no saved edit is lost and no answer leaks';

async function runSeeds(usualCount, run) {
  const failures = [];
  for (let index = 0; index < Number(SCHEDULES ?? usualCount); index++) {
    const seed = Number(FIRST_SEED) + index;
    await run(createSeededRandom(seed)).catch((error) =>
      failures.push(`Seed ${seed}: ${error.message}`),
    );
  }
  expect(failures.length, failures.join('\n')).toBe(0);
}

function inMemory() {
  test(TITLE, { timeout: 0 }, async () => {
    const { random } = Math;
    onTestFinished(() => void ((Math.random = random), vi.useRealTimers()));
    vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
    await runSeeds(200, (random) => {
      vi.clearAllTimers().setSystemTime('2026-05-03T09:00:00Z');
      Math.random = random.nextFloat;
      return runSchedule(random, memoryServer({ recordsPerPull: random.pickItem([1, 3, 1000]) }), {
        allowsRestore: true,
        // Mostly too short for the phones to finish, so that the next step lands in mid-sync.
        async moment() {
          for (let tickCount = random.pickItem([0, 10, 40, 150, 600]); tickCount > 0; tickCount--)
            await null;
        },
        pass: (ms) => vi.advanceTimersByTime(ms),
        // Nobody touches the phones: they have to get there by themselves.
        async settle(phones, check) {
          for (let passed = 0; passed < 2 * MINUTE_MS; passed += 20_000) {
            vi.advanceTimersByTime(20_000);
            await new Promise(setImmediate);
          }
          await check();
        },
      });
    });
  });
}

function onRealServer(server) {
  test(TITLE, { timeout: 0 }, () =>
    runSeeds(12, (random) =>
      runSchedule(random, server, {
        moment: () => sleep(random.pickItem([0, 1, 10])),
        pass: (ms) => sleep(ms / 100),
        settle: (phones, check) => eventually(() => syncAll(...phones).then(check)),
      }),
    ),
  );
}

onEachBackend('random schedules', inMemory, { only: ['memory'] });
onEachBackend('random schedules', onRealServer, { only: ['real'] });
