import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Handles Android's back button while the caller is mounted. `onBackPress` returns true to consume
 * the press. Callers run in reverse mount order, and a re-render doesn't change that order.
 */
export function useHardwareBack(onBackPress: () => boolean): void {
  const handleBackPress = useEffectEvent(onBackPress);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
