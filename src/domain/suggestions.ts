import { fold } from './text';

/** Each text once, as first spelt, under its folded form. */
export function distinctSpellings(texts: readonly string[]): Map<string, string> {
  const spellings = new Map<string, string>();
  for (const text of new Set(texts)) {
    const key = fold(text);
    if (key && !spellings.has(key)) spellings.set(key, text);
  }
  return spellings;
}

/** The first few spellings that contain what was typed and differ from it. */
export function suggestionsFor(
  typed: string,
  spellings: ReadonlyMap<string, string>,
  limit: number,
): string[] {
  const sought = fold(typed);
  const found: string[] = [];
  for (const [key, spelling] of spellings) {
    if (found.length === limit) break;
    if (key.includes(sought) && spelling !== typed) found.push(spelling);
  }
  return found;
}
