import type { PhotoSize } from '@/domain/photos';
import { Brush } from './brush';

const SCENES = {
  sunset(brush) {
    brush.wash(['#7E6BB8', '#EE9AA5', '#FFD49A'], 0, 58);
    brush.glow('#FFF3D1', 74, 52, 7);
    brush.wash(['#E9A0A0', '#5C5596'], 56, 90);
    brush.ripples('#FFE7BE', 74, 56, 74);
    brush.shape('#312A52', 'M0 64Q30 58 52 68T92 90H0Z');
    brush.couple('#312A52', 38, 64);
  },
  peaks(brush) {
    brush.wash(['#8FC1EC', '#E9F1F5', '#FCE9CF']);
    brush.glow('#FFFDF3', 34, 18, 4);
    ['#B7C4E4', '#8D9FCB', '#6580AB'].forEach((color, n) =>
      brush.ridge(color, 36 + n * 11, 5, 7 - n * 2),
    );
    brush.ridge('#3F6A6E', 76, 3);
    brush.pines('#274B50', 18, 92, 26);
  },
  city(brush) {
    brush.wash(['#171A45', '#51407F', '#D9808E'], 0, 68);
    brush.specks('#FFFFFFBB', 50, 0, 34, 0.3);
    brush.glow('#FFF4D6', 86, 17, 3.5);
    for (let x = -2; x < 120; x += 9) {
      const top = brush.random(28, 54);
      brush.box('#1D1A3C', x, top, 8.4, 68 - top);
      for (let y = top + 2; y < 66; y += 3) {
        for (const dx of [1.4, 3.7, 6])
          if (brush.random(0, 1) > 0.55) brush.box('#FFD58A', x + dx, y, 1, 1.4);
      }
    }
    brush.wash(['#3A3066', '#14142F'], 68, 90);
    for (const x of [18, 52, 86]) brush.ripples('#FFD58A66', x, 68, 84);
  },
  meadow(brush) {
    brush.wash(['#A9D5F2', '#FDF3D8']);
    for (const [x, y] of [
      [26, 18],
      [34, 15],
      [42, 19],
      [92, 27],
      [100, 25],
    ] as const)
      brush.disc('#FFFFFF', x, y, 9, 3.6);
    ['#BFDCA4', '#97C687', '#6FAB70'].forEach((color, n) => brush.ridge(color, 50 + n * 10, 3));
    brush.box('#6B4F3F', 79, 44, 2.2, 26);
    for (const [x, y] of [
      [72, 43],
      [80, 35],
      [88, 43],
    ] as const)
      brush.disc('#4A8C5F', x, y, 9);
    for (const color of ['#FFFFFF', '#F7B6C8', '#FFE08A']) brush.specks(color, 44, 73, 90, 0.8);
  },
  beach(brush) {
    brush.wash(['#86CBEF', '#E8F7F8'], 0, 44);
    brush.wash(['#2F9DC0', '#A4E5DA'], 42, 72);
    brush.shape('#FFFFFF', 'M86 44V31l7 13ZM85 44v-9l-4 9ZM80 45h14l-2 2h-10Z');
    brush.ridge('#FFFFFF', 64, 2);
    brush.ridge('#F6DFB4', 69, 2);
    brush.disc('#E3C596', 46, 82, 16, 2.4);
    brush.box('#7A5A48', 41.5, 54, 0.9, 28);
    brush.shape('#EE7B73', 'M22 59Q42 36 62 59Z');
    brush.shape('#FFF6EA', 'M35 59Q42 36 49 59Z');
  },
  snow(brush) {
    brush.wash(['#2C3A6E', '#8C9ED0', '#F0D3DB']);
    brush.ridge('#C5CFEB', 56, 4);
    brush.pines('#3B4F78', 14, 72, 26);
    brush.ridge('#F4F6FD', 70, 2);
    brush.box('#8A4B3F', 49, 60, 22, 14);
    brush.shape('#FFFFFF', 'M45 61L60 49L75 61Z');
    brush.glow('#FFD98A', 55, 66, 2);
    brush.box('#52302C', 63, 64, 4.5, 10);
    brush.specks('#FFFFFFCC', 110, 0, 90, 0.55);
  },
  dinner(brush) {
    brush.wash(['#35202F', '#7A3F40']);
    for (let x = 4; x < 120; x += 12) brush.glow('#FFD9A0', x, 8 + Math.sin(x / 38) * 9, 1.1);
    brush.wash(['#E8CDB0', '#C79E80'], 64, 90);
    for (const x of [40, 80]) {
      brush.shape(
        '#FFFFFF55',
        `M${x - 5} 36h10q3 16 -4.5 19v13l5 2h-11l5 -2v-13q-7.5 -3 -4.5 -19Z`,
      );
      brush.shape('#9C2443', `M${x - 5.2} 44h10.4q0 9 -5.2 10.4q-5.2 -1.4 -5.2 -10.4Z`);
      brush.disc('#FFF8EE', x * 1.5 - 30, 80, 16, 4.5);
    }
    brush.box('#FFF3DC', 58, 50, 4, 21);
    brush.glow('#FFC766', 60, 46, 2.6);
  },
  balloons(brush) {
    brush.wash(['#B9B4EA', '#FBCFC9', '#FFEBC2']);
    ['#E7B08F', '#C98A72', '#96605A'].forEach((color, n) => brush.ridge(color, 64 + n * 9, 3, 3));
    for (const [color, x, y, r] of [
      ['#E8677C', 50, 28, 12],
      ['#5E8FCB', 86, 22, 6],
      ['#F2AE4E', 24, 44, 4.5],
    ] as const) {
      brush.shape(
        color,
        `M${x - r * 0.8} ${y + r * 0.6}L${x - r * 0.15} ${y + r * 1.4}h${r * 0.3}L${x + r * 0.8} ${y + r * 0.6}Z`,
      );
      brush.disc(color, x, y, r);
      brush.disc('#FFF6EA', x, y + r * 0.18, r * 0.34, r * 1.18);
      brush.box('#6B4438', x - r * 0.14, y + r * 1.52, r * 0.28, r * 0.22);
    }
  },
} satisfies Record<string, (brush: Brush) => void>;

export type Scene = keyof typeof SCENES;

const PIXELS_PER_UNIT = { thumb: 5, full: 10 };
const painted = new Map<string, Uint8Array>();

/** A JPEG of one of our own scenes. */
export function paintPicture(scene: Scene, size: PhotoSize): Uint8Array {
  const key = `${scene} ${size}`;
  const jpeg = painted.get(key) ?? paint(scene, PIXELS_PER_UNIT[size]);
  painted.set(key, jpeg);
  return jpeg;
}

function paint(scene: Scene, scale: number): Uint8Array {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: 120 * scale,
    height: 90 * scale,
  });
  const context = canvas.getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
  context.scale(scale, scale);
  SCENES[scene](new Brush(context));
  const [, base64 = ''] = canvas.toDataURL('image/jpeg', 0.88).split(',');
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}
