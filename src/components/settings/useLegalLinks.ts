import { useApp } from '@/state/hooks';
import type { Action } from '@/ui/Button';
import { useAttempt } from '@/ui/useAttempt';

/** Those of the terms and the privacy policy that this build was given an address for. */
export function useLegalLinks(): Action[] {
  const { build, system } = useApp().services;
  const { run } = useAttempt();
  return Object.entries({
    'Terms of use': build.termsUrl,
    'Privacy policy': build.privacyUrl,
  }).flatMap(([label, url]) =>
    url ? [{ label, onPress: () => run(() => system.openUrl(url)) }] : [],
  );
}
