import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { WIDGET_NAMES, type WidgetName } from '@/domain/glance/catalogue';
import { widgetFace } from '@/domain/glance/faces';
import type { WidgetSnapshot } from '@/domain/glance/snapshot';
import { darkTheme, lightTheme, type Theme } from '@/theme/tokens';
import { widgetLook } from '@/theme/widgetLook';
import { AndroidLayout } from './AndroidLayout';

const SNAPSHOT_KEY = 'widgetSnapshot';

function draw(
  { widgetName, width, height }: WidgetInfo,
  snapshot: WidgetSnapshot | null,
): WidgetRepresentation {
  const name = widgetName as WidgetName;
  const face = widgetFace(name, snapshot, Date.now());
  const inTheme = (theme: Theme) => (
    <AndroidLayout face={face} look={widgetLook(name, theme)} width={width} height={height} />
  );
  return { light: inTheme(lightTheme), dark: inTheme(darkTheme) };
}

export async function showAndroidWidgets(snapshot: WidgetSnapshot | null): Promise<void> {
  const redraws = WIDGET_NAMES.map((widgetName) =>
    requestWidgetUpdate({ widgetName, renderWidget: (widget) => draw(widget, snapshot) }),
  );
  const storing = snapshot
    ? AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot))
    : AsyncStorage.removeItem(SNAPSHOT_KEY);
  await Promise.all([storing, ...redraws]);
}

/** Android asks for a redraw every half hour, and starts the app's code without a screen for it. */
export function answerAndroidRedraws(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    try {
      const stored = await AsyncStorage.getItem(SNAPSHOT_KEY);
      renderWidget(draw(widgetInfo, JSON.parse(stored ?? 'null')));
    } catch {
      renderWidget(draw(widgetInfo, null));
    }
  });
}
