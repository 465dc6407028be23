// Whoever holds the phone can change its wall clock, so these rules also use a monotonic clock. That
// one can't be changed, but it restarts with each launch and may pause while the phone sleeps.
import { DAY_MS, MINUTE_MS } from './days';

export const PIN_DIGITS = { min: 4, max: 6 };
export const BACKGROUND_TIMEOUT_MS = MINUTE_MS;

const TRIES_PER_ROUND = 5;
const ROUND_COUNT = 2;
const LOCKOUT_MS = 30_000;
const RESET_DELAY_MS = DAY_MS;
const CLOCK_JITTER_MS = 2000;

export interface ClockSample {
  wall: number;
  monotonic: number;
}

/** Also true if the wall clock was set back between the two readings. */
export function hasElapsed(durationMs: number, from: ClockSample, to: ClockSample): boolean {
  const wallMs = to.wall - from.wall;
  const monotonicMs = to.monotonic - from.monotonic;
  return Math.max(wallMs, monotonicMs) >= durationMs || wallMs < monotonicMs - CLOCK_JITTER_MS;
}

/** Two rounds of five tries, then a lockout after every try. */
export function countTriesBeforeLockout(wrongTries: number): number {
  if (wrongTries >= ROUND_COUNT * TRIES_PER_ROUND) return 1;
  return TRIES_PER_ROUND - (wrongTries % TRIES_PER_ROUND);
}

/** `wallElapsedMs` shortens only the first lockout, because the wall clock can be set forward. */
export function getRemainingLockoutMs(wrongTries: number, wallElapsedMs: number): number {
  const elapsedMs = wrongTries <= TRIES_PER_ROUND ? Math.max(0, wallElapsedMs) : 0;
  return Math.max(0, LOCKOUT_MS - elapsedMs);
}

/** `invalid`: the clock was set back past the request, which has to be made again. */
export type PinResetStatus = 'none' | 'invalid' | 'waiting' | 'ready';

export function getPinResetTime(requestedAt: number): number {
  return requestedAt + RESET_DELAY_MS;
}

export function getPinResetStatus(requestedAt: number | null, now: number): PinResetStatus {
  if (requestedAt === null) return 'none';
  if (now < requestedAt - MINUTE_MS) return 'invalid';
  return now < getPinResetTime(requestedAt) ? 'waiting' : 'ready';
}
