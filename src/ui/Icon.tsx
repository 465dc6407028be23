import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFont = Ionicons.font;

const ICON_SIZES = { small: 15, medium: 20, large: 24, huge: 40 };

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  soft?: boolean;
  tone?: Tone | undefined;
  /** For the kit's own parts. Screens use `tone`. */
  color?: string | undefined;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 'medium', soft, tone, color }: IconProps): ReactNode {
  const theme = useTheme();
  const themed = tone ? theme.tones[tone].text : soft ? theme.softText : theme.text;
  return <Ionicons aria-hidden name={name} size={ICON_SIZES[size]} color={color ?? themed} />;
}
