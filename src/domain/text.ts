export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

// On Android, `toLocaleString` constructs a native formatter on every call.
const countFormat = new Intl.NumberFormat('en');

export function formatCount(count: number): string {
  return countFormat.format(count);
}

export function pluralise(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** "1 day", "1,200 days", "2 memories". */
export function counted(count: number, singular: string, plural?: string): string {
  return `${formatCount(count)} ${pluralise(count, singular, plural)}`;
}

export function formatEntryCount(count: number): string {
  return counted(count, 'entry', 'entries');
}

// Letters whose accent Unicode does not split off, and the quotes that phone keyboards curl.
const PLAIN: Record<string, string> = {
  ...{ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i', ς: 'σ' },
  ...{ '‘': "'", '’': "'", '“': '"', '”': '"' },
};
const ACCENTED = new RegExp(`[${Object.keys(PLAIN).join('')}]|[\\u0300-\\u036f]`, 'g');

/** The form in which two spellings are compared: no case, accents or stray spaces. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTED, (character) => PLAIN[character] ?? '')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
