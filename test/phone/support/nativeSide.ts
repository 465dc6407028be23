// The native side of a phone, where jest-expo has none. Files and AsyncStorage use their libraries'
// own stand-ins; the rest answers as a phone that allows everything, until a test says otherwise.
/* eslint-disable @typescript-eslint/no-require-imports -- A mock's factory can't import. */

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-file-system/legacy', () => ({
  readDirectoryAsync: async (uri) =>
    new (require('expo-file-system').Directory)(uri).list().map(({ name }) => name),
}));

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK: 'movable',
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
    getItemAsync: jest.fn(async (name) => keychain.get(name) ?? null),
    setItemAsync: jest.fn(async (name, value) => void keychain.set(name, value)),
    deleteItemAsync: async (name) => void keychain.delete(name),
  };
});

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

jest.mock('expo-calendar', () => ({
  requestCalendarPermissions: jest.fn(async () => ({ granted: true })),
  getDefaultCalendarSync: jest.fn(),
  getCalendars: jest.fn(),
  ExpoCalendarEvent: { get: jest.fn() },
}));

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

jest.mock('expo-notifications', () => {
  const pending = new Map();
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily' },
    getPermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    setNotificationChannelAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(
      async (request) => void pending.set(request.identifier, request),
    ),
    getAllScheduledNotificationsAsync: async () => Array.from(pending.values()),
    cancelScheduledNotificationAsync: async (identifier) => void pending.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => pending.clear(),
    dismissAllNotificationsAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
  };
});

jest.mock('expo-widgets', () => {
  const stored = new Map();
  return {
    stored,
    createWidget: jest.fn((name, layout) => ({
      updateTimeline: (timeline) => stored.set(name, { layout, timeline }),
    })),
  };
});

const nativeModules = {
  AndroidWidget: { getWidgetInfo: jest.fn(async () => []), drawWidgetById: jest.fn() },
  RNCNetInfo: {
    configure: jest.fn(),
    getCurrentState: jest.fn(async () => ({ type: 'wifi', isConnected: true })),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
};
Object.defineProperties(
  require('react-native').NativeModules,
  Object.getOwnPropertyDescriptors(nativeModules),
);
require('react-native').AppState.currentState = 'active';

beforeEach(() => void jest.useFakeTimers({ now: new Date(2027, 1, 20, 10) }));
