import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, type Pastel } from '@/theme/tokens';
import { themedStyles, useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from '@/ui/Icon';

export interface EmblemLook {
  icon: IconName;
  tone: Pastel;
}

export const LOCK_LOOK: EmblemLook = { icon: 'lock-closed-outline', tone: 'sage' };
export const VAULT_LOOK: EmblemLook = { icon: 'key-outline', tone: 'lilac' };

export function Emblem({ icon, tone }: EmblemLook): ReactNode {
  return (
    <View style={[useStyles().emblem, { backgroundColor: useTheme().tones[tone].fill }]}>
      <Icon name={icon} size="large" tone={tone} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  emblem: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.photo,
    borderWidth: 3,
    borderColor: theme.floating,
    boxShadow: theme.shadow.card,
  },
}));
