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

const KEY_SIZE = { regular: 76, compact: 60 };

export function Keypad({ onDigit, onErase, extraKey, disabled, compact }: KeypadProps): ReactNode {
  const styles = useStyles();
  const keySize = compact ? KEY_SIZE.compact : KEY_SIZE.regular;
  const keyStyle = [styles.key, { width: keySize, height: keySize }];

  const renderDigitKey = (digit: string) => (
    <Touchable
      key={digit}
      aria-label={digit}
      disabled={disabled}
      onPress={() => onDigit(digit)}
      style={[keyStyle, styles.digit]}
    >
      <Text variant="title">{digit}</Text>
    </Touchable>
  );
  const renderIconKey = ({ label, icon, onPress }: IconKey) => (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={keyStyle}>
      <Icon name={icon} size="large" />
    </Touchable>
  );

  return (
    <Column gap={compact ? 'sm' : 'lg'} align="center">
      {['123', '456', '789'].map((digits) => (
        <Row key={digits} gap="xl">
          {Array.from(digits, renderDigitKey)}
        </Row>
      ))}
      <Row gap="xl">
        {extraKey ? renderIconKey(extraKey) : <View style={keyStyle} />}
        {renderDigitKey('0')}
        {renderIconKey({ label: 'Erase last digit', icon: 'backspace-outline', onPress: onErase })}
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
