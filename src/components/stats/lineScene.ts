import { Skia, TileMode, vec } from '@shopify/react-native-skia';
import type { Theme } from '@/theme/tokens';
import { drawOutline, faded, fill, stroke, type Scene } from '../drawing/raster';
import { PLOT } from './plot';

interface Line {
  counts: readonly number[];
  /** The length of the time axis. `counts` may be shorter. */
  monthCount: number;
  /** The count at the top of the axis. */
  top: number;
  width: number;
  theme: Theme;
}

const MOST_DOTS = 24;

export function lineScene({ counts, monthCount, top, width, theme }: Line): Scene {
  const { height, inset } = PLOT;
  const [right, floor] = [width - inset, height - inset];
  const color = theme.tones.lilac.text;
  const isSparse = counts.length <= MOST_DOTS;
  const stride = (right - inset) / (monthCount - 1);
  const points = counts.map((count, index) => ({
    x: inset + index * stride,
    y: floor - (count / top) * (floor - inset),
  }));
  // Level handles keep the curve between its points, so it never dips below zero.
  const curve = points
    .map(({ x, y }, index) => {
      const before = points[index - 1];
      const middle = x - stride / 2;
      return before ? `C${middle} ${before.y} ${middle} ${y} ${x} ${y}` : `M${x} ${y}`;
    })
    .join('');

  return {
    width,
    height,
    paint(canvas) {
      for (const y of [inset, height / 2, floor]) {
        canvas.drawLine(0, y, width, y, stroke(theme.hairline, 1));
      }
      const wash = fill(color);
      const tints = [faded(color, 0.26), faded(color, 0.02)];
      wash.setShader(
        Skia.Shader.MakeLinearGradient(vec(0, inset), vec(0, floor), tints, null, TileMode.Clamp),
      );
      drawOutline(canvas, `${curve}V${floor}H${inset}Z`, wash);
      drawOutline(canvas, curve, stroke(color, isSparse ? 2.5 : 1.5));
      if (!isSparse) return;
      points.forEach(({ x, y }, index) => {
        const isLatest = index === points.length - 1;
        canvas.drawCircle(x, y, isLatest ? 6 : 4, fill(color));
        if (!isLatest) canvas.drawCircle(x, y, 2, fill(theme.floating));
      });
    },
  };
}
