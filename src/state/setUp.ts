import { NO_ENTITLEMENT } from '@/domain/entitlement';
import { openJournalOf, PERSONAL, type Mode } from '@/domain/journals';
import { Problem } from '@/domain/problem';
import { PROFILE_ID, type DataOf } from '@/domain/records/kinds';
import type { Core } from './core';

/** The first set-up on a device leads to the paywall, unless the store knows of a purchase. */
export function enterMode({ settings, visiting }: Core, mode: Mode): Promise<void> {
  visiting.setState({ journalId: null });
  return settings.update((current) => ({
    mode,
    offerPending: current.mode === null && !current.entitlement.active,
  }));
}

/** Opens a couple journal with this user as its owner, and gives its id. */
export async function startCoupleJournal(
  core: Core,
  couple: Pick<DataOf<'couple'>, 'startDate' | 'names'>,
): Promise<string> {
  const { services, settings, edits } = core;
  // One that is open already is either a set-up that was cut short, or on its way from the server.
  const open = openJournalOf(settings.getState().journals);
  if (open && open.linkState !== 'none') {
    throw new Problem('Your shared journal is still on its way to this phone.');
  }
  const id = open?.id ?? services.crypto.uuid();
  const journal = { id, seat: 'owner', linkState: 'none', closedAt: null } as const;
  await settings.update(({ journals }) => ({
    journals: openJournalOf(journals)
      ? journals
      : [...journals, { ...journal, entitlement: NO_ENTITLEMENT }],
  }));
  await edits.save({ journalId: id, kind: 'couple', id }, couple);
  await enterMode(core, 'couple');
  return id;
}

export async function startSingleJournal(core: Core, profile: DataOf<'profile'>): Promise<void> {
  await core.edits.save({ journalId: PERSONAL, kind: 'profile', id: PROFILE_ID }, profile);
  await enterMode(core, 'single');
}
