import { lazy, useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { App } from '@/App';
import type { Seed } from '../sample/seed';
import './animationDriver';
import { controls } from './controls';
import { isolateFrameHistory } from './frameHistory';
import './inactiveScreens';
import { browserServices } from './services';

const Studio = lazy(() => import('../studio/Studio'));

// The API through which browser tests and benchmarks control the simulated phone.
Object.assign(window, { phone: { controls, services: browserServices, seedJournal } });

if (window.frameElement) isolateFrameHistory();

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

async function seedJournal(seed: Seed): Promise<void> {
  const { plant } = await import('../sample/seed');
  await plant(browserServices, seed);
}

async function replaceJournal(): Promise<void> {
  await seedJournal(controls.getState().seed ?? {});
  controls.setState({ seed: null });
}
