// The state of the pretend phone around the app. It lives in localStorage, so the studio can change
// it from outside the phone's frame.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Permission } from '@/services/device/permissions';
import type { Presence } from '@/services/device/system';
import type { Seed } from '../sample/seed';
import { NEW_SANDBOX, type SandboxState } from '../sandboxStore';

export interface Controls extends SandboxState {
  offline: boolean;
  presence: Presence;
  denied: Permission[];
  biometrics: 'pass' | 'fail' | 'absent';
  diskFull: boolean;
  /** In place of the address that the build was given. */
  apiUrl: string | null;
  /** Set it to replace the phone's journal. */
  seed: Seed | null;
}

const DEFAULTS: Controls = {
  ...NEW_SANDBOX,
  offline: false,
  presence: 'active',
  denied: [],
  biometrics: 'pass',
  diskFull: false,
  apiUrl: null,
  seed: null,
};

/** Each frame of the studio is a phone of its own. A plain tab is the first of them. */
export const PHONE_NAME = window.name || 'A';

/** A store that every frame and tab of this origin sees alike. */
export function sharedState<State extends object>(
  phone: string,
  topic: string,
  defaults: State,
): StoreApi<State> {
  const key = `fondays/${phone}/${topic}`;
  const read = (): State => ({ ...defaults, ...JSON.parse(localStorage.getItem(key) ?? '{}') });
  const store = createStore(read);
  store.subscribe((state) => localStorage.setItem(key, JSON.stringify(state)));
  window.addEventListener('storage', (event) => event.key === key && store.setState(read()));
  return store;
}

export function controlsOf(phone: string): StoreApi<Controls> {
  return sharedState(phone, 'controls', DEFAULTS);
}

export const controls = controlsOf(PHONE_NAME);
