import { createWidget } from 'expo-widgets';
import { WIDGET_NAMES } from '@/domain/glance/catalogue';
import type { WidgetSnapshot } from '@/domain/glance/snapshot';
import { widgetTimeline } from '@/domain/glance/timeline';
import { darkTheme, lightTheme } from '@/theme/tokens';
import { widgetLook, widgetShape } from '@/theme/widgetLook';
import { IosLayout, type IosProps } from './IosLayout';
import { linkTo } from './link';

export async function showIosWidgets(snapshot: WidgetSnapshot | null): Promise<void> {
  for (const name of WIDGET_NAMES) {
    const look = {
      margin: widgetShape.padding,
      light: widgetLook(name, lightTheme),
      dark: widgetLook(name, darkTheme),
    };
    createWidget<IosProps>(name, IosLayout).updateTimeline(
      widgetTimeline(name, snapshot, Date.now()).map(({ from, face }) => ({
        date: new Date(from),
        props: { shown: { ...look, face, url: linkTo(face.path) } },
      })),
    );
  }
}
