import { dividedUnits, fromUnits, toUnits, type Amount } from '../money/amounts';
import type { DataOf } from '../records/kinds';
import { compareText, fold } from '../text';
import type { Range } from './range';

export interface Logged {
  data: DataOf<'dateLog'>;
}

export interface PlaceVisits {
  name: string;
  visits: number;
}

export interface Spending {
  currency: string;
  total: Amount;
  /** Over the dates that cost something. */
  average: Amount;
  paidDates: number;
}

export interface Summary {
  dates: number;
  /** Those with a date in the range, whether or not they have since been deleted. */
  people: number;
  /** Dates that felt like a 4 or a 5. */
  goodDates: number;
  /** To one decimal. Undefined without dates. */
  averageFeeling: number | undefined;
  /** The most visited first, then the most recent. */
  places: PlaceVisits[];
  /** One for each currency, the most used first. Nothing is converted. */
  spending: Spending[];
}

// Folding and parsing are most of the work, and a record's data never changes in place.
const prepared = new WeakMap<object, { placeKey: string; units: bigint }>();

function prepare(data: Logged['data']): { placeKey: string; units: bigint } {
  const facts = { placeKey: fold(data.place), units: toUnits(data.spent) };
  prepared.set(data, facts);
  return facts;
}

export function summarise(latestFirst: readonly Logged[], range: Range): Summary {
  const people = new Set<string>();
  const places = new Map<string, PlaceVisits>();
  const purses = new Map<string, { units: bigint; paidDates: number }>();
  let dates = 0;
  let goodDates = 0;
  let feelings = 0;

  for (const { data } of latestFirst) {
    if (!data.date.startsWith(range)) continue;
    const { placeKey, units } = prepared.get(data) ?? prepare(data);
    dates += 1;
    feelings += data.feeling;
    if (data.feeling >= 4) goodDates += 1;
    people.add(data.personId);
    if (placeKey) {
      const place = places.get(placeKey) ?? { name: data.place, visits: 0 };
      place.visits += 1;
      if (data.place !== place.name && care(data.place) > care(place.name)) place.name = data.place;
      places.set(placeKey, place);
    }
    if (units > 0n) {
      const purse = purses.get(data.currency) ?? { units: 0n, paidDates: 0 };
      purse.units += units;
      purse.paidDates += 1;
      purses.set(data.currency, purse);
    }
  }

  return {
    dates,
    goodDates,
    people: people.size,
    averageFeeling: dates > 0 ? Math.round((10 * feelings) / dates) / 10 : undefined,
    places: [...places.values()].sort((a, b) => b.visits - a.visits),
    spending: Array.from(purses, ([currency, { units, paidDates }]) => ({
      currency,
      paidDates,
      total: fromUnits(units, currency),
      average: fromUnits(dividedUnits(units, paidDates, currency), currency),
    })).sort((a, b) => b.paidDates - a.paidDates || compareText(a.currency, b.currency)),
  };
}

/** Of one place's spellings, "Café Luna" is shown over "cafe luna" and "CAFE LUNA". */
function care(spelling: string): number {
  const hasAccents = spelling.normalize('NFD') !== spelling.normalize('NFC');
  const hasBothCases = spelling !== spelling.toLowerCase() && spelling !== spelling.toUpperCase();
  return Number(hasAccents) + Number(hasBothCases);
}
