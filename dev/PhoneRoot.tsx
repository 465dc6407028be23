import { File, Paths } from 'expo-file-system';
import type { ReactNode } from 'react';
import { DevSettings } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { App } from '@/App';
import { startPhone } from '@/platform/phone';
import {
  createSandboxStore,
  expired,
  NEW_SANDBOX,
  STORE_BEHAVIOURS,
  type SandboxState,
} from './sandboxStore';

// Apart from the journal, so that a purchase outlives "Delete all data", as a real one would.
const file = new File(Paths.document, 'sandbox-store.json');
const sandbox = createStore<SandboxState>(() =>
  file.exists ? JSON.parse(file.textSync()) : NEW_SANDBOX,
);
sandbox.subscribe((state) => file.write(JSON.stringify(state)));

for (const store of STORE_BEHAVIOURS) {
  DevSettings.addMenuItem(`Sandbox store: ${store}`, () => sandbox.setState({ store }));
}
DevSettings.addMenuItem('Sandbox store: expire the purchase', () => {
  sandbox.setState(({ purchase }) => ({ purchase: expired(purchase) }));
  DevSettings.reload();
});

const services = startPhone(createSandboxStore(sandbox));

export function PhoneRoot(): ReactNode {
  return <App services={services} />;
}
