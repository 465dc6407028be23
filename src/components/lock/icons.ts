import type { Pastel } from '@/theme/tokens';
import type { IconName } from '@/ui/Icon';

export interface FeatureIcon {
  icon: IconName;
  tone: Pastel;
}

export const LOCK_ICON: FeatureIcon = { icon: 'lock-closed-outline', tone: 'sage' };
export const VAULT_ICON: FeatureIcon = { icon: 'key-outline', tone: 'lilac' };
