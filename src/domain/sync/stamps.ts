// The later stamp wins, so no wrong clock may put an edit before the one it changed or far ahead.
import { MINUTE_MS, toInstant, type Instant } from '../days';
import type { Revision } from '../records/record';

const HONEST_CLOCK_DRIFT_MS = MINUTE_MS;
const CLOCK_PRECISION_MS = 1000;

export interface ClockReading {
  serverTime: Instant;
  sentAt: number;
  receivedAt: number;
}

export function stampAfter(edited: Revision | undefined, now: number): Instant {
  return toInstant(edited ? Math.max(now, Date.parse(edited.updatedAt) + 1) : now);
}

export function clampStamp(stamp: Instant, current: Revision | undefined, now: number): Instant {
  return Date.parse(stamp) > now + HONEST_CLOCK_DRIFT_MS ? stampAfter(current, now) : stamp;
}

export function isLater(a: Revision, b: Revision): boolean {
  return a.updatedAt === b.updatedAt ? a.changeId > b.changeId : a.updatedAt > b.updatedAt;
}

/**
 * The server read its clock at some moment between `sentAt` and `receivedAt`. An offset that fits
 * this stays as it is, so that a slow reply moves nothing.
 */
export function correctedOffset(
  offset: number,
  { serverTime, sentAt, receivedAt }: ClockReading,
): number {
  const least = Date.parse(serverTime) - receivedAt;
  const most = Date.parse(serverTime) - sentAt;
  const isWrong = offset < least - CLOCK_PRECISION_MS || offset > most + CLOCK_PRECISION_MS;
  return isWrong ? least : offset;
}
