import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkColor,
  type SkImage,
  type SkPaint,
} from '@shopify/react-native-skia';

export interface Scene {
  width: number;
  height: number;
  paint(canvas: SkCanvas): void;
}

// A still picture needs no GPU surface, and without one it comes out the same on every device.
function rasterise<T>(scene: Scene, scale: number, encode: (image: SkImage) => T): T {
  const surface = Skia.Surface.Make(
    Math.round(scene.width * scale),
    Math.round(scene.height * scale),
  );
  if (!surface) throw new Error('Skia could not make a surface.');
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.scale(scale, scale);
  scene.paint(canvas);
  const image = surface.makeImageSnapshot();
  const encoded = encode(image);
  image.dispose();
  surface.dispose();
  return encoded;
}

export function toPng(scene: Scene): Uint8Array {
  return rasterise(scene, 1, (image) => image.encodeToBytes());
}

export function toDataUri(scene: Scene, pixelWidth: number): string {
  const base64 = rasterise(scene, pixelWidth / scene.width, (image) => image.encodeToBase64());
  return `data:image/png;base64,${base64}`;
}

export function faded(color: string, alpha: number): SkColor {
  return Float32Array.of(...Skia.Color(color).slice(0, 3), alpha);
}

export function fill(color: string | SkColor): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

export function stroke(color: string, width: number): SkPaint {
  const paint = fill(color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

/** `outline` is an SVG path. */
export function drawOutline(canvas: SkCanvas, outline: string, paint: SkPaint): void {
  const path = Skia.Path.MakeFromSVGString(outline);
  if (!path) throw new Error(`Not a path: ${outline}`);
  canvas.drawPath(path, paint);
  path.dispose();
}
