// Both phones work out the day's question on their own, so the list's ids and the order that
// follows from them must stay the same from one release to the next.
import { v5 as derivedUuid } from 'uuid';
import { daysBetween, type Day } from '../days';
import { compareText } from '../text';
import texts from './questions.json';

export type Category = keyof typeof texts;

export interface Question {
  id: string;
  text: string;
  category: Category;
}

const ORDER_NAMESPACE = '3b9d6c1e-58a7-4f20-9c44-d17e0a6b52f8';
const FIRST_DAY = '1900-01-01';
const CATEGORIES = Object.keys(texts) as Category[];

export function questionById(id: string): Question {
  for (const category of CATEGORIES) {
    const text = (texts[category] as Record<string, string>)[id];
    if (text) return { id, text, category };
  }
  return { id, text: 'Update Fondays to read this question.', category: 'us' };
}

// A rank is a SHA-1 hash, and one question needs 30 of them.
const rankCache = new Map<string, string>();

function getRank(key: string): string {
  const rank = rankCache.get(key) ?? derivedUuid(key, ORDER_NAMESPACE);
  rankCache.set(key, rank);
  return rank;
}

/** The name at `index`, modulo their count, in a shuffle that is seeded by `coupleId`. */
function pickShuffledName<Name extends string>(
  names: Name[],
  coupleId: string,
  index: number,
): Name {
  const shuffled = names
    .map((name) => ({ name, rank: getRank(`${coupleId}/${name}`) }))
    .sort((a, b) => compareText(a.rank, b.rank))
    .map(({ name }) => name);
  return shuffled[index % names.length] as Name;
}

/**
 * The categories take turns by day, and each goes through its questions in turn. They are all of one
 * size, so every question comes up once before any comes up again.
 */
export function questionFor(coupleId: string, date: Day): Question {
  const day = daysBetween(FIRST_DAY, date);
  const category = pickShuffledName(CATEGORIES, coupleId, day);
  const lap = Math.floor(day / CATEGORIES.length);
  return questionById(pickShuffledName(Object.keys(texts[category]), coupleId, lap));
}
