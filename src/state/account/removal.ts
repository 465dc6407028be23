import type { CoupleJournal } from '@/domain/journals';
import { photoIdsOf, type RecordRef } from '@/domain/records/record';
import type { PullReply } from '@/domain/sync/protocol';
import { isGameRecord } from '@/domain/sync/secrecy';
import type { Core } from '../core';
import type { Stored } from '../stored';
import type { SavedAccount } from './saved';
import { countUnsynced } from './unsynced';

export function closeQuestionOn(saved: Stored<SavedAccount>, journalId: string): Promise<void> {
  return saved.update(({ question }) =>
    question?.journalId === journalId ? { question: null } : {},
  );
}

export async function removeFromDevice(
  { records, settings, visiting, photoLibrary }: Core,
  saved: Stored<SavedAccount>,
  journalId: string,
): Promise<void> {
  const all = await records.all(journalId);
  const remove = (going: RecordRef[]) => records.update(going, () => undefined);
  // Its names go last, so that a removal that was cut short can be seen and finished.
  await remove(all.filter(({ kind }) => kind !== 'couple'));
  await closeQuestionOn(saved, journalId);
  if (visiting.getState().journalId === journalId) visiting.setState({ journalId: null });
  await settings.update(({ journals }) => ({
    journals: journals.filter(({ id }) => id !== journalId),
  }));
  await remove(all);
  await photoLibrary.release(all.flatMap(photoIdsOf));
}

async function wasOnServer({ records }: Core, journal: CoupleJournal): Promise<boolean> {
  if (journal.linkState === 'linked' || journal.linkState === 'unlinked') return true;
  if (journal.closedAt) return false;
  // A restore marks every record as pending, except some game records.
  return (await records.all(journal.id)).some(
    (record) =>
      record.version !== null && !record.pending && !record.refusal && !isGameRecord(record),
  );
}

/**
 * A past journal that the account no longer holds was removed on another of the user's devices, and
 * goes here too. In any doubt it stays as this device's own past journal: if the server may have
 * lost it, if it was last seen open, or if it has anything that never left this device.
 */
export async function followRemovals(
  core: Core,
  saved: Stored<SavedAccount>,
  { couples, restarted, serverTime }: PullReply,
): Promise<void> {
  const mayBeLost = restarted || saved.getState().cursor === null;
  for (const journal of core.settings.getState().journals) {
    const { id, linkState, closedAt } = journal;
    if (couples.some((held) => held.id === id)) continue;
    // The owner pushes an open journal again after a restore.
    if (mayBeLost && linkState !== 'unlinked') continue;
    if (!(await wasOnServer(core, journal))) continue;
    const { edits, photos } = await countUnsynced(core, id);
    if (mayBeLost || !closedAt || edits + photos > 0) {
      const ownCopy = { linkState: 'none', closedAt: closedAt ?? serverTime } as const;
      await core.settings.update(({ journals }) => ({
        journals: journals.map((own) => (own.id === id ? { ...own, ...ownCopy } : own)),
      }));
    } else {
      await removeFromDevice(core, saved, id);
    }
  }
}
