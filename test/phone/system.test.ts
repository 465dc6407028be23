import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState, DeviceEventEmitter } from 'react-native';
import { createSystem } from '@/platform/system';
import { reloadOnTimeZoneChange } from '@/platform/timeZone';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

const setTimeZone = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);

function emitAppState(status) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(status);
}

beforeEach(() => void setTimeZone('Europe/Berlin'));

test('online follows the network state', async () => {
  const { online } = createSystem();
  await jest.advanceTimersByTimeAsync(0);
  expect(online.getState()).toBe(true);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });
  expect(online.getState()).toBe(false);
});

test('NetInfo sends no reachability probe', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  createSystem();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(fetchSpy).not.toHaveBeenCalled();
});

test.each(['inactive', 'background'])('presence follows AppState to %s', (status) => {
  const { presence } = createSystem();
  emitAppState(status);
  expect(presence.getState()).toBe(status);
});

describe('reloadOnTimeZoneChange()', () => {
  beforeEach(reloadOnTimeZoneChange);

  test('reloads on returning to the foreground in another time zone', () => {
    setTimeZone('Asia/Tokyo');
    emitAppState('active');
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test("doesn't reload in the same time zone", () => {
    emitAppState('active');
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });

  test("doesn't reload in the background", () => {
    setTimeZone('Asia/Tokyo');
    emitAppState('background');
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });
});
