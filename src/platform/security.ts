import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { OwnerCheck, ScreenGuard } from '@/services/device/security';

const FULL_BLUR = 1;

export const ownerCheck: OwnerCheck = {
  // Android's weak kind, a face seen by a plain camera, can be passed with a partner's photo.
  hasBiometrics: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,
  async byBiometrics(promptMessage) {
    const { success } = await authenticateAsync({
      promptMessage,
      biometricsSecurityLevel: 'strong',
      disableDeviceFallback: true,
      cancelLabel: 'Cancel',
      fallbackLabel: '',
    });
    return success;
  },
  async byPhoneLock(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
    return (await authenticateAsync({ promptMessage })).success;
  },
};

export const screenGuard: ScreenGuard = {
  async setCovered(covered) {
    if (Platform.OS === 'ios') {
      return covered
        ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // Android has one flag for the app switcher and screenshots. A new window, as after Back, starts
    // without it while the library still counts it as set, so it is always cleared first.
    await ScreenCapture.allowScreenCaptureAsync();
    if (covered) await ScreenCapture.preventScreenCaptureAsync();
  },
};
