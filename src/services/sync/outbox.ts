import { getRecordKey, type LocalRecord } from '@/domain/records/record';
import { takesChanges, type SyncHost } from './host';
import { isHeldBack } from './vaultRules';

/** An index of the records that are pending or refused, so that no save has to look for them. */
export class Outbox {
  private readonly pendingByJournal = new Map<string, Map<string, LocalRecord>>();
  private readonly refusedRecords = new Map<string, LocalRecord>();

  constructor(private readonly host: SyncHost) {}

  note(record: LocalRecord): void {
    const key = getRecordKey(record);
    const pending = this.pendingByJournal.get(record.journalId) ?? new Map<string, LocalRecord>();
    this.pendingByJournal.set(record.journalId, pending);
    if (record.pending) pending.set(key, record);
    else pending.delete(key);
    if (record.refusal) this.refusedRecords.set(key, record);
    else this.refusedRecords.delete(key);
  }

  /** What is ready to be sent. */
  waiting(): LocalRecord[] {
    return [...this.pendingByJournal]
      .filter(([journalId]) => takesChanges(this.host, journalId))
      .flatMap(([, pending]) => [...pending.values()])
      .filter((record) => !isHeldBack(record, this.host.records));
  }

  refused(): LocalRecord[] {
    return [...this.refusedRecords.values()];
  }
}
