import {
  BACKUP_LIMITS,
  encodeContents,
  BACKUP_HEADER,
  getPhotoPath,
  type Contents,
} from '@/domain/backup/format';
import { selectExportableRecords, isUserEntry, collectPhotoIds } from '@/domain/backup/selection';
import { localDay, toInstant } from '@/domain/days';
import { PERSONAL } from '@/domain/journals';
import { PHOTO_SIZES } from '@/domain/photos';
import { Problem } from '@/domain/problem';
import { counted } from '@/domain/text';
import { MEGABYTE } from '@/domain/units';
import type { OnProgress, PhotoFile } from '@/services/backup/archive';
import type { Fondays } from '../fondays';
import { omitHiddenPhotos, readHiddenPhotoIds } from '../vault/hiddenPhotos';

const CHECKSUM_LINE_BYTES = 130;

export interface ExportSummary {
  entryCount: number;
  photoCount: number;
  hasVaultPhotos: boolean;
  /** Photos that have yet to reach this phone, and so are left out. */
  missingPhotoCount: number;
  /** Some stored records can't be read, and so are left out. */
  isDamaged: boolean;
}

interface ExportOptions {
  /** Only once the user has passed the vault check. */
  withVault: boolean;
  renderPage(contents: Contents): string;
  onProgress: OnProgress;
}

async function collectContents(app: Fondays, withVault: boolean): Promise<Contents> {
  const { mode, journals } = app.settings.getState();
  const now = app.edits.correctedNow();
  const byJournal = [];
  for (const journal of [...journals, undefined]) {
    byJournal.push(
      selectExportableRecords(await app.records.all(journal?.id ?? PERSONAL), journal, now),
    );
  }
  const hiddenIds = await readHiddenPhotoIds(app);
  const vault = withVault ? await app.privacy.vault.list() : [];
  return {
    ...BACKUP_HEADER,
    exportedAt: toInstant(now),
    mode,
    journals: journals.map(({ id, seat, closedAt }) => ({ id, seat, closedAt })),
    records: byJournal.flat().map((record) => omitHiddenPhotos(record, hiddenIds)),
    vault: vault.map(({ id, data: { createdAt, sourceId, origin } }) => ({
      id,
      createdAt,
      sourceId,
      origin,
    })),
    checksums: {},
  };
}

function listPhotoFiles({ photos, privacy }: Fondays, contents: Contents): PhotoFile[] {
  const plainIds = collectPhotoIds(contents.records);
  return PHOTO_SIZES.flatMap((size) => [
    ...contents.vault.map(({ id }) => ({
      path: getPhotoPath('vault', id, size),
      read: () => privacy.vault.read(id, size),
    })),
    ...plainIds.map((id) => ({
      path: getPhotoPath('photos', id, size),
      read: () => photos.read(id, size).catch(() => null),
    })),
  ]);
}

/** Throws for a backup that would be too large to restore. */
function checkLimits(contents: Contents, fileCount: number): void {
  const { photoCount, textBytes } = BACKUP_LIMITS;
  const jsonBytes = encodeContents(contents).length + fileCount * CHECKSUM_LINE_BYTES;
  if (jsonBytes <= textBytes && fileCount <= photoCount * PHOTO_SIZES.length) return;
  throw new Problem(
    `One backup holds at most ${counted(photoCount, 'photo')} and ${textBytes / MEGABYTE} MB of text, and there is more than that on this phone.`,
  );
}

/** What an export would contain. */
export async function summariseExport(app: Fondays): Promise<ExportSummary> {
  const [{ records, vault }, localFiles] = await Promise.all([
    collectContents(app, true),
    app.photos.list(),
  ]);
  const photoIds = collectPhotoIds(records);
  const photoCount = photoIds.filter((id) => localFiles.full.has(id)).length;
  return {
    entryCount: records.filter(isUserEntry).length,
    photoCount,
    hasVaultPhotos: vault.length > 0,
    missingPhotoCount: photoIds.length - photoCount,
    isDamaged: app.records.isDamaged(),
  };
}

/** Passes one ZIP to the share sheet. Returns the number of photos that it had to omit. */
export async function exportBackup(
  app: Fondays,
  { withVault, renderPage, onProgress }: ExportOptions,
): Promise<number> {
  const { crypto, documents } = app.services;
  const contents = await collectContents(app, withVault);
  const files = listPhotoFiles(app, contents);
  checkLimits(contents, files.length);

  const { createArchiveWriter } = await import('@/services/backup/archive');
  const write = createArchiveWriter(crypto, contents, files, renderPage, onProgress);
  await documents
    .shareFile(`Fondays-${localDay(contents.exportedAt)}.zip`, 'application/zip', write)
    .catch((cause: unknown) => {
      if (cause instanceof Problem) throw cause;
      throw new Problem("Couldn't write the backup. Free up some space and try again.", { cause });
    });

  return [
    ...collectPhotoIds(contents.records).map((id) => getPhotoPath('photos', id, 'full')),
    ...contents.vault.map(({ id }) => getPhotoPath('vault', id, 'full')),
  ].filter((path) => !contents.checksums[path]).length;
}
