// What this device does on hearing of the account's couple journals.
import { toInstant } from '@/domain/days';
import { openJournalOf, PERSONAL, type CoupleJournal, type Mode } from '@/domain/journals';
import { PROFILE_ID } from '@/domain/records/kinds';
import { refused } from '@/domain/sync/checkChange';
import { API_ERRORS } from '@/domain/sync/errors';
import { afterPush } from '@/domain/sync/local';
import type { Couple, PullReply } from '@/domain/sync/protocol';
import { JOURNAL_NOT_HELD, withCouples, withEveryCouple } from '@/domain/sync/standing';
import type { BackendSession } from '@/services/backend/backend';
import { canBeBroughtIn } from '../bringIn';
import type { Core } from '../core';
import type { Stored } from '../stored';
import { followRemovals } from './removal';
import type { SavedAccount } from './saved';

/** They stay on this phone, and the user is told that the partner never got them. */
async function refuseQueuedEdits({ records }: Core, journalId: string): Promise<void> {
  const queued = (await records.all(journalId)).filter(({ pending }) => pending);
  const [, reason] = API_ERRORS.journal_closed;
  await records.update(
    queued,
    (local) => local && afterPush(local, refused(local.changeId, reason)),
  );
}

async function follow(
  core: Core,
  saved: Stored<SavedAccount>,
  couples: Couple[],
  merge: typeof withCouples,
): Promise<void> {
  const { settings, records, edits } = core;
  const now = toInstant(edits.correctedNow());
  const { journals } = settings.getState();
  const [before, after] = [journals, merge(journals, couples, now)].map(openJournalOf);
  const closing = before?.id === after?.id ? undefined : before;
  if (closing) await saved.update({ sentInvite: null });

  // The question is saved first, so that no kill leaves the journal set aside without it.
  if (closing && after && closing.linkState !== 'linked') {
    const own = await records.all(closing.id);
    const count = own.filter((record) => canBeBroughtIn(record, after.id)).length;
    if (count > 0) await saved.update({ question: { journalId: closing.id, records: count } });
  }
  await settings.update((current) => ({ journals: merge(current.journals, couples, now) }));
  if (closing?.linkState === 'linked' && couples.some(({ id }) => id === closing.id)) {
    await refuseQueuedEdits(core, closing.id);
  }
}

export function followCouple(
  core: Core,
  saved: Stored<SavedAccount>,
  couple: Couple,
): Promise<void> {
  return follow(core, saved, [couple], withCouples);
}

/** A journal from a backup may now be an ex-partner's alone, and can then only be a past one. */
async function setAsideIfNotHeld({ settings, records }: Core, page: PullReply): Promise<void> {
  const id = openJournalOf(settings.getState().journals)?.id;
  if (!id || page.couples.some((held) => held.id === id)) return;
  const header = await records.get({ journalId: id, kind: 'couple', id });
  if (header?.refusal?.reason !== JOURNAL_NOT_HELD) return;
  await settings.update(({ journals }) => ({
    journals: journals.map((own) => (own.id === id ? { ...own, closedAt: page.serverTime } : own)),
  }));
}

export async function followEveryCouple(
  core: Core,
  saved: Stored<SavedAccount>,
  page: PullReply,
  session: BackendSession,
): Promise<void> {
  const { couples } = page;
  await followRemovals(core, saved, page);
  await follow(core, saved, couples, withEveryCouple);
  await setAsideIfNotHeld(core, page);
  // A restored server may have forgotten an unlink.
  for (const { id, linkState } of core.settings.getState().journals) {
    const isOpenThere = couples.some((held) => held.id === id && held.linkState !== 'unlinked');
    if (linkState === 'unlinked' && isOpenThere) await session.unlink(id);
  }
}

async function heldMode({ records, settings }: Core, hasMore: boolean): Promise<Mode | null> {
  const { journals } = settings.getState();
  const hasArrived = async (journalId: string, kind: string, id: string) =>
    !!(await records.get({ journalId, kind, id }))?.version;
  const canShow = (journal: CoupleJournal | undefined) =>
    journal && hasArrived(journal.id, 'couple', journal.id);

  if (await canShow(openJournalOf(journals))) return 'couple';
  if (hasMore) return null;
  if (await hasArrived(PERSONAL, 'profile', PROFILE_ID)) return 'single';
  return (await canShow(journals.at(-1))) ? 'couple' : null;
}

/** Ends onboarding, without its paywall, as soon as the account has something to show. */
export async function enterHeldMode(core: Core, hasMore: boolean): Promise<void> {
  if (core.settings.getState().mode !== null) return;
  const held = await heldMode(core, hasMore);
  await core.settings.update(({ mode }) => ({ mode: mode ?? held }));
}
