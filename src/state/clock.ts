import { createStore } from 'zustand/vanilla';
import { localDay, MINUTE_MS, toInstant, type Day, type Instant } from '@/domain/days';
import type { System } from '@/services/device/system';
import type { Watched } from './stored';

export interface Clock extends Watched<{ today: Day; now: Instant }> {
  /** Moves on with each minute and each return to the app, until the result is called. */
  run(): () => void;
}

export function createClock(system: System): Clock {
  const reading = () => ({ today: localDay(system.now()), now: toInstant(system.now()) });
  const store = createStore(reading);
  return {
    ...store,
    run() {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function tick(): void {
        clearTimeout(timer);
        store.setState(reading());
        timer = setTimeout(tick, MINUTE_MS - (system.now() % MINUTE_MS));
      }
      tick();
      const unsubscribe = system.presence.subscribe(tick);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
  };
}
