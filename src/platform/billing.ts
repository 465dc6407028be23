import { Problem } from '@/domain/problem';
import type { Billing } from '@/services/billing';

const unreachable = (): Promise<never> => Promise.reject(new Problem("Can't reach the store"));

/** No store's billing is plugged in, so nothing can be bought and nothing is granted. */
export const noStore: Billing = {
  getProducts: unreachable,
  purchase: unreachable,
  restore: unreachable,
  getEntitlement: unreachable,
};
