import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { BackHandler } from 'react-native';
import { useLockStatus } from '@/state/lock/hooks';
import { useIsVaultOpen } from '@/state/vault/hooks';
import { Illustration } from '@/ui/Illustration';
import { Column } from '@/ui/layout';
import { Overlays } from '@/ui/Overlays';
import { Text } from '@/ui/Text';
import { useHardwareBack } from '@/ui/useHardwareBack';
import { LOCK_ICON } from './icons';
import { LostPinScreen } from './LostPinScreen';
import { PinCheck } from './PinCheck';
import { ScreenCover } from './ScreenCover';

/** `children` stay mounted, so a link opened while locked is on screen after the PIN. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { enabled, locked, isAppActive, isPinLost } = useLockStatus();
  const isVaultOpen = useIsVaultOpen();

  function renderCover(): ReactNode {
    if (locked) return <LockScreen />;
    if (!isAppActive && (enabled || isVaultOpen)) return <AppSwitcherCover />;
    return isPinLost ? <LostPinScreen /> : null;
  }

  const cover = renderCover();
  return (
    <ScreenCover isCovered={cover !== null} cover={cover} keepsKeyboard={!locked && !isPinLost}>
      {children}
    </ScreenCover>
  );
}

function LockScreen(): ReactNode {
  useHardwareBack(() => {
    BackHandler.exitApp();
    return true;
  });

  return (
    <Overlays>
      {/* A photo viewer under the lock sets it to light. */}
      <StatusBar style="auto" />
      <PinCheck
        featureIcon={LOCK_ICON}
        message="Fondays is locked."
        biometricPrompt="Unlock Fondays"
        onBack={false}
      />
    </Overlays>
  );
}

function AppSwitcherCover(): ReactNode {
  return (
    <Column role="main" fill justify="center">
      <Illustration icon="heart-outline" tone="blush" />
      <Text role="heading" variant="title" centered>
        Fondays
      </Text>
    </Column>
  );
}
