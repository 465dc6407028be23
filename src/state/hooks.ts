import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Day, Instant } from '@/domain/days';
import { entitlementIn, type Area, type Entitlement } from '@/domain/entitlement';
import { openJournalOf } from '@/domain/journals';
import type { Fondays } from './fondays';
import type { Settings } from './settings';

export const FondaysContext = createContext<Fondays | null>(null);

export function useApp(): Fondays {
  const app = useContext(FondaysContext);
  if (!app) throw new Error('useApp was called outside <App>.');
  return app;
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useApp().settings, (settings) => settings[key]);
}

export function useToday(): Day {
  return useStore(useApp().clock, ({ today }) => today);
}

/** Moves on once a minute. */
export function useNow(): Instant {
  return useStore(useApp().clock, ({ now }) => now);
}

export function useEntitlement(area: Area): Entitlement {
  const own = useSetting('entitlement');
  const journal = openJournalOf(useSetting('journals'));
  return useStore(
    useApp().clock,
    useShallow(({ now }) => entitlementIn(area, own, journal, now)),
  );
}
