import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { onPhoto, radius, size, space } from '@/theme/tokens';
import { themedStyles, useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `primary` is the one graphite action of a screen. */
export type ButtonVariant = 'primary' | 'secondary' | 'quiet' | 'danger' | 'onPhoto';

export interface Action {
  label: string;
  icon?: IconName | undefined;
  onPress(): unknown;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant | undefined;
  disabled?: boolean;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
  compact?: boolean;
}

function useLabelColor(variant: ButtonVariant): string {
  const { onAction, text, tones } = useTheme();
  const colors = { primary: onAction, danger: tones.danger.text, onPhoto: onPhoto.text };
  return variant === 'secondary' || variant === 'quiet' ? text : colors[variant];
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  disabled,
  busy,
  compact,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = useLabelColor(variant);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.pill, styles[variant], (compact || variant === 'quiet') && styles.compact]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant={compact ? 'label' : 'strong'} centered style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'busy' | 'compact'> {
  icon: IconName;
  /** Drawn smaller, in the corner of a touch target of the usual size. */
  small?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'secondary',
  disabled,
  small,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.target}>
      <View style={[styles.round, styles[variant], small && styles.small]}>
        <Icon name={icon} size={small ? 'small' : 'medium'} color={useLabelColor(variant)} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  pill: {
    minHeight: size.control,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: size.control / 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.lg },
  target: {
    width: size.touch,
    height: size.touch,
    alignItems: 'flex-end',
    borderRadius: radius.tile,
  },
  small: { width: 28, height: 28 },
  round: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  primary: { backgroundColor: theme.action, boxShadow: theme.shadow.floating },
  secondary: {
    backgroundColor: theme.control,
    borderColor: theme.cardEdge,
    borderWidth: 1,
    boxShadow: theme.shadow.small,
  },
  quiet: {},
  danger: { backgroundColor: theme.tones.danger.fill },
  onPhoto: { backgroundColor: onPhoto.scrim },
}));
