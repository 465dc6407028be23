import type { ReactNode } from 'react';
import { useApp, useSetting } from '@/state/hooks';
import { useAttempt } from '@/ui/useAttempt';
import { Paywall } from '../paywall/Paywall';

export function FirstOffer(): ReactNode {
  const { settings } = useApp();
  const { run } = useAttempt();
  const finish = () => run(() => settings.update({ offerPending: false }));
  return <Paywall area={useSetting('mode') ?? 'couple'} onDismiss={finish} onUnlocked={finish} />;
}
