// The owner's purchase covers the partner, who hears of it through the server.
import { dequal } from 'dequal/lite';
import type { Entitlement } from '@/domain/entitlement';
import { openJournalOf } from '@/domain/journals';
import { Loop, type Next } from '@/services/sync/loop';
import type { Core } from '../core';
import type { Settings } from '../settings';
import type { Stored } from '../stored';
import type { Connection } from './connection';
import type { SavedAccount } from './saved';
import type { AccountStatus } from './status';

/**
 * Only a fresh answer from the store counts. One that never knew of a purchase, as on a second
 * phone with another store, must not cancel what the first phone reported.
 */
export async function entitlementToReport(
  { services }: Core,
  saved: Stored<SavedAccount>,
): Promise<Entitlement | undefined> {
  const answer = await services.billing.getEntitlement().catch(() => undefined);
  if (answer?.product) await saved.update({ hasSeenPurchase: true });
  return saved.getState().hasSeenPurchase ? answer : undefined;
}

function sharedJournalId({ journals }: Settings): string | undefined {
  const open = openJournalOf(journals);
  return open?.seat === 'owner' && open.linkState !== 'none' ? open.id : undefined;
}

const isConnected = ({ phase }: AccountStatus) => phase === 'syncing' || phase === 'synced';

/** Reports at launch, at each change, and on coming back to the app or the network. */
export function keepReportingEntitlement(
  core: Core,
  { saved, status, call, engine }: Connection,
): void {
  const { settings, services, onClose } = core;

  const loop = new Loop(async (): Promise<Next> => {
    const id = sharedJournalId(settings.getState());
    if (!id || !isConnected(status.getState())) return 'idle';
    const entitlement = await entitlementToReport(core, saved);
    const reported = openJournalOf(settings.getState().journals)?.entitlement;
    if (entitlement && !dequal(entitlement, reported)) {
      await call((session) => session.reportEntitlement(id, entitlement));
      await engine()?.fetchNow();
    }
    return 'idle';
  });

  settings.subscribe((now, before) => {
    const isNews =
      !dequal(now.entitlement, before.entitlement) ||
      sharedJournalId(now) !== sharedJournalId(before);
    if (isNews) loop.hurry();
  });
  status.subscribe((now, before) => isConnected(now) && !isConnected(before) && loop.hurry());
  onClose(services.system.presence.subscribe((presence) => presence === 'active' && loop.hurry()));
  onClose(() => loop.stop());
  loop.wake();
}
