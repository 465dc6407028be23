import { useNavigation } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import type { OtherAccount } from '@/state/account/signIn';
import { useApp } from '@/state/hooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useGoHome } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { useOverlays } from '@/ui/Overlays';
import { Screen } from '@/ui/Screen';
import { useAttempt } from '@/ui/useAttempt';
import { openExport } from '../shell/navigationActions';
import { useAppSection } from '../shell/useAppSection';
import { unsyncedInWords } from './words';

/** Gives a function that erases this device for another account, whose app opens at its start. */
export function useSwitchAccount(): (other: OtherAccount) => Promise<void> {
  const { eraseDevice } = useApp();
  const goHome = useGoHome();
  return (other) => {
    goHome();
    return other.eraseAndContinue(eraseDevice);
  };
}

export function SwitchAccount({ email, other }: { email: string; other: OtherAccount }): ReactNode {
  const { ask } = useOverlays();
  const { run } = useAttempt();
  const navigation = useNavigation();
  const switchAccount = useSwitchAccount();
  const canExport = useAppSection() !== 'welcome';
  const isConfirmed = useRef(false);
  const unsynced = unsyncedInWords(other.unsynced);

  useEffect(
    () => navigation.addListener('beforeRemove', () => isConfirmed.current || other.cancel()),
    [navigation, other],
  );

  async function erase(): Promise<void> {
    isConfirmed.current = !!(await ask({
      title: 'Erase this phone?',
      message: `Its journals, vault and app lock will go.${unsynced && ` You will lose ${unsynced} for good.`}`,
      answers: [{ value: true, label: 'Erase and sign in', variant: 'danger' }],
    }));
    if (isConfirmed.current) await run(() => switchAccount(other));
  }

  const footer = (
    <>
      {unsynced ? (
        <Notice tone="danger" message={`Erasing would lose ${unsynced} that never synced.`} />
      ) : (
        <Notice tone="sage" message="Everything has synced, and stays in that account." />
      )}
      {canExport && <Button label="Export first" icon="download-outline" onPress={openExport} />}
      <Button label="Erase this phone" variant="danger" onPress={erase} />
    </>
  );
  return (
    <Screen title="Switch account" centered footer={footer}>
      <EmptyState
        icon="swap-horizontal-outline"
        tone="cream"
        title="Another account is here"
        message={`The records on this phone belong to ${other.earlierEmail}. They have to be erased before ${email} can sign in.`}
      />
    </Screen>
  );
}
