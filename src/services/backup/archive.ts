// Writes a backup file, and opens one after verifying all of it.
import { BACKUP_ERRORS, DamagedBackupError, OversizedBackupError } from '@/domain/backup/errors';
import {
  BACKUP_LIMITS,
  CONTENTS_PATH,
  encodeContents,
  PAGE_PATH,
  parseContents,
  type Contents,
} from '@/domain/backup/format';
import { hasSignature, JPEG_SIGNATURE } from '@/domain/photos';
import { Problem } from '@/domain/problem';
import { LIMITS } from '@/domain/sync/protocol';
import { MEGABYTE } from '@/domain/units';
import type { PickedFile, WriteFile } from '../device/documents';
import type { Cryptography } from '../device/security';
import { entriesOf, zipOf, type ZipEntry } from './zip';

const MACOS_METADATA_DIRECTORY = /(^|\/)__MACOSX\//;

/** Is awaited at each file, so it can pause the operation, or throw to cancel it. */
export type OnProgress = (done: number, total: number) => Promise<void> | void;

export interface PhotoFile {
  path: string;
  /** Null if this phone lacks it or can't open it. */
  read(): Promise<Uint8Array | null>;
}

export interface Archive {
  contents: Contents;
  /** Those of `paths` that the archive has, in its own order. */
  listPhotoFiles(paths: ReadonlySet<string>): AsyncGenerator<PhotoFile>;
}

async function computeChecksum(crypto: Cryptography, bytes: Uint8Array): Promise<string> {
  const digest = await crypto.sha256(bytes);
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Adds each photo to `contents.checksums` as it is written, and so writes `contents` last. */
export function createArchiveWriter(
  crypto: Cryptography,
  contents: Contents,
  photos: readonly PhotoFile[],
  renderPage: (contents: Contents) => string,
  onProgress: OnProgress,
): WriteFile {
  return zipOf(async (add) => {
    for (const [index, { path, read }] of photos.entries()) {
      await onProgress(index, photos.length);
      const bytes = await read();
      // `openArchive` would reject the whole backup for one corrupt file.
      if (!bytes || !hasSignature(bytes, JPEG_SIGNATURE)) continue;
      contents.checksums[path] = await computeChecksum(crypto, bytes);
      await add(path, bytes);
    }
    await add(PAGE_PATH, new TextEncoder().encode(renderPage(contents)));
    await add(CONTENTS_PATH, encodeContents(contents));
    await onProgress(1, 1);
  });
}

/** Zipping a backup again often puts it in a directory. */
async function findContentsEntry(file: PickedFile): Promise<ZipEntry> {
  let found: ZipEntry | undefined;
  let unpackedBytes = 0;
  let hasNestedZip = false;
  for await (const entry of entriesOf(file)) {
    unpackedBytes += entry.size;
    hasNestedZip ||= entry.path.endsWith('.zip');
    if (
      !`/${entry.path}`.endsWith(`/${CONTENTS_PATH}`) ||
      MACOS_METADATA_DIRECTORY.test(entry.path)
    )
      continue;
    if (found) throw new Problem(BACKUP_ERRORS.multipleBackups);
    found = entry;
  }
  if (!found) throw new Problem(BACKUP_ERRORS[hasNestedZip ? 'nestedZip' : 'notABackup']);
  if (found.size > BACKUP_LIMITS.textBytes) {
    throw new OversizedBackupError(
      `it holds over ${BACKUP_LIMITS.textBytes / MEGABYTE} MB of text`,
    );
  }
  // JPEGs hardly compress, so only the JSON and the page can expand much.
  if (unpackedBytes > 2 * (file.size + BACKUP_LIMITS.textBytes)) {
    throw new OversizedBackupError('it would unpack to far more than a backup of its size');
  }
  return found;
}

/** Rejects with a `Problem` that names what is wrong with the file. */
export async function openArchive(
  crypto: Cryptography,
  file: PickedFile,
  onProgress: OnProgress,
): Promise<Archive> {
  const contentsEntry = await findContentsEntry(file);
  const rootDirectory = contentsEntry.path.slice(0, -CONTENTS_PATH.length);
  const contents = parseContents(await contentsEntry.read({ checkSignature: true }));

  async function readPhoto(path: string, entry: ZipEntry): Promise<Uint8Array> {
    if (entry.size > LIMITS.photoBytes) {
      throw new OversizedBackupError(`${path} is over ${LIMITS.photoBytes / MEGABYTE} MB`);
    }
    const bytes = await entry.read({ checkSignature: false });
    if ((await computeChecksum(crypto, bytes)) !== contents.checksums[path]) {
      throw new DamagedBackupError(`${path} has changed since the export`);
    }
    if (!hasSignature(bytes, JPEG_SIGNATURE)) throw new DamagedBackupError(`${path} isn't a JPEG`);
    return bytes;
  }

  async function* listPhotoFiles(paths: ReadonlySet<string>): AsyncGenerator<PhotoFile> {
    for await (const entry of entriesOf(file)) {
      const path = entry.path.slice(rootDirectory.length);
      if (entry.path.startsWith(rootDirectory) && paths.has(path)) {
        yield { path, read: () => readPhoto(path, entry) };
      }
    }
  }

  const unchecked = new Set(Object.keys(contents.checksums));
  const total = unchecked.size;
  for await (const { path, read } of listPhotoFiles(unchecked)) {
    await read();
    unchecked.delete(path);
    await onProgress(total - unchecked.size, total);
  }
  const [missing] = unchecked;
  if (missing !== undefined) throw new DamagedBackupError(`${missing} is missing`);
  return { contents, listPhotoFiles };
}
