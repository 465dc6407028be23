import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { space, type Space } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface StackProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({
  gap = 'md',
  padding,
  align,
  justify,
  fill,
  style,
  ...rest
}: StackProps): ReactNode {
  const layout = {
    gap: space[gap],
    padding: padding && space[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...rest} style={[layout, fill && styles.fill, style]} />;
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactNode {
  return <Column align="center" {...rest} style={[styles.row, wrap && styles.wrap, style]} />;
}

export function Divider({ fill }: { fill?: boolean }): ReactNode {
  return (
    <View style={[styles.line, fill && styles.fill, { backgroundColor: useTheme().hairline }]} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  line: { height: 1 },
});
