import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { openSignIn } from '../shell/navigationActions';
import { useAccount } from './useAccount';

const EDITOR_PATH = /\/(edit|answer)$/;

/** Opens sign-in once when the session ends, but not over an editor. The banner then takes over. */
export function useReturnToSignIn(): void {
  const isSignedOut = useAccount('phase') === 'signedOut';
  const hasPrompted = useRef(isSignedOut);
  const path = usePathname();
  useEffect(() => {
    // The redirect of `/start` would replace the sign-in screen.
    if (path === '/start' || EDITOR_PATH.test(path)) return;
    if (isSignedOut && !hasPrompted.current) openSignIn();
    hasPrompted.current = isSignedOut;
  }, [isSignedOut, path]);
}
