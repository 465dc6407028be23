import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useApp } from '@/state/hooks';
import { useLockStatus } from '@/state/lock/hooks';
import { useIsVaultOpen } from '@/state/vault/hooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Illustration } from '@/ui/Illustration';
import { Column } from '@/ui/layout';
import { Overlays } from '@/ui/Overlays';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Curtain } from './Curtain';
import { LOCK_LOOK } from './Emblem';
import { PinCheck } from './PinCheck';
import { PinSetup } from './PinSetup';

/** The screens beneath stay mounted, so a link opened while locked is there after the PIN. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { enabled, locked, isAway, wasLost } = useLockStatus();
  const isCovered = (useIsVaultOpen() || enabled) && isAway;
  const front =
    (locked && <LockScreen />) || (isCovered && <AwayCover />) || (wasLost && <LostPin />);
  return (
    <Curtain front={front} keepsKeyboard={!locked}>
      {children}
    </Curtain>
  );
}

function LockScreen(): ReactNode {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <Overlays>
      {/* A photo viewer beneath has turned it white. */}
      <StatusBar style="auto" />
      <PinCheck
        look={LOCK_LOOK}
        message="Fondays is locked."
        biometricPrompt="Unlock Fondays"
        onBack={false}
      />
    </Overlays>
  );
}

function AwayCover(): ReactNode {
  return (
    <Column role="main" fill justify="center">
      <Illustration icon="heart-outline" tone="blush" />
      <Text role="heading" variant="title" centered>
        Fondays
      </Text>
    </Column>
  );
}

function LostPin(): ReactNode {
  const { lock } = useApp().privacy;
  const [isChoosing, setIsChoosing] = useState(false);
  // If this can't be stored, the next launch says it again.
  const accept = () => lock.acceptLostPin().catch(() => undefined);

  if (isChoosing) {
    return (
      <PinSetup
        look={LOCK_LOOK}
        title="Choose a new PIN"
        options={{ enabled: true }}
        onDone={accept}
        onBack={() => setIsChoosing(false)}
      />
    );
  }
  return (
    <Screen
      onBack={false}
      centered
      footer={<Button label="Not now" variant="quiet" onPress={accept} />}
    >
      <EmptyState
        {...LOCK_LOOK}
        title="Your app lock is off"
        message="Your PIN didn't come along when this phone was restored or set up. Your journal is all here."
        action={{ label: 'Choose a new PIN', onPress: () => setIsChoosing(true) }}
      />
    </Screen>
  );
}
