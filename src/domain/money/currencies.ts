import { data } from 'currency-codes';

// ISO 4217 also lists metals, funds and units of account, with which nobody pays for dinner.
const NOT_MONEY = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;
const LISTED = new Map(data.map((currency) => [currency.code, currency]));

export const CURRENCIES = [...LISTED.keys()].filter((code) => !NOT_MONEY.test(code)).sort();

export function decimalsOf(currency: string): number {
  return LISTED.get(currency)?.digits ?? 2;
}

/** Undefined for a currency that is newer than the list. */
export function currencyName(currency: string): string | undefined {
  return LISTED.get(currency)?.currency.trim();
}
