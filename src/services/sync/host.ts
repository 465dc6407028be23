import { openJournalOf, PERSONAL, type CoupleJournal } from '@/domain/journals';
import type { Couple } from '@/domain/sync/protocol';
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
  beforePage(couples: Couple[], clock: ClockReading): Promise<void>;
  /** Comes once they are on disk. */
  afterPage(cursor: string, hasMore: boolean): Promise<void>;
  /** Removes the photos that no record uses. Called only while no record is on its way. */
  sweep(): Promise<void>;
  /** The engine's `progress` may have changed. */
  onProgress(): void;
}

export function takesChanges(host: SyncHost, journalId: string): boolean {
  return journalId === PERSONAL || journalId === openJournalOf(host.journals())?.id;
}
