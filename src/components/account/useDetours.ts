// The two times that the account opens a screen by itself.
import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { openSignIn } from './places';
import { useAccount } from './useAccount';

const EDITOR_PATH = /\/(edit|answer)$/;

/** Goes back to an invite whose sign-in was cut short, or ended in a change of account. */
export function useHeldInvite(): void {
  const heldAtLaunch = useRef(useAccount('heldInvite'));
  const path = usePathname();
  useEffect(() => {
    const code = heldAtLaunch.current;
    heldAtLaunch.current = null;
    if (code && !path.startsWith('/invite/')) router.navigate(`/invite/${code}`);
  }, [path]);
}

/** Opens sign-in once when the session ends, but not over an editor. The banner then takes over. */
export function useReturnToSignIn(): void {
  const isSignedOut = useAccount('phase') === 'signedOut';
  const hasBeenTold = useRef(isSignedOut);
  const path = usePathname();
  useEffect(() => {
    // The redirect of `/start` would replace the sign-in screen.
    if (path === '/start' || EDITOR_PATH.test(path)) return;
    if (isSignedOut && !hasBeenTold.current) openSignIn();
    hasBeenTold.current = isSignedOut;
  }, [isSignedOut, path]);
}
