import { expect, test } from 'vitest';
import { toInstant } from '../days';
import { clampStamp, correctedOffset, stampAfter } from './stamps';

test('an edit is stamped after the version that it changed, whatever the clock says', () => {
  const edited = { updatedAt: toInstant(5000) };
  expect([stampAfter(edited, 0), stampAfter(edited, 9000)]).toEqual([
    toInstant(5001),
    toInstant(9000),
  ]);
  expect(clampStamp(toInstant(900_000), edited, 0)).toBe(toInstant(5001));
  expect(clampStamp(toInstant(30_000), edited, 0)).toBe(toInstant(30_000));
});

test('the clock offset moves for a wrong clock, and not for a slow reply', () => {
  const serverTime = toInstant(100_000);
  expect(correctedOffset(0, { serverTime, sentAt: 99_000, receivedAt: 130_000 })).toBe(0);
  expect(correctedOffset(0, { serverTime, sentAt: 39_900, receivedAt: 40_000 })).toBe(60_000);
  expect(correctedOffset(60_000, { serverTime, sentAt: 99_900, receivedAt: 100_000 })).toBe(0);
});
