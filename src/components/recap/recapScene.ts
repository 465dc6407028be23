import type { SkCanvas } from '@shopify/react-native-skia';
import type { Figure } from '@/domain/stats/figures';
import type { Recap } from '@/domain/stats/recap';
import { darkTheme, lightTheme } from '@/theme/tokens';
import { FEELING_LOOKS } from '../dates/feelingLooks';
import { loadPen, type Write } from '../drawing/lettering';
import { drawOutline, fill, stroke, type Scene } from '../drawing/raster';
import { CARD } from './card';
import {
  drawBackdrop,
  drawFace,
  drawPanel,
  drawPrint,
  drawShadow,
  drawSparkle,
  placed,
} from './ornaments';

type Part = (canvas: SkCanvas, write: Write, recap: Recap) => void;

// The card looks the same whatever theme the phone is in.
const { text: color, softText, tones, action, onAction, card, cardEdge, floating } = lightTheme;
const LEFT = 80;
const WIDTH = CARD.width - 2 * LEFT;
const CORNER = 56;
const MAX_SHORT_VALUE_LENGTH = 6;
const PIN = 'M0 34C-10 22 -26 8 -26 -9a26 26 0 0 1 52 0C26 8 10 22 0 34Z';
const HEART = 'M0 15C-26 -2 -14 -22 0 -8C14 -22 26 -2 0 15Z';

const heading: Part = (canvas, write, { title, dates }) => {
  write(canvas, 'DATING RECAP', {
    box: [LEFT, 84, WIDTH, 40],
    size: 30,
    tracking: 0.14,
    color: softText,
  });
  write(canvas, title, { box: [LEFT - 4, 124, WIDTH, 120], size: 100, tracking: -0.035, color });
  write(canvas, dates.value, {
    box: [LEFT - 10, 290, 430, 350],
    size: 300,
    tracking: -0.05,
    color,
  });
  write(canvas, dates.label, { box: [LEFT, 590, 420, 100], size: 80, tracking: -0.03, color });
};

const feelingPrints: Part = (canvas, write, { feeling }) => {
  placed(canvas, { x: 690, y: 520, turn: -12, scale: 0.82 }, () =>
    drawPrint(canvas, tones.lilac.fill),
  );
  placed(canvas, { x: 812, y: 506, turn: 6 }, () => {
    drawPrint(canvas, tones[FEELING_LOOKS[feeling.face].tone].fill);
    drawFace(canvas, feeling.face);
    const centered = true;
    write(canvas, feeling.value, {
      box: [-148, 96, 296, 66],
      size: 56,
      tracking: -0.03,
      color,
      centered,
    });
    write(canvas, feeling.label, {
      box: [-148, 158, 296, 40],
      size: 30,
      weight: 'medium',
      color: softText,
      centered,
    });
  });
  drawSparkle(canvas, 566, 312, 34, floating);
  drawSparkle(canvas, 1022, 690, 22, floating);
  drawSparkle(canvas, 976, 92, 28, floating);
};

const figureRow: Part = (canvas, write, { figures }) => {
  const panel = [LEFT, 780, WIDTH, 190] as const;
  drawPanel(canvas, panel, CORNER, fill(card));
  drawPanel(canvas, panel, CORNER, stroke(cardEdge, 3));
  // A long value, such as totals in several currencies, spans two columns.
  const getSpan = ({ value }: Figure) => (value.length > MAX_SHORT_VALUE_LENGTH ? 2 : 1);
  const columnWidth = (WIDTH - 24) / figures.reduce((sum, figure) => sum + getSpan(figure), 0);
  let x = LEFT + 52;
  figures.forEach((figure, index) => {
    const { value, label } = figure;
    const cellWidth = columnWidth * getSpan(figure);
    const width = cellWidth - 64;
    if (index > 0) canvas.drawLine(x - 40, 822, x - 40, 928, stroke(lightTheme.hairline, 3));
    const lines = value.includes('+') ? 2 : 1;
    write(canvas, value, { box: [x, 808, width, 90], size: 76, tracking: -0.03, color, lines });
    write(canvas, label, { box: [x, 896, width, 44], size: 34, weight: 'medium', color: softText });
    x += cellWidth;
  });
};

const topPlace: Part = (canvas, write, { place }) => {
  const panel = [LEFT, 994, WIDTH, 230] as const;
  const accent = darkTheme.tones.blush.text;
  drawShadow(canvas, panel, CORNER);
  drawPanel(canvas, panel, CORNER, fill(action));
  placed(canvas, { x: 904, y: 1109, scale: 1.5 }, () => {
    drawOutline(canvas, PIN, fill(accent));
    canvas.drawCircle(0, -9, 10, fill(action));
  });
  const x = LEFT + 52;
  write(canvas, place.label.toUpperCase(), {
    box: [x, 1034, 700, 36],
    size: 28,
    tracking: 0.12,
    color: accent,
  });
  // No tracking: it would pull joined scripts such as Arabic apart.
  write(canvas, place.value, { box: [x, 1082, 700, 110], size: 84, lines: 3, color: onAction });
};

const signature: Part = (canvas, write) => {
  placed(canvas, { x: 456, y: 1287 }, () => drawOutline(canvas, HEART, fill(tones.blush.text)));
  write(canvas, 'Fondays', { box: [486, 1262, 300, 48], size: 38, tracking: -0.02, color });
};

export async function recapScene(recap: Recap, fallbackFontUris: string[]): Promise<Scene> {
  const write = await loadPen(fallbackFontUris);
  const parts = [drawBackdrop, heading, feelingPrints, figureRow, topPlace, signature];
  return { ...CARD, paint: (canvas) => parts.forEach((part) => part(canvas, write, recap)) };
}
