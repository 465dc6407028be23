// A backup as a file: writing one, and opening one only once all of it has proved sound.
import {
  CONTENTS_PATH,
  encodeContents,
  PAGE_PATH,
  parseContents,
  type Contents,
} from '@/domain/backup/format';
import * as refusal from '@/domain/backup/refusals';
import { hasSignature, JPEG_SIGNATURE } from '@/domain/photos';
import { LIMITS } from '@/domain/sync/protocol';
import type { PickedFile, WriteFile } from '../device/documents';
import type { Cryptography } from '../device/security';
import { entriesOf, zipOf, type ZipEntry } from './zip';

const { BACKUP_LIMITS, MEGABYTE } = refusal;
const FINDER_FOLDER = /(^|\/)__MACOSX\//;

/** Is awaited after each file, so it can let the screen draw, or throw to stop the work. */
export type OnProgress = (done: number, total: number) => Promise<void> | void;

export interface PhotoFile {
  path: string;
  /** Null if this phone lacks it or can't open it. */
  read(): Promise<Uint8Array | null>;
}

export interface Archive {
  contents: Contents;
  /** Those of these photo files that it holds, in its own order. */
  photoFiles(paths: ReadonlySet<string>): AsyncGenerator<PhotoFile>;
}

async function checksum(crypto: Cryptography, bytes: Uint8Array): Promise<string> {
  const digest = await crypto.sha256(bytes);
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Notes each photo in `contents.checksums` as it goes in, and so writes the contents last. */
export function archiveOf(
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
      if (!bytes) continue;
      contents.checksums[path] = await checksum(crypto, bytes);
      await add(path, bytes);
    }
    await add(PAGE_PATH, new TextEncoder().encode(renderPage(contents)));
    await add(CONTENTS_PATH, encodeContents(contents));
    await onProgress(1, 1);
  });
}

/** Zipping a backup again often puts it in a folder. */
async function findContents(file: PickedFile): Promise<ZipEntry> {
  let found: ZipEntry | undefined;
  let unpackedBytes = 0;
  for await (const entry of entriesOf(file)) {
    unpackedBytes += entry.size;
    if (!`/${entry.path}`.endsWith(`/${CONTENTS_PATH}`) || FINDER_FOLDER.test(entry.path)) continue;
    if (found) throw refusal.severalBackups();
    found = entry;
  }
  if (!found) throw refusal.notABackup();
  if (found.size > BACKUP_LIMITS.textBytes) {
    throw refusal.oversized(`it holds over ${BACKUP_LIMITS.textBytes / MEGABYTE} MB of text`);
  }
  // Photos hardly shrink, so only the contents and the page can honestly add much.
  if (unpackedBytes > 2 * (file.size + BACKUP_LIMITS.textBytes)) {
    throw refusal.oversized('it would unpack to far more than a backup of its size');
  }
  return found;
}

/** Rejects with a `Problem` that names what is wrong with the file. */
export async function openArchive(
  crypto: Cryptography,
  file: PickedFile,
  onProgress: OnProgress,
): Promise<Archive> {
  const contentsEntry = await findContents(file);
  const folder = contentsEntry.path.slice(0, -CONTENTS_PATH.length);
  const contents = parseContents(await contentsEntry.read({ checkSignature: true }));

  async function readPhoto(path: string, entry: ZipEntry): Promise<Uint8Array> {
    if (entry.size > LIMITS.photoBytes) {
      throw refusal.oversized(`${path} is over ${LIMITS.photoBytes / MEGABYTE} MB`);
    }
    const bytes = await entry.read({ checkSignature: false });
    if ((await checksum(crypto, bytes)) !== contents.checksums[path]) {
      throw refusal.damaged(`${path} has changed since the export`);
    }
    if (!hasSignature(bytes, JPEG_SIGNATURE)) throw refusal.damaged(`${path} isn't a JPEG`);
    return bytes;
  }

  async function* photoFiles(paths: ReadonlySet<string>): AsyncGenerator<PhotoFile> {
    for await (const entry of entriesOf(file)) {
      const path = entry.path.slice(folder.length);
      if (entry.path.startsWith(folder) && paths.has(path)) {
        yield { path, read: () => readPhoto(path, entry) };
      }
    }
  }

  const unchecked = new Set(Object.keys(contents.checksums));
  const total = unchecked.size;
  for await (const { path, read } of photoFiles(unchecked)) {
    await read();
    unchecked.delete(path);
    await onProgress(total - unchecked.size, total);
  }
  const [missing] = unchecked;
  if (missing !== undefined) throw refusal.damaged(`${missing} is missing`);
  return { contents, photoFiles };
}
