import { getCalendars, getLocales } from 'expo-localization';
import type { Region } from '@/domain/formats';

export function deviceRegion(): Region {
  const [{ languageTag, currencyCode, decimalSeparator }] = getLocales();
  return {
    locale: languageTag,
    currency: currencyCode ?? 'EUR',
    decimalSeparator: decimalSeparator ?? '.',
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  };
}
