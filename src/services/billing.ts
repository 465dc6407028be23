import type { Entitlement, ProductId } from '@/domain/entitlement';

export interface Product {
  id: ProductId;
  /** As the store words it, in the user's currency. */
  price: string;
}

/** The store. Every call rejects while the store can't be reached. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(id: ProductId): Promise<Entitlement | 'cancelled'>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
