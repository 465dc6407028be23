import NetInfo from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import { AppState, Linking, Platform, type AppStateStatus } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Haptic, Presence, Signal, System } from '@/services/device/system';
import { deviceRegion } from './region';

const HAPTICS: Record<Haptic, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

function watchConnection(): Signal<boolean> {
  const online = createStore<boolean>(() => true);
  // By default it would probe a Google address. Only our own server's answers count.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => online.setState(isConnected !== false));
  return online;
}

function watchPresence(): Signal<Presence> {
  const presenceOf = (status: AppStateStatus): Presence =>
    status === 'active' || status === 'background' ? status : 'inactive';
  const presence = createStore(() => presenceOf(AppState.currentState));
  AppState.addEventListener('change', (status) => {
    presence.setState(presenceOf(status));
    // iOS tells an app nothing of changes to the network while it is in the background.
    if (status === 'active') NetInfo.refresh().catch(() => undefined);
  });
  return presence;
}

export function createSystem(): System {
  return {
    now: () => Date.now(),
    region: deviceRegion(),
    deviceName: Platform.OS === 'android' ? Platform.constants.Model : 'iPhone',
    online: watchConnection(),
    presence: watchPresence(),
    haptic: (kind) => void HAPTICS[kind]().catch(() => undefined),
    openSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
  };
}
