// SCHEDULES and FIRST_SEED choose what runs. On the in-memory backend a seed repeats exactly.
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE_MS } from '@/domain/days';
import { memoryServer } from '../backend/memoryBackend';
import { eventually, syncAll } from '../backend/phones';
import { onEachBackend } from '../backend/servers';
import { diceFor } from './dice';
import { runSchedule } from './schedule';

const { SCHEDULES, FIRST_SEED = 1 } = process.env;
const TITLE = 'phones agree, no saved edit is lost and no answer leaks';

async function runSeeds(usualCount, run) {
  const failures = [];
  for (let index = 0; index < Number(SCHEDULES ?? usualCount); index++) {
    const seed = Number(FIRST_SEED) + index;
    await run(diceFor(seed)).catch((error) => failures.push(`Seed ${seed}: ${error.message}`));
  }
  expect(failures.length, failures.join('\n')).toBe(0);
}

function inMemory() {
  test(TITLE, { timeout: 0 }, async () => {
    const { random } = Math;
    onTestFinished(() => void ((Math.random = random), vi.useRealTimers()));
    vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
    await runSeeds(200, (dice) => {
      vi.clearAllTimers().setSystemTime('2026-05-03T09:00:00Z');
      Math.random = dice.fraction;
      return runSchedule(dice, memoryServer({ recordsPerPull: dice.pick([1, 3, 1000]) }), {
        allowsRestore: true,
        // Mostly too short for the phones to finish, so that the next step lands in mid-sync.
        async moment() {
          for (let turns = dice.pick([0, 10, 40, 150, 600]); turns > 0; turns--) await null;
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
    runSeeds(12, (dice) =>
      runSchedule(dice, server, {
        moment: () => sleep(dice.pick([0, 1, 10])),
        pass: (ms) => sleep(ms / 100),
        settle: (phones, check) => eventually(() => syncAll(...phones).then(check)),
      }),
    ),
  );
}

onEachBackend('random schedules', inMemory, { only: ['memory'] });
onEachBackend('random schedules', onRealServer, { only: ['real'] });
