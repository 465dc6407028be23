import { splitGraphemes } from 'unicode-segmenter/grapheme';

const MAX_SHORT_NAME_LENGTH = 16;

/** Truncates `name` with an ellipsis, for use in a button or a sentence. */
export function shortenName(name: string): string {
  const characters = [...splitGraphemes(name)];
  if (characters.length <= MAX_SHORT_NAME_LENGTH) return name;
  const prefix = characters.slice(0, MAX_SHORT_NAME_LENGTH - 1).join('');
  return `${prefix.trimEnd()}…`;
}

export function formatCoupleNames(names: readonly [string, string]): string {
  return names.join(' & ');
}
