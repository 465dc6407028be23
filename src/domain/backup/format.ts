// What a backup holds, as docs/backup.md describes it. A file may come from anywhere, so each of its
// records has to pass the checks that the server would make.
import * as z from 'zod';
import { PERSONAL, SEATS } from '../journals';
import type { PhotoSize } from '../photos';
import { Problem } from '../problem';
import * as field from '../records/fields';
import { isKind, kinds } from '../records/kinds';
import type { Revision } from '../records/record';
import { checkChange, describeIssue } from '../sync/checkChange';
import { change } from '../sync/protocol';
import { MEGABYTE } from '../units';
import { BACKUP_ERRORS, DamagedBackupError } from './errors';

export const BACKUP_HEADER = { app: 'fondays', format: 1 } as const;
export const CONTENTS_PATH = 'fondays.json';
export const PAGE_PATH = 'index.html';

export const BACKUP_LIMITS = { textBytes: 64 * MEGABYTE, photoCount: 100_000 };

/** Files in `photos` are named by photo id, and those in `vault` by `vaultPhoto` record id. */
export type PhotoDirectory = 'photos' | 'vault';

export function getPhotoPath(directory: PhotoDirectory, id: string, size: PhotoSize): string {
  return size === 'full' ? `${directory}/${id}.jpg` : `${directory}/small/${id}.jpg`;
}

/** A kind from a later release is kept without being shown, as when it comes by sync. */
const unknownKindSchema = change.extend({
  data: z.looseObject({ photoIds: z.array(field.uuid).optional() }),
});

const kind = z.string().regex(/^[a-z]\w*$/, 'Not a kind of record');

const recordSchema = z.looseObject({ kind }).transform((input, context): Revision => {
  const checked =
    (!isKind(input.kind) && unknownKindSchema.safeParse(input).data) || checkChange(input);
  if ('status' in checked) {
    context.addIssue(checked.reason ?? '');
    return z.NEVER;
  }
  const { baseVersion, ...revision } = checked;
  return revision;
});

const { createdAt, sourceId, origin } = kinds.vaultPhoto.schema.shape;
const vaultPhotoSchema = z.object({ id: field.recordId, createdAt, sourceId, origin });

const headerSchema = z.object({ app: z.literal(BACKUP_HEADER.app), format: z.unknown() });

const contentsSchema = headerSchema.extend({
  format: z.literal(BACKUP_HEADER.format),
  exportedAt: field.instant,
  mode: z.enum(['couple', 'single']).nullable(),
  journals: z.array(
    z.object({ id: field.uuid, seat: z.enum(SEATS), closedAt: field.instant.nullable() }),
  ),
  records: z.array(recordSchema),
  vault: z.array(vaultPhotoSchema),
  /** The SHA-256 of each photo file, by its path. */
  checksums: z.record(z.string(), z.hash('sha256').toLowerCase()),
});

export type Contents = z.output<typeof contentsSchema>;

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw new DamagedBackupError(`${CONTENTS_PATH} isn't JSON in UTF-8`);
  }
}

export function encodeContents(contents: Contents): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(contents, null, 1));
}

export function parseContents(bytes: Uint8Array): Contents {
  const json = parseJson(bytes);
  const header = headerSchema.safeParse(json).data;
  if (!header) throw new Problem(BACKUP_ERRORS.notABackup);
  if (Number(header.format) > BACKUP_HEADER.format) throw new Problem(BACKUP_ERRORS.newerFormat);
  const { data, error } = contentsSchema.safeParse(json);
  if (error) throw new DamagedBackupError(`${CONTENTS_PATH} has a fault (${describeIssue(error)})`);

  const journalIds = new Set([PERSONAL, ...data.journals.map(({ id }) => id)]);
  if (journalIds.size <= data.journals.length) {
    throw new DamagedBackupError('it lists a journal twice');
  }
  if (data.records.some(({ journalId }) => !journalIds.has(journalId))) {
    throw new DamagedBackupError('a record belongs to no journal');
  }
  return data;
}
