// The later stamp wins, so no wrong clock may put an edit before the one it changed or far ahead.
import { MINUTE_MS, toInstant, type Instant } from '../days';
import type { Revision } from '../records/record';

const HONEST_CLOCK_DRIFT_MS = MINUTE_MS;

export function stampAfter(edited: Revision | undefined, now: number): Instant {
  return toInstant(edited ? Math.max(now, Date.parse(edited.updatedAt) + 1) : now);
}

export function clampStamp(stamp: Instant, current: Revision | undefined, now: number): Instant {
  return Date.parse(stamp) > now + HONEST_CLOCK_DRIFT_MS ? stampAfter(current, now) : stamp;
}

export function isLater(a: Revision, b: Revision): boolean {
  return a.updatedAt === b.updatedAt ? a.changeId > b.changeId : a.updatedAt > b.updatedAt;
}
