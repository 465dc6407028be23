import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/services/device/storage';

export type Watched<T> = Pick<StoreApi<T>, 'getState' | 'getInitialState' | 'subscribe'>;

/** A small store under one key. Its state changes only once the change is on disk. */
export interface Stored<T> extends Watched<T> {
  update(change: Partial<T> | ((current: T) => Partial<T>)): Promise<void>;
}

export async function openStored<T extends object>(
  storage: KeyValueStorage,
  key: string,
  defaults: T,
): Promise<Stored<T>> {
  const [saved] = await storage.read([key]);
  const store = createStore<T>(() => ({ ...defaults, ...JSON.parse(saved ?? '{}') }));
  const inTurn = pLimit(1);
  return {
    ...store,
    update: (change) =>
      inTurn(async () => {
        const current = store.getState();
        const next = { ...current, ...(typeof change === 'function' ? change(current) : change) };
        const text = JSON.stringify(next);
        if (text === JSON.stringify(current)) return;
        await storage.write(key, text);
        store.setState(next, true);
      }),
  };
}
