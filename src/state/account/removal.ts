import { photoIdsOf, type RecordRef } from '@/domain/records/record';
import type { PullReply } from '@/domain/sync/protocol';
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
  for (const { id, linkState, closedAt } of core.settings.getState().journals) {
    const wasHeld = linkState === 'unlinked' || (linkState === 'linked' && !mayBeLost);
    if (!wasHeld || couples.some((held) => held.id === id)) continue;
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
