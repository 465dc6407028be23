import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as capture from 'expo-screen-capture';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { noStore } from '@/platform/billing';
import { ownerCheck, screenGuard } from '@/platform/security';
import { createSystem } from '@/platform/system';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test('the connection is followed without probing any host', async () => {
  const requests = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  const { online } = createSystem();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(online.getState()).toBe(true);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });
  expect(online.getState()).toBe(false);
  expect(requests).not.toHaveBeenCalled();
});

test('leaving the screen is heard at once', () => {
  const heard = [];
  createSystem().presence.subscribe((presence) => heard.push(presence));
  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);
  expect(heard).toEqual(['inactive', 'background', 'active']);
});

test.each(Object.keys(noStore))('without a store, %s grants nothing', async (call) => {
  await expect(noStore[call]('lifetime')).rejects.toThrow("Can't reach the store");
});

test("biometrics never fall back to the phone's passcode or to a weak face match", async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_WEAK);
  expect(await ownerCheck.hasBiometrics()).toBe(false);
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  authenticateAsync.mockResolvedValue({ success: true });
  expect([await ownerCheck.hasBiometrics(), await ownerCheck.byBiometrics('Unlock')]).toEqual([
    true,
    true,
  ]);
  expect(authenticateAsync.mock.lastCall[0]).toMatchObject({
    disableDeviceFallback: true,
    biometricsSecurityLevel: 'strong',
  });
});

test.each(['user_cancel', 'authentication_failed', 'lockout'])(
  '%s does not pass',
  async (error) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
    authenticateAsync.mockResolvedValue({ success: false, error });
    expect([
      await ownerCheck.byBiometrics('Unlock'),
      await ownerCheck.byPhoneLock('Reset'),
    ]).toEqual([false, false]);
  },
);

test('a phone without a lock has nothing to ask', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  expect(await ownerCheck.byPhoneLock('Reset')).toBe(true);
});

test("the app switcher is covered in each phone's own way", async () => {
  const ways = [capture.enableAppSwitcherProtectionAsync, capture.preventScreenCaptureAsync];
  await screenGuard.setCovered(true);
  await screenGuard.setCovered(false);
  expect(ways.map(({ mock }) => mock.calls.length)).toEqual(
    Platform.OS === 'ios' ? [1, 0] : [0, 1],
  );
});
