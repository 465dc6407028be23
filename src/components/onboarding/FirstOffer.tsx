import type { ReactNode } from 'react';
import { useApp, useSetting } from '@/state/hooks';
import { Button } from '@/ui/Button';
import { useAttempt } from '@/ui/useAttempt';
import { Paywall } from '../paywall/Paywall';
import { ENTER_INVITE } from '../shell/navigationActions';

export function FirstOffer(): ReactNode {
  const { settings } = useApp();
  const { run } = useAttempt();
  const mode = useSetting('mode') ?? 'couple';
  const finish = () => run(() => settings.update({ offerPending: false }));
  return (
    <Paywall area={mode} onDismiss={finish} onUnlocked={finish}>
      {/* An invited partner who went through set-up has no need to pay. */}
      {mode === 'couple' && (
        <Button {...ENTER_INVITE} icon="ticket-outline" variant="quiet" compact />
      )}
    </Paywall>
  );
}
