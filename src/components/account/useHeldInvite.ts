import { router, useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';
import { useApp } from '@/state/hooks';

/** At launch, reopens an invite whose sign-in was interrupted or ended in an account switch. */
export function useHeldInvite(): void {
  const { account } = useApp();
  const navigation = useNavigationContainerRef();
  useEffect(() => {
    // Before `ready`, Android reports the path as `/` even if a link launched the app.
    return navigation.addListener('ready', () => {
      const { heldInvite } = account.status.getState();
      const route = navigation.getCurrentRoute() as { name: string } | undefined;
      const isInviteOpen = route?.name === 'invite/[code]';
      if (heldInvite && !isInviteOpen) router.navigate(`/invite/${heldInvite}`);
    });
  }, [account, navigation]);
}
