// Draws everything in assets/. Run it with `npx tsx dev/artwork`.
import path from 'node:path';
import escapeHtml from 'escape-html';
import sharp from 'sharp';
import { WIDGET_NAMES, WIDGETS, type WidgetName } from '@/domain/glance/catalogue';
import { darkTheme, font, lightTheme } from '@/theme/tokens';
import { widgetLook, widgetShape, type WidgetType } from '@/theme/widgetLook';
import { gradient, mark, stencil, wash } from './mark';

const PREVIEW_DENSITY = 3;
const PREVIEW_TEXT: Record<WidgetName, [headline: string, title: string, detail: string]> = {
  DaysTogether: ['1,000', 'The two of you', 'Since the day you met'],
  NextPlan: ['Tomorrow', 'Dinner by the river', 'Saturday, 19:30'],
  NextSpecialDay: ['In 12 days', '3 years together', 'Sun 14 Feb'],
};

const svg = (side: number, viewBox: string, content: string) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="${viewBox}">${content}</svg>`,
    ),
  );
const square = (content: string, side = 1024) => svg(side, '-512 -512 1024 1024', content);
const scaled = (scale: number, content: string) => `<g transform="scale(${scale})">${content}</g>`;

/** What Android's widget picker shows. */
function preview(name: WidgetName): ReturnType<typeof sharp> {
  const { side, radius, padding } = widgetShape;
  const look = widgetLook(name, lightTheme);
  const [headline, title, detail] = PREVIEW_TEXT[name];
  function line(words: string, { fontFamily, fontSize, color }: WidgetType, top: number) {
    const isSoft = fontFamily === font.regular;
    const ink = isSoft ? `foreground="${lightTheme.text}" alpha="72%"` : `foreground="${color}"`;
    const cut = fontFamily.replace('GolosText_', '');
    const text = {
      text: `<span ${ink}>${escapeHtml(words)}</span>`,
      font: `Golos Text ${isSoft ? '' : 'Semi-Bold'} ${fontSize * PREVIEW_DENSITY}`,
      fontfile: require.resolve(`@expo-google-fonts/golos-text/${cut}/${fontFamily}.ttf`),
      rgba: true,
    };
    return { input: { text }, left: padding * PREVIEW_DENSITY, top: top * PREVIEW_DENSITY };
  }
  const card = `${gradient('wash', look.wash)}<rect width="${side}" height="${side}" rx="${radius}" fill="url(#wash)"/>`;
  return svg(side * PREVIEW_DENSITY, `0 0 ${side} ${side}`, card).composite([
    line(WIDGETS[name].label, look.label, 19),
    line(headline, look.headline, 106 - look.headline.fontSize),
    line(title, look.title, 111),
    line(detail, look.detail, 130),
  ]);
}

// Android crops an adaptive icon to its middle two thirds, and a splash picture to a circle.
const PICTURES = {
  icon: square(wash(lightTheme) + scaled(1.06, mark(lightTheme))).removeAlpha(),
  'icon-dark': square(wash(darkTheme) + scaled(1.06, mark(darkTheme))).removeAlpha(),
  'adaptive-background': square(wash(lightTheme), 432),
  'adaptive-foreground': square(scaled(0.72, mark(lightTheme)), 432),
  'adaptive-monochrome': square(scaled(0.64, stencil({ fanned: true })), 432),
  notification: square(scaled(1.75, stencil({ fanned: false })), 96),
  splash: square(scaled(1.1, mark(lightTheme)), 768),
  'splash-dark': square(scaled(1.1, mark(darkTheme)), 768),
  ...Object.fromEntries(WIDGET_NAMES.map((name) => [`widget-${name}`, preview(name)])),
};

for (const [name, picture] of Object.entries(PICTURES)) {
  const target = path.join(__dirname, `../../assets/${name}.png`);
  void picture.png({ compressionLevel: 9, adaptiveFiltering: true }).toFile(target);
}
