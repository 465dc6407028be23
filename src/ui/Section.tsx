import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { size, space } from '@/theme/tokens';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Column, Divider, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  /** A small link at the end of the line. */
  action?: Action | undefined;
  children?: ReactNode;
}

/** A label that trails a hairline, over what it names. */
export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="none">
      <Row style={styles.line}>
        <Text role="heading" aria-level={2} variant="overline" soft>
          {title}
        </Text>
        <Divider fill />
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.link}>
            {action.icon && <Icon name={action.icon} size="small" />}
            <Text variant="label">{action.label}</Text>
          </Touchable>
        )}
      </Row>
      {children ? <Column>{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: size.touch, paddingHorizontal: space.xs },
  link: {
    minHeight: size.touch,
    minWidth: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
});
