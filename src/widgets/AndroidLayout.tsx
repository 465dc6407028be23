// The library calls these as plain functions to describe Android views: no hook, fragment or null.
import type { JSX } from 'react';
import { FlexWidget, TextWidget, type ColorProp } from 'react-native-android-widget';
import { spokenFace, type WidgetFace } from '@/domain/glance/faces';
import { space } from '@/theme/tokens';
import { widgetShape, type WidgetLook, type WidgetType } from '@/theme/widgetLook';
import { linkTo } from './link';

const HEADLINE_LEADING = 1.3;
const COLUMN = { flex: 1, width: 0, height: 'match_parent', justifyContent: 'flex-end' } as const;

interface LineProps {
  text: string;
  type: WidgetType;
  lines?: number;
  /** Shrinks the text in place of cutting it short. */
  fitted?: boolean;
}

function Line({ text, type, lines = 1, fitted }: LineProps): JSX.Element {
  const style = { ...type, color: type.color as ColorProp, width: 'match_parent' } as const;
  const fit = { adjustsFontSizeToFit: true, height: Math.ceil(type.fontSize * HEADLINE_LEADING) };
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      // A widget can't grow or scroll to make room.
      allowFontScaling={false}
      {...(fitted ? { style: { ...style, ...fit } } : { style, truncate: 'END' })}
    />
  );
}

interface AndroidLayoutProps {
  face: WidgetFace;
  look: WidgetLook;
  width: number;
  height: number;
}

export function AndroidLayout({ face, look, width, height }: AndroidLayoutProps): JSX.Element {
  const [from, to] = look.wash as [ColorProp, ColorProp];
  const isLow = height < widgetShape.side;
  const titleLines = isLow ? 1 : 2;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: linkTo(face.path) }}
      accessibilityLabel={spokenFace(face)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        paddingHorizontal: widgetShape.padding,
        paddingVertical: isLow ? space.sm : widgetShape.padding,
        borderRadius: widgetShape.radius,
        backgroundGradient: { from, to, orientation: 'TL_BR' },
      }}
    >
      <FlexWidget style={COLUMN}>
        <Line text={face.label} type={look.label} />
        <FlexWidget style={{ flex: 1 }} />
        {face.headline !== '' && <Line text={face.headline} type={look.headline} fitted />}
        <Line text={face.title} type={look.title} lines={titleLines} />
        <Line text={face.detail} type={look.detail} fitted />
      </FlexWidget>
      {width >= widgetShape.wide && face.aside.length > 0 && (
        <FlexWidget style={{ ...COLUMN, marginLeft: widgetShape.padding }}>
          {face.aside.map(({ title, detail }, index) => (
            <FlexWidget key={index} style={{ width: 'match_parent', marginTop: space.sm }}>
              <Line text={title} type={look.title} lines={titleLines} />
              <Line text={detail} type={look.detail} />
            </FlexWidget>
          ))}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
