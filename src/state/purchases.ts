import type { ProductId } from '@/domain/entitlement';
import type { Core } from './core';

/** Asks the store at launch and at each return to the app. No answer leaves the last one standing. */
export function followEntitlement({ services, settings, onClose }: Core): void {
  const refresh = () =>
    services.billing
      .getEntitlement()
      .then((entitlement) => settings.update({ entitlement }))
      .catch(() => undefined);
  void refresh();
  onClose(services.system.presence.subscribe((presence) => presence === 'active' && refresh()));
}

/** Whether the purchase went through. Rejects if the store can't be reached. */
export async function buy({ services, settings }: Core, product: ProductId): Promise<boolean> {
  const entitlement = await services.billing.purchase(product);
  if (entitlement === 'cancelled') return false;
  await settings.update({ entitlement });
  return true;
}

/** Whether there was something to restore. Rejects if the store can't be reached. */
export async function restorePurchase({ services, settings }: Core): Promise<boolean> {
  const entitlement = await services.billing.restore();
  await settings.update({ entitlement });
  return entitlement.active;
}
