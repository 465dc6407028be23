import type { Entitlement } from '@/domain/entitlement';

export const PRODUCT_WORDS = {
  monthly: {
    name: 'Monthly',
    terms: 'Renews every month',
    per: 'a month',
    icon: 'moon-outline',
    tone: 'sky',
  },
  yearly: {
    name: 'Yearly',
    terms: 'Renews every year',
    per: 'a year',
    icon: 'sunny-outline',
    tone: 'cream',
  },
  lifetime: {
    name: 'Lifetime',
    terms: 'Yours for good',
    per: 'once',
    icon: 'infinite-outline',
    tone: 'blush',
  },
} as const;

export function planName({ active, product }: Entitlement): string {
  if (!active || !product) return product ? 'Expired' : 'None yet';
  return product === 'shared' ? 'Shared by your partner' : PRODUCT_WORDS[product].name;
}
