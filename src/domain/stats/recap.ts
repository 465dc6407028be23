// A recap is made to be posted. It holds every word that its card shows, and no name or photo.
import type { Feeling } from '../feelings';
import type { Formats } from '../formats';
import { formatMoney } from '../money/writing';
import { counted, fold } from '../text';
import { createCountFigure, type Figure } from './figures';
import { ALL_TIME, rangeName, type Range } from './range';
import type { PlaceVisits, Spending, Summary } from './summary';

export interface Recap {
  title: string;
  dates: Figure;
  feeling: Figure & { face: Feeling };
  figures: Figure[];
  place: Figure;
}

interface RecapOptions {
  range: Range;
  showAmounts: boolean;
  /** People's names. They are redacted from a place such as "Noor's flat". */
  namesById: ReadonlyMap<string, string>;
  formats: Formats;
  locale: string;
}

const MOST_CURRENCIES = 3;
const WORD = /[\p{L}\p{M}]+/gu;
const BLANK = '•••';

/** Undefined for a range without dates. */
export function recapOf(summary: Summary, options: RecapOptions): Recap | undefined {
  const { dates, people, places, goodDates, averageFeeling, spending } = summary;
  const { range, showAmounts, namesById, formats, locale } = options;
  if (averageFeeling === undefined) return undefined;
  const [top] = places;
  const figures = [createCountFigure(people, 'person', 'people')];
  if (top) figures.push(createCountFigure(places.length, 'place'));
  if (showAmounts) figures.push(spentFigure(spending, locale));
  else if (goodDates > 0) figures.push(createCountFigure(goodDates, 'great date'));
  return {
    title: range === ALL_TIME ? 'My story so far' : `My ${rangeName(range, formats)}`,
    dates: createCountFigure(dates, 'date'),
    feeling: {
      face: Math.round(averageFeeling) as Feeling,
      value: `${averageFeeling.toFixed(1)} of 5`,
      label: 'average feeling',
    },
    figures,
    place: top
      ? {
          value: getPublicPlaceName(top, namesById),
          label: `Top place · ${counted(top.visits, 'visit')}`,
        }
      : { value: 'Still exploring', label: 'Top place' },
  };
}

/** The card in words. */
export function describeRecap({ title, dates, feeling, figures, place }: Recap): string {
  const counts = [dates, ...figures, feeling].map(({ value, label }) => `${value} ${label}`);
  return `${title}: ${counts.join(', ')}. ${place.label}: ${place.value}`;
}

function spentFigure(spending: readonly Spending[], locale: string): Figure {
  const totals = spending
    .slice(0, MOST_CURRENCIES)
    .map(({ total, currency }) => formatMoney({ amount: total, currency }, locale));
  if (spending.length > MOST_CURRENCIES) totals.push('more');
  return { value: totals.join(' +\u00a0') || 'Nothing', label: 'spent' };
}

function getPublicPlaceName(
  { name, onlyPersonId }: PlaceVisits,
  namesById: RecapOptions['namesById'],
): string {
  // The name of a permanently deleted person is unknown, so it can't be redacted from their place.
  if (onlyPersonId && !namesById.has(onlyPersonId)) return 'A secret spot';
  return redactNames(name, [...namesById.values()]);
}

function redactNames(place: string, names: readonly string[]): string {
  const nameWords = names.flatMap((name) =>
    // In "Jo from the gym", only "Jo" is a name.
    (name.match(WORD) ?? []).filter((word, index) => index === 0 || !/^\p{Ll}/u.test(word)),
  );
  const known = new Set(nameWords.map(fold).flatMap((word) => [word, `${word}s`]));
  known.delete('the');
  // Chinese, Japanese, Korean and Thai put no space between a name and what follows.
  const unspaced = nameWords.filter((word) => /^\p{Lo}/u.test(word));
  return unspaced
    .reduce((text, word) => text.replaceAll(word, BLANK), place)
    .replace(WORD, (word) => (known.has(fold(word)) ? BLANK : word));
}
