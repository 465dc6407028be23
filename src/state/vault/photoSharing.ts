import { nameAt, otherSeat, type CoupleJournal } from '@/domain/journals';
import { photoIdsOf } from '@/domain/records/record';
import type { Core } from '../core';

interface PhotoSharing {
  /** The linked partner who has the photo, and would lose it. */
  partnerName: string | undefined;
  /** The photo is in a journal that an unlink made read-only, on the server too. */
  isInUnlinkedJournal: boolean;
}

/** The name of the partner who sees changes to `journalId`, if it is linked. */
export async function findPartnerName(
  { settings, records }: Core,
  journalId: string,
): Promise<string | undefined> {
  const journal = settings.getState().journals.find(({ id }) => id === journalId);
  if (journal?.linkState !== 'linked') return undefined;
  const [couple] = await records.entries(journalId, 'couple');
  return couple && nameAt(couple.data.names, otherSeat(journal.seat));
}

/** Searches every journal, because records that were brought in share their originals' photos. */
export async function getPhotoSharing(core: Core, photoId: string): Promise<PhotoSharing> {
  const references = (await core.records.all()).filter((record) =>
    photoIdsOf(record).includes(photoId),
  );
  const usesPhoto = ({ id }: CoupleJournal) => references.some(({ journalId }) => journalId === id);
  const journals = core.settings.getState().journals.filter(usesPhoto);
  const linked = journals.find(({ linkState }) => linkState === 'linked');
  return {
    partnerName: linked && (await findPartnerName(core, linked.id)),
    isInUnlinkedJournal: journals.some(({ linkState }) => linkState === 'unlinked'),
  };
}
