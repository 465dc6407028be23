import { lazy, useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { App } from '@/App';
import { controls } from './controls';
import { browserServices } from './services';

const Studio = lazy(() => import('../studio/Studio'));

// Browser tests work the pretend phone through these.
Object.assign(window, { phone: { controls, services: browserServices } });

export function BrowserRoot(): ReactNode {
  return window.location.pathname === '/studio' ? <Studio /> : <Phone />;
}

function Phone(): ReactNode {
  const seed = useStore(controls, (state) => state.seed !== null);
  useEffect(() => {
    if (seed) void replaceJournal();
  }, [seed]);
  return !seed && <App services={browserServices} />;
}

async function replaceJournal(): Promise<void> {
  const { plant } = await import('../sample/seed');
  await plant(browserServices, controls.getState().seed ?? {});
  controls.setState({ seed: null });
}
