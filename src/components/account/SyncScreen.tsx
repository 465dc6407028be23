import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApp } from '@/state/hooks';
import { Button } from '@/ui/Button';
import { ListGroup, ListRow, ToggleRow } from '@/ui/ListRow';
import { useOverlays } from '@/ui/Overlays';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { useAttempt } from '@/ui/useAttempt';
import { openSignIn } from '../shell/navigationActions';
import { UnsyncedVaultNotice } from '../vault/VaultNotice';
import { Refusals } from './Refusals';
import { SyncBenefits } from './SyncBenefits';
import { SyncSummary } from './SyncSummary';
import { useAccount, useSetSync } from './useAccount';
import { SIGN_IN_MESSAGE, unsyncedInWords } from './words';

export function SyncScreen(): ReactNode {
  const isSignedIn = useAccount('isSignedIn');
  const phase = useAccount('phase');
  const footer = !isSignedIn && <Button label="Sign in" onPress={openSignIn} />;
  return (
    <Screen title="Cloud sync" footer={footer}>
      <SyncSummary />
      <UnsyncedVaultNotice />
      <ListGroup>
        <ToggleRow
          title="Sync this phone"
          detail={
            !isSignedIn && phase === 'off' ? SIGN_IN_MESSAGE : 'Both modes, with their photos'
          }
          value={phase !== 'off' && phase !== 'accountDeleted'}
          onChange={useSetSync()}
        />
      </ListGroup>
      <Refusals />
      {isSignedIn ? <AccountRows /> : <SyncBenefits />}
    </Screen>
  );
}

function AccountRows(): ReactNode {
  const { account } = useApp();
  const { ask } = useOverlays();
  const { run } = useAttempt();
  const signOut = () =>
    run(async () => {
      const unsynced = unsyncedInWords(await account.countUnsynced());
      const isSure = await ask({
        title: 'Sign out on this phone?',
        message: `Your journal stays here, and stops syncing.${unsynced && ` ${unsynced} will wait until you sign in again.`}`,
        answers: [{ value: true, label: 'Sign out', variant: 'danger' }],
      });
      if (isSure) await account.signOut();
    });
  return (
    <Section title="Account">
      <ListGroup>
        <ListRow
          title="Signed in"
          detail={useAccount('email') ?? undefined}
          icon="person-outline"
          tone="lilac"
        />
        <ListRow
          title="Devices"
          detail="Where you're signed in"
          icon="phone-portrait-outline"
          tone="sky"
          onPress={() => router.navigate('/settings/devices')}
        />
        <ListRow title="Sign out" icon="log-out-outline" tone="danger" onPress={signOut} />
      </ListGroup>
    </Section>
  );
}
