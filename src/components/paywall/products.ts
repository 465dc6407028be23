import type { Entitlement } from '@/domain/entitlement';

export const PRODUCT_WORDS = {
  monthly: { name: 'Monthly', terms: 'Renews every month' },
  yearly: { name: 'Yearly', terms: 'Renews every year' },
  lifetime: { name: 'Lifetime', terms: 'Pay once, keep it' },
} as const;

export function planName({ active, product }: Entitlement): string {
  if (!active || !product) return product ? 'Expired' : 'None yet';
  return product === 'shared' ? 'Shared by your partner' : PRODUCT_WORDS[product].name;
}
