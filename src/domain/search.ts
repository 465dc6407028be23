import { rulesOf, type Kind } from './records/kinds';
import { fold } from './text';

interface Searchable {
  kind: Kind;
  data: object;
}

const SNIPPET_LEAD_WORDS = 3;

// A record's data is replaced, never changed, so its folded text can't go stale.
const foldedTexts = new WeakMap<object, string>();

export function searchableText({ kind, data }: Searchable): string {
  let text = foldedTexts.get(data);
  if (text === undefined) {
    const { headline, details } = rulesOf(kind);
    text = fold([headline?.(data), ...(details?.(data) ?? [])].join(' '));
    foldedTexts.set(data, text);
  }
  return text;
}

export function searchWords(query: string): string[] {
  return fold(query).split(' ').filter(Boolean);
}

/** The records that hold every word. A date or a plan is also found by the name of its person. */
export function matching<Found extends Searchable>(
  records: readonly Found[],
  words: readonly string[],
  foldedNames: ReadonlyMap<string, string>,
): Found[] {
  if (words.length === 0) return [];
  return records.filter((record) => {
    const text = searchableText(record);
    const name = foldedNames.get((record.data as { personId?: string }).personId ?? '');
    return words.every((word) => text.includes(word) || name?.includes(word));
  });
}

/** The part of a record's other text in which a word was found. */
export function snippet({ kind, data }: Searchable, words: readonly string[]): string {
  const pieces = rulesOf(kind).details?.(data).filter(Boolean).join(' · ').split(/\s+/) ?? [];
  const hit = pieces.findIndex((piece) => words.some((word) => fold(piece).includes(word)));
  const start = Math.max(0, hit - SNIPPET_LEAD_WORDS);
  return (start > 0 ? '…' : '') + pieces.slice(start).join(' ');
}
