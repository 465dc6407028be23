// Mocks of the native modules that jest-expo doesn't cover. The file system, AsyncStorage and safe
// areas use their libraries' own mocks. Every permission is granted unless a test overrides it.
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
    AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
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

jest.mock('expo-calendar/legacy', () => ({
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDefaultCalendarAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
  getEventAsync: jest.fn(),
  getEventsAsync: jest.fn(async () => []),
  createEventAsync: jest.fn(),
  updateEventAsync: jest.fn(),
  deleteEventAsync: jest.fn(),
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
  const storedWidgets = new Map();
  return {
    storedWidgets,
    createWidget: jest.fn((name, layout) => ({
      updateTimeline: (timeline) => storedWidgets.set(name, { layout, timeline }),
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

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(2027, 1, 20, 10) });
});
