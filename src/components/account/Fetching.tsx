import type { ReactNode } from 'react';
import { useApp, useSetting } from '@/state/hooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Spinner } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import { useAttempt } from '@/ui/useAttempt';
import { useAccount } from './useAccount';

/** Stands in for set-up while an account's journal arrives, which set-up would write over. */
export function Fetching(): ReactNode {
  const { account } = useApp();
  const { run, busy } = useAttempt();
  const problem = useAccount('problem');
  const hasBegun = useSetting('journals').length > 0;
  const footer = problem && !hasBegun && (
    <Button label="Sign out" variant="quiet" onPress={() => run(account.signOut)} />
  );
  return (
    <Screen onBack={false} gap="none" centered footer={footer}>
      <EmptyState
        icon="cloud-download-outline"
        tone="sky"
        title="Fetching your journal"
        message="The words come first, and the photos follow."
      />
      {problem && !busy ? (
        <Notice
          tone="cream"
          message={problem}
          action={{ label: 'Retry', onPress: () => run(account.syncNow) }}
        />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
