import type { ReactNode } from 'react';
import type { Figure } from '@/domain/stats/figures';
import { space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { Column, Row } from './layout';
import { Text } from './Text';

/** A few numbers side by side, each over its label. */
export function Figures({ items }: { items: readonly Figure[] }): ReactNode {
  const styles = useStyles();
  return (
    <Row align="stretch">
      {items.map(({ value, label }, index) => (
        <Column
          key={label}
          accessible
          gap="none"
          style={[styles.column, index > 0 && styles.ruled]}
        >
          <Text variant="figure">{value}</Text>
          <Text variant="caption" soft>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  // Sized by content, so that a long label borrows width from a short one before it wraps.
  column: { flexGrow: 1, flexShrink: 1 },
  ruled: { borderLeftWidth: 1, borderColor: theme.hairline, paddingLeft: space.md },
}));
