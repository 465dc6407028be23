// ZIP files of any size, one entry in memory at a time. This build of zip.js is plain JavaScript, and
// its version is pinned: later ones hold an `import()` of a variable, which Hermes cannot compile.
import {
  configure,
  ERR_ENCRYPTED,
  ERR_UNSUPPORTED_COMPRESSION,
  Reader,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/lib/zip-core-native.js';
import { BACKUP_ERRORS, DamagedBackupError, OversizedBackupError } from '@/domain/backup/errors';
import { hasSignature } from '@/domain/photos';
import { Problem } from '@/domain/problem';
import { MEGABYTE } from '@/domain/units';
import type { PickedFile, WriteFile } from '../device/documents';

const ZIP_SIGNATURE = [0x50, 0x4b];
// The central directory is the only part that is read in a single piece.
const MAX_DIRECTORY_BYTES = 96 * MEGABYTE;

// Each chunk is a native file call on a phone, and the default size is 64 KB.
configure({ chunkSize: MEGABYTE });

type AddEntry = (path: string, bytes: Uint8Array) => Promise<unknown>;

export interface ZipEntry {
  path: string;
  /** Once unpacked. `read` rejects rather than give more. */
  size: number;
  read(options: { checkSignature: boolean }): Promise<Uint8Array>;
}

/** Entries are stored as they are: JPEGs don't shrink, and a phone compresses slowly. */
export function zipOf(fill: (add: AddEntry) => Promise<void>): WriteFile {
  return async (append) => {
    const output = new WritableStream<Uint8Array>({ write: (bytes) => append(bytes) });
    const zip = new ZipWriter(output, { level: 0, useWebWorkers: false });
    await fill((path, bytes) => zip.add(path, new Uint8ArrayReader(bytes)));
    await zip.close();
  };
}

class PickedFileReader extends Reader<PickedFile> {
  constructor(private readonly file: PickedFile) {
    super(file);
    this.size = file.size;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    const available = Math.max(0, Math.min(length, this.size - offset));
    if (available > MAX_DIRECTORY_BYTES) throw new OversizedBackupError('it lists too many files');
    return this.file.read(offset, available).catch((cause: unknown) => {
      throw new Problem("Couldn't read that file. Save it to this phone, then try again.", {
        cause,
      });
    });
  }
}

function toProblem(error: unknown, defaultReason: string): Problem {
  if (error instanceof Problem) return error;
  const { message } = error as Error;
  if (message === ERR_ENCRYPTED) return new Problem(BACKUP_ERRORS.encrypted);
  if (message === ERR_UNSUPPORTED_COMPRESSION)
    return new Problem(BACKUP_ERRORS.unsupportedCompression);
  return new DamagedBackupError(defaultReason);
}

/** The files of a ZIP, by its central directory. */
export async function* entriesOf(file: PickedFile): AsyncGenerator<ZipEntry> {
  const reader = new PickedFileReader(file);
  const start = await reader.readUint8Array(0, ZIP_SIGNATURE.length);
  if (!hasSignature(start, ZIP_SIGNATURE)) throw new Problem(BACKUP_ERRORS.notAZip);
  const zip = new ZipReader(reader, { useWebWorkers: false });
  try {
    for await (const entry of zip.getEntriesGenerator()) {
      if (entry.directory) continue;
      const path = entry.filename.replaceAll('\\', '/');
      yield {
        path,
        size: entry.uncompressedSize,
        read: (options) =>
          entry.getData(new Uint8ArrayWriter(), options).catch((error: unknown) => {
            throw toProblem(error, `${path} can't be unpacked`);
          }),
      };
    }
  } catch (error) {
    throw toProblem(error, 'the ZIP is incomplete or broken');
  }
}
