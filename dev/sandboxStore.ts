import { DAY_MS, toInstant } from '@/domain/days';
import { NO_ENTITLEMENT, type Entitlement, type ProductId } from '@/domain/entitlement';
import type { Billing, Product } from '@/services/billing';

export const STORE_BEHAVIOURS = ['sell', 'cancel', 'unreachable'] as const;

export interface SandboxState {
  /** What the store does when asked. */
  store: (typeof STORE_BEHAVIOURS)[number];
  purchase: Entitlement;
}

export const NEW_SANDBOX: SandboxState = { store: 'sell', purchase: NO_ENTITLEMENT };

const PRODUCTS: Product[] = [
  { id: 'monthly', price: '$3.99' },
  { id: 'yearly', price: '$24.99' },
  { id: 'lifetime', price: '$59.99' },
];
const TERM_DAYS = { monthly: 30, yearly: 365 };

export function purchased(product: ProductId): Entitlement {
  const expiresAt =
    product === 'lifetime' ? null : toInstant(Date.now() + TERM_DAYS[product] * DAY_MS);
  return { active: true, product, expiresAt };
}

export function expired({ product }: Entitlement): Entitlement {
  return { active: false, product, expiresAt: toInstant(Date.now()) };
}

/** A store that charges nobody. */
export function createSandboxStore(state: {
  getState(): SandboxState;
  setState(change: Partial<SandboxState>): unknown;
}): Billing {
  async function reach(): Promise<SandboxState> {
    if (state.getState().store === 'unreachable')
      throw new Error('The sandbox store is switched off.');
    return state.getState();
  }
  const getEntitlement = async () => (await reach()).purchase;
  return {
    getProducts: () => reach().then(() => PRODUCTS),
    getEntitlement,
    restore: getEntitlement,
    async purchase(product) {
      if ((await reach()).store === 'cancel') return 'cancelled';
      state.setState({ purchase: purchased(product) });
      return getEntitlement();
    },
  };
}
