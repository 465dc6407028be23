import { useStore } from 'zustand';
import type { AccountStatus } from '@/state/account/status';
import { useApp } from '@/state/hooks';
import { useAttempt } from '@/ui/useAttempt';
import { openSignIn } from '../shell/navigationActions';

export function useAccount<Key extends keyof AccountStatus>(key: Key): AccountStatus[Key] {
  return useStore(useApp().account.status, (status) => status[key]);
}

/** Gives a function that turns sync on or off, by way of sign-in where that is needed. */
export function useSetSync(): (enabled: boolean) => unknown {
  const { account } = useApp();
  const isSignedIn = useAccount('isSignedIn');
  const { run } = useAttempt();
  return (enabled) =>
    enabled && !isSignedIn ? openSignIn() : run(() => account.setSyncEnabled(enabled));
}
