// One look for the widgets of both phones and for their pictures in the app.
import type { WidgetName } from '@/domain/glance/catalogue';
import { font, radius, space, type Pastel, type Theme } from './tokens';

const TONES: Record<WidgetName, [main: Pastel, second: Pastel]> = {
  DaysTogether: ['blush', 'lilac'],
  NextPlan: ['sky', 'sage'],
  NextSpecialDay: ['cream', 'blush'],
};

export const widgetShape = {
  /** A small widget's side. */
  side: 158,
  /** From this width there is room for a second column. */
  wide: 250,
  padding: space.lg,
  radius: radius.card,
} as const;

export interface WidgetType {
  fontFamily: string;
  fontSize: number;
  color: string;
}

export interface WidgetLook {
  /** A gradient from the top left to the bottom right. */
  wash: [string, string];
  label: WidgetType;
  headline: WidgetType;
  title: WidgetType;
  detail: WidgetType;
}

export function widgetLook(name: WidgetName, theme: Theme): WidgetLook {
  const [main, second] = TONES[name];
  const strong = { fontFamily: font.semibold, color: theme.text };
  return {
    wash: [theme.patches[main], theme.patches[second]],
    label: { ...strong, fontSize: 13, color: theme.tones[main].text },
    headline: { ...strong, fontSize: name === 'DaysTogether' ? 36 : 22 },
    title: { ...strong, fontSize: 14 },
    detail: { fontFamily: font.regular, fontSize: 12, color: theme.softText },
  };
}
