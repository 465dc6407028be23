import { encodeContents, LABEL, pathOf, type Contents } from '@/domain/backup/format';
import { BACKUP_LIMITS, MEGABYTE } from '@/domain/backup/refusals';
import { exportable, isCounted, photosUsedBy } from '@/domain/backup/selection';
import { localDay, toInstant } from '@/domain/days';
import { PERSONAL } from '@/domain/journals';
import { PHOTO_SIZES } from '@/domain/photos';
import { Problem } from '@/domain/problem';
import { counted } from '@/domain/text';
import type { OnProgress, PhotoFile } from '@/services/backup/archive';
import type { Fondays } from '../fondays';
import { cleared, hiddenIds } from '../vault/hiding';

const CHECKSUM_LINE_BYTES = 130;

export interface ExportSummary {
  records: number;
  photos: number;
  vaultPhotos: number;
  /** Photos that have yet to reach this phone, and so are left out. */
  absentPhotos: number;
  /** Some stored records can't be read, and so are left out. */
  isDamaged: boolean;
}

interface ExportOptions {
  /** Only once the user has passed the vault check. */
  withVault: boolean;
  renderPage(contents: Contents): string;
  onProgress: OnProgress;
}

async function gather(app: Fondays, withVault: boolean): Promise<Contents> {
  const { mode, journals } = app.settings.getState();
  const now = app.edits.correctedNow();
  const byJournal = [];
  for (const journal of [...journals, undefined]) {
    byJournal.push(exportable(await app.records.all(journal?.id ?? PERSONAL), journal, now));
  }
  const hidden = await hiddenIds(app);
  const vault = withVault ? await app.privacy.vault.list() : [];
  return {
    ...LABEL,
    exportedAt: toInstant(now),
    mode,
    journals: journals.map(({ id, seat, closedAt }) => ({ id, seat, closedAt })),
    records: byJournal.flat().map((record) => cleared(hidden, record)),
    vault: vault.map(({ id, data }) => ({ id, createdAt: data.createdAt })),
    checksums: {},
  };
}

function photoFilesOf({ photos, privacy }: Fondays, contents: Contents): PhotoFile[] {
  const plainIds = photosUsedBy(contents.records);
  return PHOTO_SIZES.flatMap((size) => [
    ...contents.vault.map(({ id }) => ({
      path: pathOf('vault', id, size),
      read: () => privacy.vault.read(id, size),
    })),
    ...plainIds.map((id) => ({
      path: pathOf('photos', id, size),
      read: () => photos.read(id, size).catch(() => null),
    })),
  ]);
}

/** No export is made that a restore would turn down. */
function checkLimits(contents: Contents, fileCount: number): void {
  const { photos, textBytes } = BACKUP_LIMITS;
  const text = encodeContents(contents).length + fileCount * CHECKSUM_LINE_BYTES;
  if (text <= textBytes && fileCount <= photos * PHOTO_SIZES.length) return;
  throw new Problem(
    `One backup holds at most ${counted(photos, 'photo')} and ${textBytes / MEGABYTE} MB of text, and there is more than that on this phone.`,
  );
}

/** What an export would hold. */
export async function surveyExport(app: Fondays): Promise<ExportSummary> {
  const [{ records, vault }, here] = await Promise.all([gather(app, true), app.photos.list()]);
  const used = photosUsedBy(records);
  const photos = used.filter((id) => here.full.has(id)).length;
  return {
    records: records.filter(isCounted).length,
    photos,
    vaultPhotos: vault.length,
    absentPhotos: used.length - photos,
    isDamaged: app.records.isDamaged(),
  };
}

/** Hands one ZIP to the share sheet, and gives the number of photos that it had to leave out. */
export async function exportBackup(
  app: Fondays,
  { withVault, renderPage, onProgress }: ExportOptions,
): Promise<number> {
  const { crypto, documents } = app.services;
  const contents = await gather(app, withVault);
  const files = photoFilesOf(app, contents);
  checkLimits(contents, files.length);

  const { archiveOf } = await import('@/services/backup/archive');
  const write = archiveOf(crypto, contents, files, renderPage, onProgress);
  await documents
    .shareFile(`Fondays-${localDay(contents.exportedAt)}.zip`, 'application/zip', write)
    .catch((cause: unknown) => {
      if (cause instanceof Problem) throw cause;
      throw new Problem("Couldn't write the backup. Free up some space and try again.", { cause });
    });

  return [
    ...photosUsedBy(contents.records).map((id) => pathOf('photos', id, 'full')),
    ...contents.vault.map(({ id }) => pathOf('vault', id, 'full')),
  ].filter((path) => !contents.checksums[path]).length;
}
