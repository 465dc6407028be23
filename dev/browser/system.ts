import { createStore } from 'zustand/vanilla';
import { deviceRegion } from '@/platform/region';
import type { Presence, System } from '@/services/device/system';
import { logActivity } from './activity';
import { controls, PHONE_NAME } from './controls';

const isOnline = () => navigator.onLine && !controls.getState().offline;
const currentPresence = (): Presence => controls.getState().presence;

const online = createStore(isOnline);
const presence = createStore(currentPresence);

function refresh(): void {
  online.setState(isOnline());
  presence.setState(currentPresence());
}
controls.subscribe(refresh);
window.addEventListener('online', refresh);
window.addEventListener('offline', refresh);

export const system: System = {
  now: () => Date.now(),
  region: deviceRegion(),
  deviceName: `Browser ${PHONE_NAME}`,
  online,
  presence,
  haptic: () => undefined,
  openSettings: async () => logActivity('Opened the system settings'),
  openUrl: async (url) => logActivity(`Opened ${url}`),
};
