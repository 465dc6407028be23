// Drives the production entry, `index.tsx`, under React Native's test renderer.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
import { openCore } from '@/state/core';
import { plant } from '../../../dev/sample/seed';
import '../../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `fondays://${path}`,
  getLinkingURL: jest.fn(),
}));
// The sample pictures are painted on a browser canvas.
jest.mock('../../../dev/sample/pictures', () => ({
  paintPicture: () => Uint8Array.of(0xff, 0xd8, 0xff),
}));

configure({ asyncUtilTimeout: 20_000 });

const [[Root]] = registerRootComponent.mock.calls;
const { services } = Root().props;
const urlListeners = new Set();

Linking.addEventListener.mockImplementation((_type, listener) => {
  urlListeners.add(listener);
  return { remove: () => urlListeners.delete(listener) };
});

/** Stores the journal of `seed` and a lifetime purchase. Returns a function that restores them. */
export async function seedDevice(seed) {
  await plant(services, seed);
  const core = await openCore(services);
  await core.settings.update({
    entitlement: { active: true, product: 'lifetime', expiresAt: null },
  });
  core.close();
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return async function restoreDevice() {
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(entries);
  };
}

/** Launches the app from a link to `path`. */
export async function launchApp(path = '/') {
  getLinkingURL.mockReturnValue(`fondays://${path}`);
  Linking.getInitialURL.mockResolvedValue(`fondays://${path}`);
  render(<Root />);
  await screen.findAllByRole('button');
}

/** Delivers a link to `path` to the running app. */
export function openLink(path) {
  return act(async () =>
    urlListeners.forEach((listener) => listener({ url: `fondays://${path}` })),
  );
}

export async function pressControl(name, role = 'button') {
  const [control] = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Lists the strings rendered outside <Text>. The test renderer accepts them, and a phone doesn't. */
export function findBareStrings() {
  return screen.root
    .findAll(({ type }) => typeof type === 'string' && type !== 'Text')
    .flatMap(getHostStrings);
}

function getHostStrings({ children }) {
  return children.flatMap((child) => {
    if (typeof child === 'string') return [child];
    return typeof child.type === 'string' ? [] : getHostStrings(child);
  });
}

export const waitForText = (text) => screen.findAllByText(text);
export const waitForHeading = (name) => screen.findAllByRole('heading', { name });

// React Native reports invalid props, styles and unhandled navigation through console.error.
const consoleError = jest.spyOn(console, 'error');
afterEach(() => expect(consoleError).not.toHaveBeenCalled());
