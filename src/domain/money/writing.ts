import type { Region } from '../formats';
import { fromUnits, toUnits, type Amount, type Money } from './amounts';

// Making a formatter is slow on a phone.
const formatters = new Map<string, Intl.NumberFormat>();

function formatterFor(locale: string, currency: string, decimals: number): Intl.NumberFormat {
  const key = `${locale} ${currency} ${decimals}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      numberingSystem: 'latn',
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  formatters.set(key, formatter);
  return formatter;
}

/** "€1,659.84" or "1.659,84 €", as the region writes it. */
export function formatMoney({ amount, currency }: Money, locale: string): string {
  const [whole = '', fraction = ''] = fromUnits(toUnits(amount), currency).split('.');
  const digits = [...whole, ...fraction];
  // Hermes formats only floats, so it lays out a number of the same length for the exact digits.
  return formatterFor(locale, currency, fraction.length)
    .format(Number('1'.repeat(whole.length)))
    .replace(/\p{Nd}/gu, () => digits.shift() ?? '');
}

/** What an editor starts with. `readAmount` gives the same amount back. */
export function amountAsTyped(amount: Amount, { decimalSeparator }: Region): string {
  return Number(amount) === 0 ? '' : amount.replace('.', decimalSeparator);
}

/** What a date cost, unless it was free. */
export function formatSpent(
  { spent, currency }: { spent: Amount; currency: string },
  locale: string,
): string | undefined {
  return Number(spent) > 0 ? formatMoney({ amount: spent, currency }, locale) : undefined;
}
