import type { Core } from '../core';
import { openStored, type Stored } from '../stored';

/** What the next launch has to know. None of it is secret, so it travels in a phone's backup. */
interface Noted {
  lockWasOn: boolean;
  /** The system's picker was opened from the vault, and has not answered. */
  pickingForVault: boolean;
  /** Photos whose files may have no record, if the app was ended halfway through a change. */
  looseFiles: string[];
}

export interface Notes extends Pick<Stored<Noted>, 'update'> {
  read(): Promise<Noted>;
}

const NOTHING_NOTED: Noted = { lockWasOn: false, pickingForVault: false, looseFiles: [] };

/** They are read when first needed, which keeps them off the launch path. */
export function createNotes({ services }: Core): Notes {
  let opening: Promise<Stored<Noted>> | undefined;
  const open = () =>
    (opening ??= openStored(services.storage, 'privacy', NOTHING_NOTED).catch((error: unknown) => {
      opening = undefined;
      throw error;
    }));
  return {
    read: async () => (await open()).getState(),
    update: async (change) => (await open()).update(change),
  };
}
