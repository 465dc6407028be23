// An amount is decimal text, and arithmetic on it is done in whole numbers, so nothing is rounded
// that wasn't meant to be.
import { decimalsOf } from './currencies';

/** An exact decimal with a point, such as `86.40` or `20`. */
export type Amount = string;

export interface Money {
  amount: Amount;
  currency: string;
}

/** No currency is divided more finely. */
const SCALE = 4;

/** The amount in ten-thousandths. */
export function toUnits(amount: Amount): bigint {
  const pointIndex = amount.indexOf('.');
  const decimalCount = pointIndex < 0 ? 0 : amount.length - pointIndex - 1;
  return BigInt(amount.replace('.', '') + '0'.repeat(SCALE - decimalCount));
}

/** A whole amount gets no decimals, and any other gets all of its currency's. */
export function fromUnits(units: bigint, currency: string): Amount {
  const digits = units.toString().padStart(SCALE + 1, '0');
  const whole = digits.slice(0, -SCALE);
  const fraction = digits.slice(-SCALE).replace(/0+$/, '');
  return fraction ? `${whole}.${fraction.padEnd(decimalsOf(currency), '0')}` : whole;
}

/** Rounds half up, to the currency's smallest coin. */
export function dividedUnits(units: bigint, count: number, currency: string): bigint {
  const coin = BigInt(10 ** (SCALE - decimalsOf(currency)));
  const divisor = BigInt(count) * coin;
  return ((2n * units + divisor) / (2n * divisor)) * coin;
}
