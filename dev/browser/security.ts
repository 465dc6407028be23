import type { OwnerCheck, ScreenGuard } from '@/services/device/security';
import { controls, PHONE_NAME, sharedState } from './controls';

export const ownerCheck: OwnerCheck = {
  hasBiometrics: async () => controls.getState().biometrics !== 'absent',
  byBiometrics: async () => controls.getState().biometrics === 'pass',
  byPhoneLock: async () => controls.getState().biometrics !== 'fail',
};

const switcher = sharedState(PHONE_NAME, 'switcher', { covered: false });

export const screenGuard: ScreenGuard = {
  setCovered: async (covered) => switcher.setState({ covered }),
};
