// What restoring a backup would do to this phone. Working it out writes nothing.
import { dequal } from 'dequal/lite';
import { pathOf, type Contents } from '@/domain/backup/format';
import { changesRecord, withRestoredJournals } from '@/domain/backup/merge';
import { belongsInBackup, coupleOf, isCounted, photosUsedBy } from '@/domain/backup/selection';
import { openJournalOf, PERSONAL, type CoupleJournal, type Mode } from '@/domain/journals';
import { PHOTO_SIZES } from '@/domain/photos';
import type { DataOf } from '@/domain/records/kinds';
import type { Revision } from '@/domain/records/record';
import type { MediaRef } from '@/domain/sync/protocol';
import { fold } from '@/domain/text';
import type { Fondays } from '../fondays';
import { cleared, hiddenIds } from '../vault/hiding';

/** Where one of the backup's journals goes. */
export interface Destination {
  id: string;
  /** As it will stand on this phone. Both are absent for the personal journal. */
  journal: CoupleJournal | undefined;
  couple: DataOf<'couple'> | undefined;
  /** It was open when exported, and comes back read-only. */
  becomesPast: boolean;
}

export interface RestorePlan {
  destinations: Destination[];
  /** The backup's records that will be written. */
  records: Revision[];
  /** The photo files that this phone lacks, by their paths in the backup. */
  photoFiles: Map<string, MediaRef>;
  vault: Contents['vault'];
  counts: { records: number; photos: number };
  /** An empty journal that gives its place to the backup's. */
  blankJournalId: string | undefined;
  /** The mode to enter, on a phone that has yet to be set up. */
  mode: Mode | undefined;
  changesNothing: boolean;
}

/** Someone who sets the same couple up again before restoring wants one journal, not two. */
async function findBlankTwin(app: Fondays, contents: Contents): Promise<string | undefined> {
  const { journals } = app.settings.getState();
  const open = openJournalOf(journals);
  if (!open || app.account.status.getState().email) return undefined;
  const others = journals.filter((journal) => journal !== open);
  const successor = openJournalOf(withRestoredJournals(others, contents));
  const own = await app.records.all(open.id);
  if (!successor || successor.id === open.id) return undefined;
  if (own.length > 1 || photosUsedBy(own).length > 0) return undefined;
  const [here, saved] = [coupleOf(own, open.id), coupleOf(contents.records, successor.id)].map(
    (couple) => couple && [couple.startDate, ...couple.names.map(fold).sort()],
  );
  return dequal(here, saved) ? open.id : undefined;
}

/** Also those that are here under a key that was lost. */
async function vaultPhotosLacking(app: Fondays, contents: Contents): Promise<Contents['vault']> {
  const lacking = [];
  for (const photo of contents.vault) {
    const isWhole = PHOTO_SIZES.every(
      (size) => contents.checksums[pathOf('vault', photo.id, size)],
    );
    if (isWhole && !(await app.privacy.vault.read(photo.id, 'full'))) lacking.push(photo);
  }
  return lacking;
}

function modeOf({ mode, records }: Contents): Mode | undefined {
  const holds = (kind: string) => records.some((record) => record.kind === kind);
  if (holds('profile') && (mode === 'single' || !holds('couple'))) return 'single';
  return holds('couple') ? 'couple' : undefined;
}

export async function planRestore(app: Fondays, contents: Contents): Promise<RestorePlan> {
  const now = app.edits.correctedNow();
  const blankJournalId = await findBlankTwin(app, contents);
  const settings = app.settings.getState();
  const kept = settings.journals.filter(({ id }) => id !== blankJournalId);
  const journals = withRestoredJournals(kept, contents);

  const recordsHere = await app.records.all();
  // The backup may be older than a photo's move to the vault.
  const hidden = await hiddenIds(app);
  const records = contents.records
    .filter((saved) => {
      const here = app.records.collection(saved.journalId, saved.kind).get(saved.id);
      return belongsInBackup(saved, now) && changesRecord(here, saved, now);
    })
    .map((saved) => cleared(hidden, saved));

  const filesHere = await app.photos.list();
  const lacking = photosUsedBy([...records, ...recordsHere])
    .filter((id) => !hidden.has(id))
    .flatMap((id) => PHOTO_SIZES.map((size) => ({ id, size })))
    .map((file) => [pathOf('photos', file.id, file.size), file] as const)
    .filter(([path, { id, size }]) => contents.checksums[path] && !filesHere[size].has(id));

  const vault = await vaultPhotosLacking(app, contents);

  const destinations = [...contents.journals].reverse().map(({ id, closedAt }): Destination => {
    const journal = journals.find((placed) => placed.id === id);
    const becomesPast = !closedAt && !!journal?.closedAt && !kept.includes(journal);
    return { id, journal, couple: coupleOf(contents.records, id), becomesPast };
  });
  if (contents.records.some(({ journalId }) => journalId === PERSONAL)) {
    destinations.push({ id: PERSONAL, journal: undefined, couple: undefined, becomesPast: false });
  }

  const isSetUp = settings.mode === 'single' || (settings.mode && settings.journals.length > 0);
  const mode = isSetUp ? undefined : modeOf(contents);
  const changes = records.length + lacking.length + vault.length + journals.length - kept.length;
  return {
    destinations,
    records,
    photoFiles: new Map(lacking),
    vault,
    counts: {
      records: records.filter(isCounted).length,
      photos: new Set(lacking.map(([, { id }]) => id)).size,
    },
    blankJournalId,
    mode,
    changesNothing: changes === 0 && !mode,
  };
}
