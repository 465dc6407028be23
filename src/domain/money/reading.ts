import symbolOf from 'currency-symbol-map';
import type { Region } from '../formats';
import { counted, fold } from '../text';
import { fromUnits, toUnits, type Amount } from './amounts';
import { currencyName, decimalsOf } from './currencies';
import { amountAsTyped, formatMoney } from './writing';

type Reading = { amount: Amount; problem?: never } | { amount?: never; problem: string };

const MAX_TYPED = 60;
const MAX_WHOLE_DIGITS = 12;
/** Thousands, or India's lakhs and crores, with one kind of separator throughout. */
const GROUPED = /^[1-9](\d{0,2}([., '])(\d{3}\2)*|\d?,(\d\d,)+)\d{3}$/;
/** The zeros of Arabic, Persian, Devanagari, Bengali, Thai and Burmese keypads. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

/** Reads an amount however it was typed or pasted. Nothing typed is nothing spent. */
export function readAmount(typed: string, currency: string, region: Region): Reading {
  const text = inPlainCharacters(typed);
  if (text === '') return { amount: '0' };
  const example = amountAsTyped(decimalsOf(currency) > 0 ? '12.50' : '1200', region);
  const unreadable = { problem: `Enter an amount such as ${example}` };
  if (text.length > MAX_TYPED) return unreadable;
  if (/^\D*-\D*\d|\d-$|^\(.*\)$/.test(text)) return { problem: "An amount can't be negative" };

  // A point after a letter ends an abbreviation, as in "Rs.500".
  const parts = /^(\D*\p{L}\.|\D*?) ?([.,]?\d(?:[\d.,' ]*\d)?)[.,]?(\D*)$/u.exec(text);
  if (!parts) return unreadable;
  const [, before = '', number = '', after = ''] = parts;
  const foreign = [before, after].find((mark) => !standsFor(mark, currency, region))?.trim();
  if (foreign) {
    return { problem: `“${foreign}” isn't ${currency}. Remove it, or change the currency` };
  }
  return readNumber(number, currency, region) ?? unreadable;
}

function readNumber(number: string, currency: string, region: Region): Reading | undefined {
  const decimals = decimalsOf(currency);
  let isWhole = GROUPED.test(number);

  // "1.234" is a thousand or a fraction. It is read only if the region and the currency agree which.
  const [, lone] = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(number) ?? [];
  if (lone) {
    isWhole = lone !== inPlainCharacters(region.decimalSeparator);
    if (isWhole === decimals >= 3) return { problem: ambiguity(number, currency, region) };
  }

  const [, grouped = number, typedFraction = ''] =
    (!isWhole && /^(.*)[.,](\d+)$/.exec(number)) || [];
  if (!/^\d*$/.test(grouped) && !GROUPED.test(grouped)) return undefined;
  if (typedFraction && grouped.includes(number.charAt(grouped.length))) return undefined;

  const whole = grouped.replace(/\D/g, '').replace(/^0+/, '');
  const fraction = typedFraction.replace(/0+$/, '');
  if (whole.length > MAX_WHOLE_DIGITS) return { problem: 'That amount is too large' };
  if (fraction.length > decimals) return { problem: decimalsRule(currency) };
  return { amount: fromUnits(toUnits(`${whole}.${fraction}`), currency) };
}

function decimalsRule(currency: string): string {
  const decimals = decimalsOf(currency);
  return `${currency} has ${decimals === 0 ? 'no decimals' : `only ${counted(decimals, 'decimal')}`}`;
}

function ambiguity(number: string, currency: string, region: Region): string {
  const thousands = number.replace(/\D/, '');
  const advice =
    decimalsOf(currency) >= 3
      ? `Type ${thousands} or ${number.replace(/\D/, region.decimalSeparator)}`
      : `${decimalsRule(currency)}; for thousands, type ${thousands}`;
  return `${number} is ambiguous: it could be decimals or thousands. ${advice}`;
}

function inPlainCharacters(typed: string): string {
  const inLatin = (digit: string): string => {
    const code = digit.charCodeAt(0);
    const zero = ZEROS.find((first) => code >= first && code <= first + 9);
    return zero ? String(code - zero) : digit;
  };
  return (
    typed
      .replace(/[’´]/g, "'")
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .replace(/\p{Nd}/gu, inLatin)
      .replace(/٫/g, '.')
      .replace(/[\s٬]+/g, ' ')
      .replace(/[−–—]/g, '-')
      // "20,-" is how a round price is written in much of Europe.
      .replace(/(\d)[.,:]-+(?=\D*$)/, '$1')
      .trim()
  );
}

/** Whether what stands beside the number is this currency's code, symbol or name, or nothing. */
function standsFor(mark: string, currency: string, { locale }: Region): boolean {
  if (mark.trim() === '') return true;
  const bare = (text: string) => fold(text).replace(/[\d. \p{Cf}]/gu, '');
  const symbol = symbolOf(currency) ?? currency;
  const [sign = symbol] = /\p{Sc}/u.exec(symbol) ?? [];
  const words = currencyName(currency)?.split(' ') ?? [];
  return [
    currency,
    symbol,
    // $, U$, US$ and USD$
    ...[0, 1, 2, 3].map((length) => currency.slice(0, length) + sign),
    ...[...words, words.join('')].flatMap((word) => (word ? [word, `${word}s`] : [])),
    formatMoney({ amount: '0', currency }, locale),
  ].some((known) => bare(known) === bare(mark));
}
