export const FEELINGS = [1, 2, 3, 4, 5] as const;
export type Feeling = (typeof FEELINGS)[number];

export function nearestFeeling(average: number): Feeling {
  return Math.round(average) as Feeling;
}
