import { formatCount, pluralise } from '../text';

/** A formatted number and its caption. */
export interface Figure {
  value: string;
  label: string;
}

export function createCountFigure(count: number, singular: string, plural?: string): Figure {
  return { value: formatCount(count), label: pluralise(count, singular, plural) };
}

export function createFeelingFigure(averageFeeling: number): Figure {
  return { value: `${averageFeeling.toFixed(1)}/5`, label: 'feeling' };
}
