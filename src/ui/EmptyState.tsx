import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Pastel } from '@/theme/tokens';
import { Button, type Action } from './Button';
import { CenteredMessage } from './CenteredMessage';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Column } from './layout';

export interface EmptyStateProps {
  icon: IconName;
  tone: Pastel;
  title: string;
  message: string;
  /** The next step. */
  action?: Action | undefined;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="xl" align="center" style={styles.empty}>
      <Illustration icon={icon} tone={tone} />
      <Column gap="sm" style={styles.words}>
        <CenteredMessage title={title} message={message} />
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: space.xxl },
  words: { width: '100%', maxWidth: 310 },
});
