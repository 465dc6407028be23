import { useId, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { WidgetName } from '@/domain/glance/catalogue';
import { spokenFace, type WidgetFace } from '@/domain/glance/faces';
import { space } from '@/theme/tokens';
import { themedStyles, useTheme } from '@/theme/useTheme';
import { widgetLook, widgetShape, type WidgetType } from '@/theme/widgetLook';

interface WidgetPictureProps {
  name: WidgetName;
  face: WidgetFace;
  wide?: boolean;
}

const line = (text: string, type: WidgetType, lines = 1): ReactNode => (
  <Text
    allowFontScaling={false}
    adjustsFontSizeToFit={lines === 1}
    numberOfLines={lines}
    style={type}
  >
    {text}
  </Text>
);

/** A widget as the home screen shows it. */
export function WidgetPicture({ name, face, wide }: WidgetPictureProps): ReactNode {
  const styles = useStyles();
  const look = widgetLook(name, useTheme());
  const washId = useId();
  return (
    <View accessible role="img" aria-label={spokenFace(face)} style={styles.widget}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={washId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={look.wash[0]} />
            <Stop offset={1} stopColor={look.wash[1]} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${washId})`} />
      </Svg>
      <View style={styles.columns}>
        <View style={styles.column}>
          <View style={styles.top}>{line(face.label, look.label)}</View>
          {face.headline !== '' && line(face.headline, look.headline)}
          {line(face.title, look.title, 2)}
          {line(face.detail, look.detail)}
        </View>
        {wide && face.aside.length > 0 && (
          <View style={[styles.column, styles.aside]}>
            {face.aside.map(({ title, detail }, index) => (
              <View key={index}>
                {line(title, look.title, 2)}
                {line(detail, look.detail)}
              </View>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  widget: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: widgetShape.side,
    height: widgetShape.side,
    overflow: 'hidden',
    borderRadius: widgetShape.radius,
    borderWidth: 1,
    borderColor: theme.cardEdge,
    boxShadow: theme.shadow.card,
  },
  columns: {
    flex: 1,
    flexDirection: 'row',
    gap: widgetShape.padding,
    padding: widgetShape.padding,
  },
  column: { flex: 1, gap: space.xxs, justifyContent: 'flex-end' },
  top: { flex: 1 },
  aside: { gap: space.md },
}));
