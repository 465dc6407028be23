import type { Core } from '../core';
import { openStored, type Stored } from '../stored';

/** What the next launch needs to know. None of it is secret, so it is in the phone's own backup. */
interface LaunchValues {
  lockWasOn: boolean;
  /** The system's picker was opened from the vault, and has not returned. */
  pickingForVault: boolean;
  /** Ids of photos whose files may be orphaned, if the app was killed during a change. */
  looseFiles: string[];
}

export interface LaunchState extends Pick<Stored<LaunchValues>, 'update'> {
  read(): Promise<LaunchValues>;
}

const DEFAULTS: LaunchValues = { lockWasOn: false, pickingForVault: false, looseFiles: [] };

/** Loads on first use, so that the first screen doesn't wait for it. */
export function createLaunchState({ services }: Core): LaunchState {
  let loading: Promise<Stored<LaunchValues>> | undefined;
  function loadStore(): Promise<Stored<LaunchValues>> {
    loading ??= openStored(services.storage, 'privacy', DEFAULTS).catch((error: unknown) => {
      loading = undefined;
      throw error;
    });
    return loading;
  }
  return {
    read: async () => (await loadStore()).getState(),
    update: async (change) => (await loadStore()).update(change),
  };
}
