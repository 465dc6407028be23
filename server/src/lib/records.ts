// Reading and writing a journal's rows. Versions are handed out by the statement that updates the
// journal's own row, so they become visible in order and a pull can never step over one.
import { photoIdsOf, type SyncedRecord } from '@/domain/records/record';
import type { JournalRow } from '@/domain/sync/merge';
import type { Membership } from '@/domain/sync/secrecy';
import { asked, type Sql } from './database';
import { HELD, JOURNAL_AND_MEMBERSHIP, JOURNAL_ID, type Journal } from './journals';

/** A record whose data is still JSON text. */
export type Stored<Row extends SyncedRecord> = Omit<Row, 'data'> & { data: string | null };

export const RECORD = `kind, id, version, change_id as "changeId", updated_at as "updatedAt",
  deleted_at as "deletedAt", data`;

/** Roughly what a row takes besides its data, so that markers count towards the limit too. */
const ROW_OVERHEAD = 200;

export function parsed<Row extends { data: string | null }>(
  row: Row,
): Omit<Row, 'data'> & { data: object | null } {
  return { ...row, data: row.data === null ? null : (JSON.parse(row.data) as object) };
}

/** A journal and some of its rows, as they stood at one moment. */
export interface Excerpt extends Journal, Membership {
  textSize: number;
  rows: Stored<JournalRow>[];
}

export async function readExcerpt(
  sql: Sql,
  userId: string,
  journalId: string,
  wanted: readonly Pick<JournalRow, 'kind' | 'id'>[],
): Promise<Excerpt | undefined> {
  const [excerpt] = await sql.ask<Excerpt>(
    `select n, ${JOURNAL_AND_MEMBERSHIP}, text_size as "textSize", (
       select coalesce(json_agg(found), '[]')
       from json_to_recordset(wanted) as ref (kind text, id text), lateral (
         select ${RECORD}, "journalId", device_id as "deviceId",
           earlier_change_ids as "earlierChangeIds", was_clamped as "wasClamped"
         from records where journal_key = key and kind = ref.kind and id = ref.id limit 1
       ) found
     ) as rows
     from ${asked('holder uuid, "journalId" text, wanted json')}, journals
     where ${HELD} and ${JOURNAL_ID} = "journalId"`,
    { holder: userId, journalId, wanted },
  );
  return excerpt;
}

/**
 * The number after which a journal's next versions follow. It keeps up with the clock, so that a
 * restored database never gives out again a version that devices know from before.
 */
export function versionBase({ version }: Journal): number {
  return Math.max(version, Date.now() * 1000);
}

/**
 * Stores rows in one statement, unless the journal is busy or changed since it was read.
 * `before` holds the rows that they replace.
 */
export async function storeRows(
  sql: Sql,
  journal: Journal,
  writes: readonly Omit<JournalRow, 'journalId'>[],
  before: readonly Pick<Stored<JournalRow>, 'data'>[],
): Promise<boolean> {
  const rows = writes.map((row) => ({
    kind: row.kind,
    id: row.id,
    version: row.version,
    change_id: row.changeId,
    updated_at: row.updatedAt,
    deleted_at: row.deletedAt,
    data: row.data && JSON.stringify(row.data),
    photo_ids: photoIdsOf(row),
    device_id: row.deviceId,
    earlier_change_ids: row.earlierChangeIds,
    was_clamped: row.wasClamped,
  }));
  const sizeOf = (list: typeof before): number =>
    list.reduce((sum, { data }) => sum + ROW_OVERHEAD + (data?.length ?? 0), 0);
  const head = rows.reduce((highest, row) => Math.max(highest, row.version), journal.version);
  const advanced = await sql.ask(
    `with unchanged as (
       select asked.* from ${asked('target uuid, tag xid, head bigint, growth int, rows json')}, journals
       where key = target and journals.xmin = tag for no key update of journals skip locked
     ), advanced as (
       update journals set version = head, text_size = text_size + growth
       from unchanged where key = target returning n, key, rows
     ), written as (
       insert into records
       select key, kind, id, version, change_id, updated_at, deleted_at, data,
         photo_ids, device_id, earlier_change_ids, was_clamped
       from advanced, json_populate_recordset(null::records, rows)
       on conflict (journal_key, kind, id) do update set
         version = excluded.version, change_id = excluded.change_id,
         updated_at = excluded.updated_at, deleted_at = excluded.deleted_at,
         data = excluded.data, photo_ids = excluded.photo_ids,
         device_id = excluded.device_id, earlier_change_ids = excluded.earlier_change_ids,
         was_clamped = excluded.was_clamped
     )
     select n from advanced`,
    { target: journal.key, tag: journal.rowTag, head, growth: sizeOf(rows) - sizeOf(before), rows },
  );
  return advanced.length > 0;
}
