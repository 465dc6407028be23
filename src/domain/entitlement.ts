import type { Instant } from './days';
import type { CoupleJournal } from './journals';

export const PRODUCT_IDS = ['monthly', 'yearly', 'lifetime'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Entitlement {
  active: boolean;
  product: ProductId | 'shared' | null;
  expiresAt: Instant | null;
}

/** The parts of the app in which something can be created. */
export type Area = 'couple' | 'single' | 'vault';

export const NO_ENTITLEMENT: Entitlement = { active: false, product: null, expiresAt: null };

function isInForce({ active, expiresAt }: Entitlement, now: Instant): boolean {
  return active && (expiresAt === null || expiresAt > now);
}

/** One's own purchase or, outside Single mode, the linked owner's. It gates creating only. */
export function entitlementIn(
  area: Area,
  own: Entitlement,
  openJournal: CoupleJournal | undefined,
  now: Instant,
): Entitlement {
  if (isInForce(own, now)) return own;
  const isShared =
    area !== 'single' &&
    openJournal?.seat === 'partner' &&
    openJournal.linkState === 'linked' &&
    isInForce(openJournal.entitlement, now);
  return isShared ? { ...openJournal.entitlement, product: 'shared' } : { ...own, active: false };
}
