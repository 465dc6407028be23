import { DAY_MS, localDay, type Day, type Instant } from '../days';
import { rulesOf, type DataOf, type Kind } from './kinds';

export const DAYS_KEPT_AFTER_DELETION = 30;

export interface RecordRef {
  journalId: string;
  /** Any text, since a later release may add kinds that this one stores without showing. */
  kind: string;
  id: string;
}

/** One state of a record. A deleted one keeps its data for a time; then only the marker stays. */
export interface Revision extends RecordRef {
  changeId: string;
  updatedAt: Instant;
  deletedAt: Instant | null;
  data: object | null;
}

/** A revision as the server holds it. */
export interface SyncedRecord extends Revision {
  version: number;
}

/** A revision as a device holds it. */
export interface LocalRecord extends Revision {
  /** The server's version that this is or, while pending, that it was edited from. */
  version: number | null;
  /** Not yet answered by the server. The queue is the set of records with this mark. */
  pending: boolean;
  /** What the server sent while an edit was pending here. */
  incoming?: SyncedRecord;
  /** From a backup, and not yet seen by the server: its stamp, should it have to undo a deletion there. */
  restored?: Pick<Revision, 'changeId' | 'updatedAt'>;
  /** Why the server turned the last edit down, and what that edit said. */
  refusal?: { reason: string; data: object | null };
}

/** A record of a known kind that has not been deleted: what screens show. */
export interface Entry<K extends Kind> extends LocalRecord {
  kind: K;
  data: DataOf<K>;
}

/** Identifies a record across journals. Drafts are stored under it, so its format is fixed. */
export function getRecordKey({ journalId, kind, id }: RecordRef): string {
  return `${journalId}/${kind}/${id}`;
}

/** The photos that a record uses. Every kind names its own in `photoIds`. */
export function photoIdsOf({ kind, data }: Pick<Revision, 'kind' | 'data'>): string[] {
  const content = kind === 'replaced' ? (data as DataOf<'replaced'> | null)?.data : data;
  return (content as { photoIds?: string[] } | null | undefined)?.photoIds ?? [];
}

/** The day that a record is about, if its kind has one. */
export function dayOf({ kind, data }: { kind: Kind; data: object }): Day | undefined {
  const when = rulesOf(kind).when?.(data);
  return when?.includes('T') ? localDay(when) : when;
}

export function isDueForRemoval({ deletedAt, data }: Revision, now: number): boolean {
  if (deletedAt === null || data === null) return false;
  return now - Date.parse(deletedAt) >= DAYS_KEPT_AFTER_DELETION * DAY_MS;
}
