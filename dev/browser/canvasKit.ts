// What a phone has built in: Skia itself, and fonts for the world's scripts.
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';

// Each font comes in slices, and its unicode.json says which characters are in which.
const fontsource = require.context(
  '../../node_modules/@fontsource-variable',
  true,
  /(unicode\.json|wght-normal\.woff2)$/,
);

export function loadCanvasKit(): Promise<void> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro gives the asset's address.
  return LoadSkiaWeb({ locateFile: () => require('canvaskit-wasm/bin/full/canvaskit.wasm') });
}

/** `ranges` is a CSS unicode-range, such as `U+0370-0377,U+038C`. */
function covers(ranges: string, codePoint: number): boolean {
  return ranges.split(',').some((range) => {
    const [first = '', last = first] = range.slice(2).split('-');
    return codePoint >= parseInt(first, 16) && codePoint <= parseInt(last, 16);
  });
}

/** The addresses of the slices that `text` needs beyond what Golos Text is sure to have. */
export function fontsFor(text: string): string[] {
  const slices = fontsource
    .keys()
    .flatMap((key) => /^\.\/(.+)\/unicode\.json$/.exec(key)?.[1] ?? [])
    .sort()
    .flatMap((font) =>
      Object.entries(fontsource<Record<string, string>>(`./${font}/unicode.json`)).map(
        ([slice, ranges]) => ({
          file: `./${font}/files/${font}-${slice.replace(/[[\]]/g, '')}-wght-normal.woff2`,
          ranges,
        }),
      ),
    );
  const wanted = Array.from(text.replace(/[ -ÿ€•’]/g, ''), (letter) => letter.codePointAt(0) ?? 0);
  return slices
    .filter(({ ranges }) => wanted.some((codePoint) => covers(ranges, codePoint)))
    .map(({ file }) => fontsource<string>(file));
}
