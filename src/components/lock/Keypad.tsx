import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import type { Action } from '@/ui/Button';
import { Icon, type IconName } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

export type IconKey = Action & { icon: IconName };

interface KeypadProps {
  onDigit(digit: string): void;
  onErase(): void;
  /** The key to the left of 0. */
  extraKey?: IconKey | undefined;
  disabled: boolean;
  compact: boolean;
}

const KEY_SIDE = { usual: 76, compact: 60 };

export function Keypad({ onDigit, onErase, extraKey, disabled, compact }: KeypadProps): ReactNode {
  const styles = useStyles();
  const side = compact ? KEY_SIDE.compact : KEY_SIDE.usual;
  const shape = [styles.key, { width: side, height: side }];

  const digitKey = (digit: string) => (
    <Touchable
      key={digit}
      aria-label={digit}
      disabled={disabled}
      onPress={() => onDigit(digit)}
      style={[shape, styles.digit]}
    >
      <Text variant="title">{digit}</Text>
    </Touchable>
  );
  const iconKey = ({ label, icon, onPress }: IconKey) => (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={shape}>
      <Icon name={icon} size="large" />
    </Touchable>
  );

  return (
    <Column gap={compact ? 'sm' : 'lg'} align="center">
      {['123', '456', '789'].map((digits) => (
        <Row key={digits} gap="xl">
          {Array.from(digits, digitKey)}
        </Row>
      ))}
      <Row gap="xl">
        {extraKey ? iconKey(extraKey) : <View style={shape} />}
        {digitKey('0')}
        {iconKey({ label: 'Erase last digit', icon: 'backspace-outline', onPress: onErase })}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  digit: {
    backgroundColor: theme.card,
    borderColor: theme.cardEdge,
    borderWidth: 1,
    boxShadow: theme.shadow.small,
  },
}));
