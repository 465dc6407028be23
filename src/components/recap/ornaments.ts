import {
  BlurStyle,
  rect,
  rrect,
  Skia,
  TileMode,
  vec,
  type SkCanvas,
  type SkPaint,
} from '@shopify/react-native-skia';
import type { Feeling } from '@/domain/feelings';
import { lightTheme } from '@/theme/tokens';
import { FACE, FEELING_LOOKS } from '../dates/feelingLooks';
import { drawOutline, faded, fill, stroke } from '../drawing/raster';

type Box = readonly [x: number, y: number, width: number, height: number];

const BLUSH = '#FFA9C4';
/** The app's backdrop, turned up to hold its own in a feed. */
const GLOWS = [
  { color: '#FFD9A0', x: 40, y: 0, reach: 900 },
  { color: BLUSH, x: 1100, y: 300, reach: 880 },
  { color: '#BFA8FA', x: -60, y: 900, reach: 900 },
  { color: '#A3CDF8', x: 1080, y: 1350, reach: 860 },
];

export function drawBackdrop(canvas: SkCanvas): void {
  canvas.clear(Skia.Color('#F9E6EE'));
  for (const { color, x, y, reach } of GLOWS) {
    const glow = fill(color);
    const tints = [1, 0.78, 0.36, 0.08, 0].map((alpha) => faded(color, alpha));
    glow.setShader(Skia.Shader.MakeRadialGradient(vec(x, y), reach, tints, null, TileMode.Clamp));
    glow.setDither(true);
    canvas.drawCircle(x, y, reach, glow);
  }
}

export function drawPanel(canvas: SkCanvas, box: Box, corner: number, paint: SkPaint): void {
  canvas.drawRRect(rrect(rect(...box), corner, corner), paint);
}

export function drawShadow(canvas: SkCanvas, [x, y, width, height]: Box, corner: number): void {
  const shade = fill(faded(lightTheme.tones.lilac.text, 0.24));
  shade.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, 22, true));
  drawPanel(canvas, [x + 8, y + 24, width - 16, height - 6], corner, shade);
}

export function drawSparkle(
  canvas: SkCanvas,
  x: number,
  y: number,
  r: number,
  color: string,
): void {
  const star = `M${x} ${y - r}q0 ${r} ${r} ${r}q${-r} 0 ${-r} ${r}q0 ${-r} ${-r} ${-r}q${r} 0 ${r} ${-r}Z`;
  drawOutline(canvas, star, fill(color));
}

/** Draws with the origin moved, turned by degrees and scaled. */
export function placed(
  canvas: SkCanvas,
  { x, y, turn = 0, scale = 1 }: { x: number; y: number; turn?: number; scale?: number },
  draw: () => void,
): void {
  canvas.save();
  canvas.translate(x, y);
  canvas.rotate(turn, 0, 0);
  canvas.scale(scale, scale);
  draw();
  canvas.restore();
}

/** An instant photo around the origin, with room for a caption under its picture. */
export function drawPrint(canvas: SkCanvas, color: string): void {
  const paper = [-170, -220, 340, 440] as const;
  drawShadow(canvas, paper, 40);
  drawPanel(canvas, paper, 40, fill(lightTheme.floating));
  drawPanel(canvas, [-148, -198, 296, 280], 24, fill(color));
}

/** A feeling's face, in the picture of a print. */
export function drawFace(canvas: SkCanvas, feeling: Feeling): void {
  const { tone, face } = FEELING_LOOKS[feeling];
  const { text } = lightTheme.tones[tone];
  const scale = 7;
  placed(canvas, { x: (-FACE.side / 2) * scale, y: -238, scale }, () => {
    for (const x of [10.5, 37.5]) canvas.drawCircle(x, 26.5, 3.2, fill(faded(BLUSH, 0.7)));
    drawOutline(canvas, face, stroke(text, FACE.stroke * 0.8));
  });
}
