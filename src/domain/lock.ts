// Whoever holds the phone can set its clock, so these rules lean on a steady clock too. That one can't
// be set, but it starts anew with each launch and may stand still while the phone sleeps.
import { DAY_MS, MINUTE_MS } from './days';

export const PIN_DIGITS = { min: 4, max: 6 };
export const LOCKS_AFTER_MS = MINUTE_MS;

const TRIES_PER_ROUND = 5;
const ROUNDS = 2;
const WAIT_MS = 30_000;
const RESET_DELAY_MS = DAY_MS;
const CLOCK_JITTER_MS = 2000;

export interface Clocks {
  wall: number;
  steady: number;
}

/** A clock that was set back in between counts as a long time. */
export function hasElapsed(limitMs: number, from: Clocks, to: Clocks): boolean {
  const wall = to.wall - from.wall;
  const steady = to.steady - from.steady;
  return Math.max(wall, steady) >= limitMs || wall < steady - CLOCK_JITTER_MS;
}

/** Two rounds of five tries, and from then on one at a time. */
export function triesBeforeWait(wrongTries: number): number {
  if (wrongTries >= ROUNDS * TRIES_PER_ROUND) return 1;
  return TRIES_PER_ROUND - (wrongTries % TRIES_PER_ROUND);
}

/** Only the first wait counts the time that the app was closed, since the clock may be lying. */
export function waitLeftMs(wrongTries: number, closedForMs = 0): number {
  const served = wrongTries <= TRIES_PER_ROUND ? Math.max(0, closedForMs) : 0;
  return Math.max(0, WAIT_MS - served);
}

/** `void`: the clock has gone back past the request, so it has to be made again. */
export type ResetStanding = 'none' | 'void' | 'waiting' | 'ready';

export function resetReadyAt(askedAt: number): number {
  return askedAt + RESET_DELAY_MS;
}

export function resetStanding(askedAt: number | null, now: number): ResetStanding {
  if (askedAt === null) return 'none';
  if (now < askedAt - MINUTE_MS) return 'void';
  return now < resetReadyAt(askedAt) ? 'waiting' : 'ready';
}
