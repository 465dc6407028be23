import pLimit from 'p-limit';
import type { Kind } from '@/domain/records/kinds';
import type { Entry, LocalRecord, RecordRef } from '@/domain/records/record';
import type { KeyValueStorage } from '../device/storage';
import { Collection, RECORDS_KEY, type Revisions } from './collection';

/** Gives a record's next state: the same object leaves it alone, and undefined removes it. */
type Reviser<Item> = (current: LocalRecord | undefined, item: Item) => LocalRecord | undefined;

type Listener = (written: LocalRecord[]) => void;

/** Every record on this device. A collection is read only once something asks for it. */
export class RecordStore {
  private readonly collections = new Map<string, Collection>();
  private readonly listeners = new Set<Listener>();
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keysAtLaunch: readonly string[],
  ) {
    for (const key of keysAtLaunch) {
      const [, journalId, kind] = key.split('/');
      if (key.startsWith(RECORDS_KEY) && journalId && kind) this.collection(journalId, kind);
    }
  }

  /** It may not be loaded yet. */
  collection(journalId: string, kind: string): Collection {
    const key = `${journalId}/${kind}`;
    let collection = this.collections.get(key);
    if (!collection) {
      collection = new Collection(this.storage, this.keysAtLaunch, journalId, kind);
      this.collections.set(key, collection);
    }
    return collection;
  }

  /** Every collection that may hold a record. They may not be loaded yet. */
  everyCollection(journalId?: string): Collection[] {
    const all = [...this.collections.values()];
    return journalId ? all.filter((collection) => collection.journalId === journalId) : all;
  }

  /** Those not deleted, latest first. */
  async entries<K extends Kind>(journalId: string, kind: K): Promise<readonly Entry<K>[]> {
    const collection = this.collection(journalId, kind);
    await collection.load();
    return collection.entries() as readonly Entry<K>[];
  }

  /** Deleted or not. */
  async get({ journalId, kind, id }: RecordRef): Promise<LocalRecord | undefined> {
    const collection = this.collection(journalId, kind);
    await collection.load();
    return collection.get(id);
  }

  /** Every record of one journal, or of all, deleted ones included. */
  async all(journalId?: string): Promise<LocalRecord[]> {
    // One at a time, so that the screen stays responsive in between.
    for (const collection of this.everyCollection(journalId)) await collection.load();
    return this.everyCollection(journalId).flatMap((collection) => collection.all());
  }

  /** Whether some stored records could not be read. Known for certain after `all`. */
  isDamaged(): boolean {
    return this.everyCollection().some(({ status }) => status === 'damaged');
  }

  /** Reads, revises and stores records with no other write in between. */
  update<Item extends RecordRef>(items: readonly Item[], revise: Reviser<Item>): Promise<void> {
    return this.inTurn(async () => {
      const plan = new Map<Collection, Revisions>();
      for (const item of items) {
        const collection = this.collection(item.journalId, item.kind);
        let revisions = plan.get(collection);
        if (!revisions) {
          await collection.load();
          plan.set(collection, (revisions = new Map()));
        }
        const current = revisions.has(item.id) ? revisions.get(item.id) : collection.get(item.id);
        const next = revise(current, item);
        if (next !== current) revisions.set(item.id, next);
      }
      const changed = [...plan].filter(([, revisions]) => revisions.size > 0);
      const written: LocalRecord[] = [];
      try {
        for (const [collection, revisions] of changed) {
          await collection.write(revisions, (record) => written.push(record));
        }
      } finally {
        if (changed.length > 0) this.listeners.forEach((listener) => listener(written));
      }
    });
  }

  /** Hears of every write, local or synced, once it is on disk. */
  subscribe(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
