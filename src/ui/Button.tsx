import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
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

export function Button({ label, icon, onPress, variant = 'primary', disabled, busy, compact }: ButtonProps): ReactNode {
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
      {busy ? <ActivityIndicator aria-hidden color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text variant={compact ? 'label' : 'strong'} centered style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Omit<ButtonProps, 'busy' | 'compact'> & { icon: IconName };

export function IconButton({ label, icon, onPress, variant = 'secondary', disabled }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={[styles.round, styles[variant]]}>
      <Icon name={icon} color={useLabelColor(variant)} />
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
