import { createStore } from 'zustand/vanilla';
import { MINUTE_MS } from '@/domain/days';
import type { Core } from '../core';
import { watchAbsence } from '../lock/absence';
import type { Watched } from '../stored';

const HELD_OPEN_MS = 3 * MINUTE_MS;

/** Whether the vault may be on screen. It closes as soon as the user leaves the app. */
export interface Door {
  status: Watched<{ isOpen: boolean }>;
  /** For a screen that has just checked the PIN. */
  open(): void;
  close(): void;
  /** Android's picker puts the app in the background, which for a few minutes isn't leaving it. */
  holdDuring<T>(work: () => Promise<T>): Promise<T>;
}

export function createDoor(core: Core): Door {
  const status = createStore(() => ({ isOpen: false }));
  const close = () => status.setState({ isOpen: false });
  let holds = 0;

  watchAbsence(core, (presence, wasAwayFor) => {
    if ((presence === 'background' && holds === 0) || wasAwayFor(HELD_OPEN_MS)) close();
  });

  return {
    status,
    close,
    open: () =>
      status.setState({ isOpen: core.services.system.presence.getState() !== 'background' }),
    holdDuring(work) {
      holds++;
      return work().finally(() => holds--);
    },
  };
}
