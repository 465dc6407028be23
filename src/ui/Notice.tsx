import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, size, space, type Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action | undefined;
}

/** A line that stays in view: a state of affairs, or what went wrong. */
export function Notice({ message, tone = 'sky', icon, action }: NoticeProps): ReactNode {
  const isError = tone === 'danger';
  const usualIcon = isError ? 'alert-circle-outline' : 'information-circle-outline';
  useAnnouncement(isError ? message : undefined);
  return (
    <Row gap="sm" style={[styles.notice, { backgroundColor: useTheme().tones[tone].fill }]}>
      <Icon name={icon ?? usualIcon} tone={tone} />
      <Text role={isError ? 'alert' : 'status'} variant="label" tone={tone} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" tone={tone} style={styles.link}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.field, paddingHorizontal: space.md },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: size.touch,
    minWidth: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  link: { textDecorationLine: 'underline' },
});
