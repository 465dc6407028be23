import { expect, test } from 'vitest';
import { entitlementIn, NO_ENTITLEMENT } from './entitlement';

const NOW = '2026-06-01T12:00:00.000Z';
const MONTHLY = { active: true, product: 'monthly', expiresAt: '2026-06-02T12:00:00.000Z' };
const JOINED_JOURNAL = { seat: 'partner', linkState: 'linked', entitlement: MONTHLY };

test('a subscription ends at its expiry time, without an update from the store', () => {
  expect(entitlementIn('couple', MONTHLY, undefined, NOW).active).toBe(true);
  expect(entitlementIn('couple', MONTHLY, undefined, MONTHLY.expiresAt).active).toBe(false);
});

test.each([
  ['couple', true],
  ['vault', true],
  ['single', false],
])("the owner's purchase covers the partner in the %s area: %s", (area, expected) => {
  expect(entitlementIn(area, NO_ENTITLEMENT, JOINED_JOURNAL, NOW).active).toBe(expected);
});

test("shared access ends when the owner's subscription expires", () => {
  expect(entitlementIn('couple', NO_ENTITLEMENT, JOINED_JOURNAL, MONTHLY.expiresAt).active).toBe(
    false,
  );
});

test('shared access ends on unlink', () => {
  const journal = { ...JOINED_JOURNAL, linkState: 'unlinked' };
  expect(entitlementIn('couple', NO_ENTITLEMENT, journal, NOW).active).toBe(false);
});
