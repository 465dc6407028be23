import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import * as field from '../records/fields';
import { fromUnits } from './amounts';
import { CURRENCIES, decimalsOf } from './currencies';
import { readAmount } from './reading';
import { amountAsTyped, formatMoney } from './writing';

const LOCALES = [
  'en-GB',
  'en-US',
  'en-IN',
  'de-DE',
  'de-CH',
  'fr-FR',
  'pt-BR',
  'sv-SE',
  'ja-JP',
  'ar-EG',
];

function regionOf(locale) {
  const parts = new Intl.NumberFormat(locale).formatToParts(1.5);
  return { locale, decimalSeparator: parts.find(({ type }) => type === 'decimal').value };
}

const read = (typed, currency = 'EUR', locale = 'en-GB') =>
  readAmount(typed, currency, regionOf(locale));

const money = fc
  .tuple(
    fc.constantFrom(...CURRENCIES),
    fc.oneof(fc.bigInt(0n, 10n ** 8n), fc.bigInt(0n, 10n ** 16n - 1n)),
  )
  .map(([currency, units]) => {
    const coin = 10n ** BigInt(4 - decimalsOf(currency));
    return { currency, amount: fromUnits(units - (units % coin), currency) };
  });

const holdsEverywhere = (check) =>
  fc.assert(fc.property(money, fc.constantFrom(...LOCALES), check), { seed: 7, numRuns: 1500 });

describe('reading an amount', () => {
  test.each([
    ['86,40', '86.40'],
    ['86.4', '86.40'],
    ['1,659.84', '1659.84'],
    ['1.659,84', '1659.84'],
    ['1\u202f659,84', '1659.84'],
    ['1’659.84', '1659.84'],
    ['1,23,456.50', '123456.50'],
    ['1.234.567', '1234567'],
    [' 20 ', '20'],
    ['€20', '20'],
    ['20 €', '20'],
    ['eur 20', '20'],
    ['20 euros', '20'],
    ['20,-', '20'],
    ['20.', '20'],
    ['020.00', '20'],
    [',5', '0.50'],
    ['€.50', '0.50'],
    ['0,500', '0.50'],
    ['２０', '20'],
    ['٨٦٫٤٠', '86.40'],
    ['', '0'],
  ])('"%s" is %s euros in every region', (typed, amount) => {
    for (const locale of LOCALES) expect(read(typed, 'EUR', locale)).toEqual({ amount });
  });

  test.each([
    ['1,659', 'EUR', 'en-GB', '1659'],
    ['1.659', 'EUR', 'de-DE', '1659'],
    ['1.234', 'JOD', 'en-GB', '1.234'],
    ['1.234', 'JOD', 'ar-JO', '1.234'],
    ['1,234', 'JOD', 'de-DE', '1.234'],
    ['1,500', 'JPY', 'ja-JP', '1500'],
    ['￥1500', 'JPY', 'en-GB', '1500'],
    ['$20', 'CAD', 'en-GB', '20'],
    ['US$ 20', 'USD', 'en-US', '20'],
    ['Rs.500', 'PKR', 'en-GB', '500'],
    ['120 kr.', 'DKK', 'en-GB', '120'],
  ])('"%s" in %s and %s is %s', (typed, currency, locale, amount) => {
    expect(read(typed, currency, locale)).toEqual({ amount });
  });

  test.each([
    ['1.659', 'EUR', 'en-GB', /ambiguous.*type 1659/],
    ['1,500', 'EUR', 'de-DE', /ambiguous.*type 1500/],
    ['1,234', 'JOD', 'en-GB', /ambiguous.*1234 or 1\.234/],
    ['100.5', 'JPY', 'en-GB', /JPY has no decimals/],
    ['1234.567', 'EUR', 'en-GB', /EUR has only 2 decimals/],
    ['-5', 'EUR', 'en-GB', /negative/],
    ['€−5', 'EUR', 'en-GB', /negative/],
    ['$20', 'EUR', 'en-US', /“\$” isn't EUR/],
    ['20 usd', 'EUR', 'en-GB', /“usd” isn't EUR/],
    ['CA$20', 'USD', 'en-US', /“CA\$” isn't USD/],
    ['2k', 'EUR', 'en-GB', /“k” isn't EUR/],
    ['1000000000000', 'EUR', 'en-GB', /too large/],
    ['20 30', 'EUR', 'en-GB', /such as 12\.50/],
    ['1.2.3', 'EUR', 'de-DE', /such as 12,50/],
    ['1.234.56', 'EUR', 'de-DE', /such as/],
    ['20,-50', 'EUR', 'de-DE', /such as/],
    ['1e3', 'EUR', 'en-GB', /such as/],
    ['twenty', 'JPY', 'en-GB', /such as 1200/],
  ])('"%s" in %s and %s is refused with the reason', (typed, currency, locale, reason) => {
    expect(read(typed, currency, locale)).toEqual({ problem: expect.stringMatching(reason) });
  });

  test('anything that is accepted can be stored', () => {
    const typing = fc.string({ unit: fc.constantFrom(..."0123456789.,' -€"), maxLength: 20 });
    const storable = fc.property(typing, (typed) => {
      const { amount, problem } = read(typed);
      expect(field.amount.safeParse(amount).success).toBe(problem === undefined);
    });
    fc.assert(storable, { seed: 7, numRuns: 1500 });
  });
});

describe('writing an amount', () => {
  test.each([
    ['60', 'EUR', 'en-GB', '€60'],
    ['1659.8', 'EUR', 'de-DE', '1.659,80\u00a0€'],
    ['0.05', 'USD', 'en-US', '$0.05'],
    ['1.234', 'JOD', 'en-GB', 'JOD\u00a01.234'],
    ['9999999999999999.99', 'EUR', 'en-GB', '€9,999,999,999,999,999.99'],
  ])('%s %s in %s is %s', (amount, currency, locale, text) => {
    expect(formatMoney({ amount, currency }, locale)).toBe(text);
  });

  test('an editor reads back the amount that it opened with', () => {
    holdsEverywhere(({ amount, currency }, locale) => {
      expect(read(amountAsTyped(amount, regionOf(locale)), currency, locale)).toEqual({ amount });
    });
  });

  test('an amount copied from a screen reads as itself', () => {
    holdsEverywhere((shown, locale) => {
      const { amount, problem } = read(formatMoney(shown, locale), shown.currency, locale);
      // A thousand dinars look like one dinar with three decimals.
      if (problem && decimalsOf(shown.currency) === 3) expect(problem).toMatch(/ambiguous/);
      else expect(amount ?? problem).toBe(shown.amount);
    });
  });
});
