import { useEffect, useState } from 'react';
import type { ProductId } from '@/domain/entitlement';
import { Problem } from '@/domain/problem';
import type { Product } from '@/services/billing';
import { useApp } from '@/state/hooks';
import { buy, restorePurchase } from '@/state/purchases';

interface Storefront {
  /** Undefined while loading. */
  products: Product[] | 'unreachable' | undefined;
  busy: boolean;
  /** Why the last purchase or restore gave nothing. */
  outcome: string | undefined;
  buy(product: ProductId): Promise<void>;
  restore(): Promise<void>;
  retry(): void;
}

export function useStorefront(onUnlocked: (() => unknown) | undefined): Storefront {
  const app = useApp();
  const [products, setProducts] = useState<Storefront['products']>();
  const [busy, setBusy] = useState(false);
  const [outcome, setOutcome] = useState<string>();

  useEffect(() => {
    if (!products)
      app.services.billing.getProducts().then(setProducts, () => setProducts('unreachable'));
  }, [app, products]);

  async function deal(request: () => Promise<boolean>, otherwise: string): Promise<void> {
    setBusy(true);
    setOutcome(undefined);
    try {
      if (await request()) await onUnlocked?.();
      else setOutcome(otherwise);
    } catch (error) {
      if (error instanceof Problem) setOutcome(error.message);
      else setProducts('unreachable');
    }
    setBusy(false);
  }

  return {
    products,
    busy,
    outcome,
    buy: (product) => deal(() => buy(app, product), "Purchase cancelled. You weren't charged."),
    restore: () => deal(() => restorePurchase(app), 'The store has no active purchase to restore.'),
    retry: () => setProducts(undefined),
  };
}
