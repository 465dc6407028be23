import type { Core } from '../core';
import { removeExpired } from '../recentlyDeleted';
import { openStored, type Watched } from '../stored';
import { createConnection } from './connection';
import { keepReportingEntitlement } from './entitlementReport';
import { linkActions, type LinkActions } from './linking';
import { pastJournalActions, type PastJournalActions } from './pastJournals';
import { NO_ACCOUNT } from './saved';
import { signInActions, type SignInActions } from './signIn';
import type { AccountStatus } from './status';
import { unsyncedActions, type UnsyncedActions } from './unsynced';

// Background work reads every record, so it lets the first screen's reads go first.
const HEAD_START_MS = 400;

/**
 * The account, the partner link and sync. An action that fails rejects with a `Problem`, worded for
 * the user; one that came from the server is a `CloudProblem` with a `code`.
 */
export interface Account extends SignInActions, LinkActions, PastJournalActions, UnsyncedActions {
  status: Watched<AccountStatus>;
  /** Resolves once every record is sent and fetched; photos follow. Does nothing with sync off. */
  syncNow(): Promise<void>;
  start(): void;
}

export async function openAccount(core: Core): Promise<Account> {
  const saved = await openStored(core.services.storage, 'account', NO_ACCOUNT);
  const connection = createConnection(core, saved);

  /** With sync on, the engine tidies once it has caught up and knows the time. */
  async function syncOrTidy(): Promise<void> {
    if (connection.engine()) return;
    await removeExpired(core, core.edits.correctedNow());
    // After any sync, a photo here may belong to a replaced version that has yet to arrive.
    if (!saved.getState().user) await core.photoLibrary.sweep();
  }

  return {
    ...signInActions(core, connection),
    ...linkActions(core, connection),
    ...pastJournalActions(core, connection),
    ...unsyncedActions(core, connection),
    status: connection.status,
    syncNow: async () => connection.engine()?.syncNow(),
    start() {
      // What can't be tidied now is tidied the next time.
      const run = () => void syncOrTidy().catch(() => undefined);
      const timer = setTimeout(() => {
        run();
        keepReportingEntitlement(core, connection);
      }, HEAD_START_MS);
      core.onClose(() => clearTimeout(timer));
      core.onClose(core.clock.subscribe((now, before) => now.today !== before.today && run()));
    },
  };
}
