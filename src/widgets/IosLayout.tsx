import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { WidgetFace } from '@/domain/glance/faces';
import type { WidgetLook, WidgetType } from '@/theme/widgetLook';

export interface IosProps {
  /** Absent while iOS shows a placeholder. */
  shown?: { face: WidgetFace; url: string; margin: number; light: WidgetLook; dark: WidgetLook };
}

/**
 * The build turns this function into text, which iOS runs outside the app. It can use its arguments
 * and the names of @expo/ui, and nothing else from this file.
 */
export function IosLayout(props: IosProps, environment: WidgetEnvironment): JSX.Element {
  'widget';
  const clear = containerBackground('#00000000', 'widget');
  if (!props.shown) return <Text modifiers={[clear]}>Fondays</Text>;

  const face = props.shown.face;
  const look = environment.colorScheme === 'dark' ? props.shown.dark : props.shown.light;
  const family = environment.widgetFamily;
  const link = widgetURL(props.shown.url);
  const line = (text: string, type: WidgetType, lines: number) => (
    <Text
      modifiers={[
        font({ size: type.fontSize, weight: type === look.detail ? 'regular' : 'semibold' }),
        foregroundStyle(type.color),
        lineLimit(lines),
        minimumScaleFactor(lines === 1 ? 0.7 : 1),
      ]}
    >
      {text}
    </Text>
  );
  // The lock screen colours its widgets itself.
  const plain = (text: string, size: number) => (
    <Text modifiers={[font({ size, weight: 'semibold' }), lineLimit(1), minimumScaleFactor(0.5)]}>
      {text}
    </Text>
  );

  const unit = face.headline === '1' ? 'day' : 'days';
  const count = face.headline ? face.headline + ' ' + unit : 'Fondays';
  if (family === 'accessoryInline') return <Text modifiers={[clear, link]}>{count}</Text>;
  if (family === 'accessoryCircular') {
    return (
      <VStack spacing={0} modifiers={[clear, link]}>
        {plain(face.headline || '♡', 22)}
        {plain(unit, 12)}
      </VStack>
    );
  }
  const column = frame({ maxWidth: Infinity, alignment: 'leading' });
  if (family === 'accessoryRectangular') {
    return (
      <VStack alignment="leading" spacing={0} modifiers={[column, clear, link]}>
        {plain(count, 24)}
        {plain(face.detail, 13)}
      </VStack>
    );
  }

  const columns = [
    <VStack key="main" alignment="leading" spacing={2} modifiers={[column]}>
      {line(face.label, look.label, 1)}
      <Spacer minLength={0} />
      {face.headline ? line(face.headline, look.headline, 1) : []}
      {line(face.title, look.title, 2)}
      {line(face.detail, look.detail, 1)}
    </VStack>,
  ];
  if (family === 'systemMedium' && face.aside.length > 0) {
    columns.push(
      <VStack key="aside" alignment="leading" spacing={8} modifiers={[column]}>
        <Spacer minLength={0} />
        {face.aside.map((item, index) => (
          <VStack key={index} alignment="leading" spacing={2}>
            {line(item.title, look.title, 2)}
            {line(item.detail, look.detail, 1)}
          </VStack>
        ))}
      </VStack>,
    );
  }
  const wash = containerBackground(
    {
      type: 'linearGradient',
      colors: look.wash,
      startPoint: { x: 0, y: 0 },
      endPoint: { x: 1, y: 1 },
    },
    'widget',
  );
  return (
    <HStack
      spacing={props.shown.margin}
      modifiers={[padding({ all: props.shown.margin }), wash, link]}
    >
      {columns}
    </HStack>
  );
}
