import {
  FontWeight,
  loadData,
  Skia,
  TextAlign,
  type DataSourceParam,
  type SkCanvas,
  type SkParagraph,
  type SkTypeface,
} from '@shopify/react-native-skia';
import { fontFiles } from '@/theme/fonts';
import { font } from '@/theme/tokens';

interface Lettering {
  /** The text sits in the middle of this box's height, and shrinks until it fits. */
  box: readonly [x: number, y: number, width: number, height: number];
  size: number;
  color: string;
  lines?: number;
  weight?: 'medium' | 'semibold';
  /** Between letters, as a share of the size. */
  tracking?: number;
  centered?: boolean;
}

export type Write = (canvas: SkCanvas, text: string, lettering: Lettering) => void;

const SMALLEST = 22;
const WEIGHTS = { medium: FontWeight.Medium, semibold: FontWeight.SemiBold };
const typefaces = new Map<DataSourceParam, SkTypeface>();

async function loadTypeface(source: DataSourceParam): Promise<SkTypeface> {
  const typeface =
    typefaces.get(source) ??
    (await loadData(source, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data)));
  if (!typeface) throw new Error('A font could not be read.');
  typefaces.set(source, typeface);
  return typeface;
}

/** Writes in the app's typeface. What that lacks comes from these fonts, or else the phone's own. */
export async function loadPen(fallbackFontUris: readonly string[]): Promise<Write> {
  const fonts = Skia.TypefaceFontProvider.Make();
  const files: Record<string, DataSourceParam> = fontFiles;
  await Promise.all(
    [font.medium, font.semibold, ...fallbackFontUris].map(async (family) =>
      fonts.registerFont(await loadTypeface(files[family] ?? family), family),
    ),
  );

  return (canvas, text, lettering) => {
    const { box, color, lines = 1, weight = 'semibold', tracking = 0, centered } = lettering;
    const [x, y, width, height] = box;

    function fitted(size: number): SkParagraph {
      const isLastTry = size <= SMALLEST;
      const paragraph = Skia.ParagraphBuilder.Make(
        {
          textAlign: centered ? TextAlign.Center : TextAlign.Left,
          ...(isLastTry && { maxLines: lines, ellipsis: '…' }),
        },
        fonts,
      )
        .pushStyle({
          color: Skia.Color(color),
          fontFamilies: [font[weight], ...fallbackFontUris],
          fontSize: size,
          fontStyle: { weight: WEIGHTS[weight] },
          fontVariations: [{ axis: 'wght', value: WEIGHTS[weight] }],
          heightMultiplier: 1.15,
          halfLeading: true,
          letterSpacing: size * tracking,
        })
        .addText(text)
        .build();
      paragraph.layout(width);
      const fits = paragraph.getLineMetrics().length <= lines && paragraph.getHeight() <= height;
      if (fits || isLastTry) return paragraph;
      paragraph.dispose();
      return fitted(Math.floor(size * 0.92));
    }

    const paragraph = fitted(lettering.size);
    paragraph.paint(canvas, x, y + (height - paragraph.getHeight()) / 2);
    paragraph.dispose();
  };
}
