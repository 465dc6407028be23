import type { Feeling } from '@/domain/feelings';
import type { Pastel } from '@/theme/tokens';

/** Faces are stroked paths in a square of this side, so that SVG and Skia draw the same ones. */
export const FACE = { side: 48, stroke: 2.6 };

const EYES = 'M17 18.5v2.5M31 18.5v2.5';

export const FEELING_LOOKS: Record<Feeling, { label: string; tone: Pastel; face: string }> = {
  1: { label: 'Rough', tone: 'sky', face: `${EYES}M17 32.5q7 -6.5 14 0` },
  2: { label: 'Meh', tone: 'lilac', face: `${EYES}M17.5 31.5l13 -2` },
  3: { label: 'Fine', tone: 'sage', face: `${EYES}M18 29.5q6 3 12 0` },
  4: { label: 'Great', tone: 'cream', face: `${EYES}M15.5 28q8.5 9 17 0` },
  5: {
    label: 'Magic',
    tone: 'blush',
    face: 'M13 20.5q3.5 -5.5 7 0M28 20.5q3.5 -5.5 7 0M16 27.5h16a8 8 0 0 1 -16 0Z',
  },
};
