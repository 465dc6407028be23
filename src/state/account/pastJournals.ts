import { openJournalOf } from '@/domain/journals';
import { Problem } from '@/domain/problem';
import { photoIdsOf } from '@/domain/records/record';
import { failedWith } from '@/services/backend/backend';
import { bringIn } from '../bringIn';
import type { Core } from '../core';
import type { Connection } from './connection';
import { closeQuestionOn, removeFromDevice } from './removal';
import { photosOnServer } from './unsynced';

/** Past journals are those of `settings.journals` with a `closedAt`. */
export interface PastJournalActions {
  /**
   * Copies a past journal's records into the open one, as added by this user, and gives how many
   * were new. Ask first: a partner will see them. Works offline, and answers `status.question`.
   */
  bringInJournal(journalId: string): Promise<number>;
  /** The other answer to `status.question`. */
  keepAsPastJournal(): Promise<void>;
  /** Removes this user's copy from this device and, if it is there, from the account. */
  removePastJournal(journalId: string): Promise<void>;
}

/** Whether records that were brought in still depend on this journal for a photo. */
async function isLendingPhotos(core: Core, journalId: string): Promise<boolean> {
  const open = openJournalOf(core.settings.getState().journals);
  if (!open) return false;
  const wanted = new Set((await core.records.all(open.id)).flatMap(photoIdsOf));
  for (const id of await photosOnServer(core, open.id)) wanted.delete(id);
  const { full: here } = await core.photos.list();
  return (await photosOnServer(core, journalId)).some((id) => wanted.has(id) && !here.has(id));
}

export function pastJournalActions(core: Core, connection: Connection): PastJournalActions {
  const { settings, records } = core;
  const { saved, call, whileStopped } = connection;

  return {
    async bringInJournal(journalId) {
      const open = openJournalOf(settings.getState().journals);
      if (!open) throw new Problem('Start a couple journal first.');
      // Keeping the other seat would put a new partner's name on what an earlier one wrote.
      const seats = { owner: open.seat, partner: open.seat };
      const added = await bringIn(core, await records.all(journalId), {
        journalId: open.id,
        seats,
      });
      await closeQuestionOn(saved, journalId);
      return added;
    },
    keepAsPastJournal: () => saved.update({ question: null }),
    async removePastJournal(journalId) {
      const journal = settings.getState().journals.find(({ id }) => id === journalId);
      if (!journal?.closedAt) throw new Problem('Only a past journal can be removed.');
      if (await isLendingPhotos(core, journalId)) {
        throw new Problem(
          'Photos you brought in are still downloading. Try again once they are here.',
        );
      }
      await whileStopped(async () => {
        if (journal.linkState === 'unlinked' && saved.getState().user) {
          await call((session) => session.leave(journalId)).catch((error: unknown) => {
            if (!failedWith(error, 'not_found', 'account_deleted')) throw error;
          });
        }
        await removeFromDevice(core, saved, journalId);
      });
    },
  };
}
