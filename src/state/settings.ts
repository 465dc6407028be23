import { NO_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import type { CoupleJournal, Mode } from '@/domain/journals';

/** What this device knows of itself. None of it is synced as a record. */
export interface Settings {
  /** Null until onboarding is done. */
  mode: Mode | null;
  /** Onboarding ends with the paywall, once. */
  offerPending: boolean;
  journals: CoupleJournal[];
  /** The store's last word on this user's own purchase. */
  entitlement: Entitlement;
  /** The server's clock minus this device's. */
  clockOffsetMs: number;
}

export const DEFAULT_SETTINGS: Settings = {
  mode: null,
  offerPending: false,
  journals: [],
  entitlement: NO_ENTITLEMENT,
  clockOffsetMs: 0,
};
