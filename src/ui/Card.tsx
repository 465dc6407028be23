import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, type Space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { Glass } from './Glass';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** The screen's main card: rounder, higher, and of real glass where the phone has it. */
  hero?: boolean;
  padding?: Space;
  gap?: Space;
  fill?: boolean;
  onPress?: (() => unknown) | undefined;
  /** What a screen reader says in place of a pressable card's content. */
  label?: string;
}

export function Card({
  children,
  hero,
  padding = 'xl',
  gap = 'md',
  fill,
  onPress,
  label,
}: CardProps): ReactNode {
  const styles = useStyles();
  const spacing = { padding: space[padding], gap: space[gap] };
  const style = [styles.card, hero && styles.hero, fill && styles.fill, spacing];
  const content = (
    <>
      {hero && <Glass radius={radius.panel} />}
      {children}
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const useStyles = themedStyles((theme) => ({
  card: {
    backgroundColor: theme.card,
    borderColor: theme.cardEdge,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: theme.shadow.card,
  },
  hero: { borderRadius: radius.panel, boxShadow: `${theme.shadow.small}, ${theme.shadow.card}` },
  fill: { flexGrow: 1, flexShrink: 1 },
}));
