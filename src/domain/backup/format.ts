// What a backup holds, as docs/backup.md describes it. A file may come from anywhere, so each of its
// records has to pass the checks that the server would make.
import * as z from 'zod';
import { PERSONAL, SEATS } from '../journals';
import type { PhotoSize } from '../photos';
import * as field from '../records/fields';
import { isKind } from '../records/kinds';
import type { Revision } from '../records/record';
import { checkChange, describeIssue } from '../sync/checkChange';
import { change } from '../sync/protocol';
import { damaged, notABackup, tooNew } from './refusals';

export const LABEL = { app: 'fondays', format: 1 } as const;
export const CONTENTS_PATH = 'fondays.json';
export const PAGE_PATH = 'index.html';

/** `photos` are named by their own ids, and those in `vault` by their records'. */
export type Album = 'photos' | 'vault';

export function pathOf(album: Album, id: string, size: PhotoSize): string {
  return size === 'full' ? `${album}/${id}.jpg` : `${album}/small/${id}.jpg`;
}

/** A kind from a later release is kept without being shown, as when it comes by sync. */
const laterKind = change.extend({
  data: z.looseObject({ photoIds: z.array(field.uuid).optional() }),
});

const kind = z.string().regex(/^[a-z]\w*$/, 'Not a kind of record');

const record = z.looseObject({ kind }).transform((given, context): Revision => {
  const checked = (!isKind(given.kind) && laterKind.safeParse(given).data) || checkChange(given);
  if ('status' in checked) {
    context.addIssue(checked.reason ?? '');
    return z.NEVER;
  }
  const { baseVersion, ...revision } = checked;
  return revision;
});

const label = z.object({ app: z.literal(LABEL.app), format: z.unknown() });

const contents = label.extend({
  format: z.literal(LABEL.format),
  exportedAt: field.instant,
  mode: z.enum(['couple', 'single']).nullable(),
  journals: z.array(
    z.object({ id: field.uuid, seat: z.enum(SEATS), closedAt: field.instant.nullable() }),
  ),
  records: z.array(record),
  vault: z.array(z.object({ id: field.recordId, createdAt: field.instant })),
  /** The SHA-256 of each photo file, by its path. */
  checksums: z.record(z.string(), z.hash('sha256').toLowerCase()),
});

export type Contents = z.output<typeof contents>;

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw damaged(`${CONTENTS_PATH} isn't JSON in UTF-8`);
  }
}

export function encodeContents(given: Contents): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(given, null, 1));
}

export function parseContents(bytes: Uint8Array): Contents {
  const json = parseJson(bytes);
  const labelled = label.safeParse(json).data;
  if (!labelled) throw notABackup();
  if (Number(labelled.format) > LABEL.format) throw tooNew();
  const { data, error } = contents.safeParse(json);
  if (error) throw damaged(`${CONTENTS_PATH} has a fault (${describeIssue(error)})`);

  const journalIds = new Set([PERSONAL, ...data.journals.map(({ id }) => id)]);
  if (journalIds.size <= data.journals.length) throw damaged('it lists a journal twice');
  if (data.records.some(({ journalId }) => !journalIds.has(journalId))) {
    throw damaged('a record belongs to no journal');
  }
  return data;
}
