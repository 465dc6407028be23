import { dividedUnits, fromUnits, toUnits, type Amount } from '../money/amounts';
import type { DataOf } from '../records/kinds';
import { compareText, fold } from '../text';
import { sliceRange, type Range } from './range';

type DateLog = DataOf<'dateLog'>;

export interface Logged {
  data: DateLog;
}

export interface PlaceVisits {
  name: string;
  visits: number;
  /** Set if every visit was with the same person. */
  onlyPersonId: string | undefined;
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

const MIN_GOOD_FEELING = 4;

export function summarise(latestFirst: readonly Logged[], range: Range): Summary {
  const dates = sliceRange(latestFirst, range).map(({ data }) => data);
  const feelingSum = dates.reduce((sum, { feeling }) => sum + feeling, 0);
  return {
    dates: dates.length,
    people: new Set(dates.map(({ personId }) => personId)).size,
    goodDates: dates.filter(({ feeling }) => feeling >= MIN_GOOD_FEELING).length,
    averageFeeling:
      dates.length > 0 ? Math.round((10 * feelingSum) / dates.length) / 10 : undefined,
    places: countVisits(dates),
    spending: sumSpending(dates),
  };
}

function countVisits(latestFirst: readonly DateLog[]): PlaceVisits[] {
  const placesByFoldedName = new Map<string, PlaceVisits>();
  // `fold` is slow, so it runs once for each spelling and not once for each date.
  const placesBySpelling = new Map<string, PlaceVisits>();

  function addSpelling({ place: spelling, personId }: DateLog): PlaceVisits {
    const foldedName = fold(spelling);
    let place = placesByFoldedName.get(foldedName);
    if (!place) {
      place = { name: spelling, visits: 0, onlyPersonId: personId };
      placesByFoldedName.set(foldedName, place);
    } else if (scoreSpelling(spelling) > scoreSpelling(place.name)) {
      place.name = spelling;
    }
    placesBySpelling.set(spelling, place);
    return place;
  }

  for (const date of latestFirst) {
    if (!date.place) continue;
    const place = placesBySpelling.get(date.place) ?? addSpelling(date);
    place.visits += 1;
    if (place.onlyPersonId !== date.personId) place.onlyPersonId = undefined;
  }
  return [...placesByFoldedName.values()].sort((a, b) => b.visits - a.visits);
}

/** "Café Luna" scores higher than "cafe luna" and "CAFE LUNA". */
function scoreSpelling(spelling: string): number {
  const hasAccents = spelling.normalize('NFD') !== spelling.normalize('NFC');
  const hasBothCases = spelling !== spelling.toLowerCase() && spelling !== spelling.toUpperCase();
  return Number(hasAccents) + Number(hasBothCases);
}

function sumSpending(dates: readonly DateLog[]): Spending[] {
  const sumsByCurrency = new Map<string, { units: bigint; paidDates: number }>();
  for (const { spent, currency } of dates) {
    const units = toUnits(spent);
    if (units === 0n) continue;
    const sum = sumsByCurrency.get(currency);
    if (sum) {
      sum.units += units;
      sum.paidDates += 1;
    } else {
      sumsByCurrency.set(currency, { units, paidDates: 1 });
    }
  }
  return Array.from(sumsByCurrency, ([currency, { units, paidDates }]) => ({
    currency,
    paidDates,
    total: fromUnits(units, currency),
    average: fromUnits(dividedUnits(units, paidDates, currency), currency),
  })).sort((a, b) => b.paidDates - a.paidDates || compareText(a.currency, b.currency));
}
