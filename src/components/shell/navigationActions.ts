import { router } from 'expo-router';
import type { Action } from '@/ui/Button';

export const openSignIn = (): void => router.navigate('/sign-in');
export const openExport = (): void => router.navigate('/settings/backup');
export const openRestore = (): void => router.navigate('/restore');
export const openPartnerLink = (): void => router.navigate('/settings/partner');

export const ENTER_INVITE: Action = {
  label: 'I have an invite',
  onPress: () => router.navigate('/join'),
};

export const START_NEW_JOURNAL: Action = {
  label: 'Start a new journal',
  icon: 'add',
  onPress: () => router.navigate('/start-couple'),
};
