import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { ownerCheck, screenGuard } from '@/platform/security';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const AUTHENTICATION_ERRORS = ['user_cancel', 'authentication_failed', 'lockout'];

beforeEach(() => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  authenticateAsync.mockResolvedValue({ success: true });
});

test.each([
  ['BIOMETRIC_WEAK', false],
  ['BIOMETRIC_STRONG', true],
])('hasBiometrics() at level %s is %s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  expect(await ownerCheck.hasBiometrics()).toBe(expected);
});

describe.each(['byBiometrics', 'byPhoneLock'])('%s()', (method) => {
  test('passes when authentication succeeds', async () => {
    expect(await ownerCheck[method]('Unlock')).toBe(true);
  });

  test.each(AUTHENTICATION_ERRORS)('fails on %s', async (error) => {
    authenticateAsync.mockResolvedValue({ success: false, error });
    expect(await ownerCheck[method]('Unlock')).toBe(false);
  });
});

test('byBiometrics() accepts neither the passcode nor weak biometrics', async () => {
  await ownerCheck.byBiometrics('Unlock');
  expect(authenticateAsync.mock.lastCall[0]).toMatchObject({
    disableDeviceFallback: true,
    biometricsSecurityLevel: 'strong',
  });
});

test('byPhoneLock() passes without a prompt on a phone that has no lock', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  expect(await ownerCheck.byPhoneLock('Reset')).toBe(true);
  expect(authenticateAsync).not.toHaveBeenCalled();
});

describe('screenGuard', () => {
  const [enableProtection, disableProtection] =
    Platform.OS === 'ios'
      ? [
          ScreenCapture.enableAppSwitcherProtectionAsync,
          ScreenCapture.disableAppSwitcherProtectionAsync,
        ]
      : [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync];

  test("setCovered(true) enables the platform's app switcher protection", async () => {
    await screenGuard.setCovered(true);
    expect(enableProtection).toHaveBeenCalledTimes(1);
  });

  test('setCovered(false) disables it', async () => {
    await screenGuard.setCovered(false);
    expect(disableProtection).toHaveBeenCalledTimes(1);
    expect(enableProtection).not.toHaveBeenCalled();
  });
});
