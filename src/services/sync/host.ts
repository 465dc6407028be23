import { openJournalOf, PERSONAL, type CoupleJournal } from '@/domain/journals';
import type { PullReply } from '@/domain/sync/protocol';
import type { ClockReading } from '@/domain/sync/stamps';
import type { BackendSession } from '../backend/backend';
import type { System } from '../device/system';
import type { PhotoStore } from '../photoStore';
import type { RecordStore } from '../records/recordStore';

/** What the engine needs from the app that it runs in. */
export interface SyncHost {
  records: RecordStore;
  photos: PhotoStore;
  system: System;
  session(): Promise<BackendSession>;
  journals(): readonly CoupleJournal[];
  cursor(): string | null;
  /** Comes before a page's records are stored. */
  beforePage(page: PullReply, clock: ClockReading): Promise<void>;
  /** Comes once they are on disk. */
  afterPage(page: PullReply): Promise<void>;
  /** Removes expired records and unused photos. Called only while no record is on its way. */
  tidy(now: number): Promise<void>;
  /** The engine's `progress` may have changed. */
  onProgress(): void;
}

export function takesChanges(host: SyncHost, journalId: string): boolean {
  return journalId === PERSONAL || journalId === openJournalOf(host.journals())?.id;
}

/** An unlinked journal still takes the photos of its records, so that both members keep them. */
export function takesPhotos(host: SyncHost, journalId: string): boolean {
  const journal = host.journals().find(({ id }) => id === journalId);
  return takesChanges(host, journalId) || journal?.linkState === 'unlinked';
}
