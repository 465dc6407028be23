import type { Readable } from 'node:stream';
import { PERSONAL } from '@/domain/journals';
import { hasSignature, JPEG_SIGNATURE, SEALED_SIGNATURE } from '@/domain/photos';
import { LIMITS, type MediaRef, type UploadQuery } from '@/domain/sync/protocol';
import { formatCount } from '@/domain/text';
import { MEGABYTE } from '@/domain/units';
import type { Sql } from './database';
import { changeHolding, HELD, heldAmong, holdingsOf, type Holding } from './journals';
import { photoPath } from './mediaFolder';
import { recordPhotoFiles } from './photoRecords';
import { Refusal, tooLarge } from './refusal';
import type { Resources } from './resources';

interface FileFacts {
  bytes: number;
  contentType: string;
}

function checkSize(bytes: number): void {
  if (bytes > LIMITS.photoBytes) throw tooLarge('A photo', LIMITS.photoBytes);
}

function contentTypeOf(opening: Buffer, journalId: string): string {
  if (hasSignature(opening, JPEG_SIGNATURE)) return 'image/jpeg';
  const isSealed = journalId === PERSONAL && hasSignature(opening, SEALED_SIGNATURE);
  if (isSealed) return 'application/octet-stream';
  throw new Refusal('not_a_photo');
}

/** Passes the body on while filling in `facts`, and stops at the first sign that it won't do. */
async function* judged(body: Readable, journalId: string, facts: FileFacts): AsyncIterable<Buffer> {
  let opening = Buffer.alloc(0);
  // The connection must outlive a refusal, which is sent over it.
  for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    facts.bytes += chunk.length;
    checkSize(facts.bytes);
    if (!facts.contentType) {
      opening = Buffer.concat([opening, chunk]);
      if (opening.length >= SEALED_SIGNATURE.length) {
        facts.contentType = contentTypeOf(opening, journalId);
      }
    }
    yield chunk;
  }
  if (!facts.contentType) throw new Refusal('not_a_photo');
}

/** A closed journal still takes the photos of its records, so that both members keep them. */
async function checkTakes(sql: Sql, holding: Holding, photoId: string): Promise<void> {
  if (holding.linkState !== 'unlinked') return;
  const [use] = await sql.query(
    'select from records where journal_key = $1 and $2 = any(photo_ids) limit 1',
    [holding.key, photoId],
  );
  if (!use) throw new Refusal('journal_closed');
}

function checkRoom({ settings }: Resources, holdings: Holding[], bytes: number): void {
  const limit = settings.PHOTO_MB_PER_ACCOUNT;
  if (holdings.reduce((sum, { photoBytes }) => sum + photoBytes, bytes) <= limit * MEGABYTE) return;
  const message = `Your account's storage is full: it holds ${formatCount(limit)} MB of photos.`;
  throw new Refusal('storage_full', { message });
}

/** Stores one size of a photo, unless the journal has it already. */
export async function storePhoto(
  resources: Resources,
  userId: string,
  photo: UploadQuery,
  body: Readable,
  announcedBytes: number,
): Promise<void> {
  const { db, media } = resources;
  heldAmong(await holdingsOf(db, userId), photo.journalId);
  checkSize(announcedBytes);
  const facts: FileFacts = { bytes: 0, contentType: '' };

  await media.receive(judged(body, photo.journalId, facts), (keepAs) =>
    changeHolding(resources, userId, photo.journalId, async (tx, holding, allHoldings) => {
      await checkTakes(tx, holding, photo.id);
      const path = photoPath(holding.key, photo);
      const [listed] = await tx.query<{ bytes: number }>(
        'select bytes from photo_files where journal_key = $1 and photo_id = $2 and size = $3',
        [holding.key, photo.id, photo.size],
      );
      // After a restore, a file can be listed and yet be gone.
      if (listed && (await media.has(path))) return;
      const addedBytes = facts.bytes - (listed?.bytes ?? 0);
      checkRoom(resources, allHoldings, addedBytes);
      await tx.query(
        `with spared as (delete from discarded_paths where path = $6)
         insert into photo_files (journal_key, photo_id, size, bytes, content_type)
         values ($1, $2, $3, $4, $5)
         on conflict (journal_key, photo_id, size) do update set bytes = $4, content_type = $5`,
        [holding.key, photo.id, photo.size, facts.bytes, facts.contentType, path],
      );
      await recordPhotoFiles(resources, tx, holding.key, [photo.id], addedBytes);
      await keepAs(path);
    }),
  );
}

/** Of several journals that have a photo, the first to get it answers, so nobody can swap it. */
export async function openPhoto(
  { db, media }: Resources,
  userId: string,
  photo: MediaRef,
): Promise<FileFacts & { content: Readable }> {
  const copies = await db.query<FileFacts & { key: string }>(
    `select key, bytes, content_type as "contentType"
     from (select $1::uuid as holder) caller, journals, lateral (
       select * from photo_files where journal_key = key and photo_id = $2 and size = $3 limit 1
     ) file where ${HELD} order by stored_at`,
    [userId, photo.id, photo.size],
  );
  for (const { key, ...facts } of copies) {
    const file = await media.open(photoPath(key, photo));
    const highWaterMark = Math.min(facts.bytes, MEGABYTE / 4);
    if (file) return { ...facts, content: file.createReadStream({ highWaterMark }) };
  }
  throw new Refusal('not_found');
}
