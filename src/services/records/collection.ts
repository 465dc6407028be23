// The records of one kind in one journal. Each record stays in one bounded chunk for good, so a
// save is a single write. Memory changes only after the disk has, and a chunk that can't be read
// is never written.
import { isKind, rulesOf } from '@/domain/records/kinds';
import type { LocalRecord } from '@/domain/records/record';
import { compareText } from '@/domain/text';
import type { KeyValueStorage } from '../device/storage';
import { insertSorted } from './insertSorted';

// With the limit on a record's length, this keeps a chunk under Android's 2 MB for one value.
const RECORDS_PER_CHUNK = 32;

// Parsing this many takes a few milliseconds, so touches are handled between two reads.
const CHUNKS_PER_READ = 32;

export const RECORDS_KEY = 'records/';

/** `damaged`: some chunks hold no readable records. `failed`: storage gave an error; try again. */
export type LoadStatus = 'loading' | 'ready' | 'damaged' | 'failed';

/** A record's next state by its id; undefined removes it. */
export type Revisions = Map<string, LocalRecord | undefined>;

function parseChunk(text: string | null): LocalRecord[] | undefined {
  try {
    const records = JSON.parse(text ?? '') as LocalRecord[];
    return records.every(({ id }) => typeof id === 'string') ? records : undefined;
  } catch {
    return undefined;
  }
}

export class Collection {
  status: LoadStatus = 'loading';
  private readonly prefix: string;
  private readonly records = new Map<string, LocalRecord>();
  private readonly chunks = new Map<number, LocalRecord[]>();
  private readonly chunkOf = new Map<string, number>();
  private lastChunk = -1;
  private loading: Promise<void> | undefined;
  private sorted: readonly LocalRecord[] = [];
  private readonly unsorted = new Set<string>();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keysAtLaunch: readonly string[],
    readonly journalId: string,
    readonly kind: string,
  ) {
    this.prefix = `${RECORDS_KEY}${journalId}/${kind}/`;
    if (!keysAtLaunch.some((key) => key.startsWith(this.prefix))) {
      this.status = 'ready';
      this.loading = Promise.resolve();
    }
  }

  load(): Promise<void> {
    return (this.loading ??= this.readChunks()
      .catch((error: unknown) => {
        this.status = 'failed';
        this.loading = undefined;
        throw error;
      })
      .finally(() => this.announce()));
  }

  /** Deleted or not. */
  get(id: string): LocalRecord | undefined {
    return this.records.get(id);
  }

  /** Deleted ones included. */
  all(): LocalRecord[] {
    return Array.from(this.records.values());
  }

  /** Those not deleted, latest first. The same array until something changes. */
  entries = (): readonly LocalRecord[] => {
    if (this.unsorted.size === 0) return this.sorted;
    const when = isKind(this.kind) ? rulesOf(this.kind).when : undefined;
    const arrivals = Array.from(this.unsorted, (id) => this.records.get(id));
    this.sorted = insertSorted(
      this.sorted.filter(({ id }) => !this.unsorted.has(id)),
      arrivals.filter((record): record is LocalRecord => record?.deletedAt === null),
      (a, b) =>
        (when && a.data && b.data ? compareText(when(b.data), when(a.data)) : 0) ||
        compareText(b.updatedAt, a.updatedAt) ||
        compareText(a.id, b.id),
    );
    this.unsorted.clear();
    return this.sorted;
  };

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** The record store calls this, one write at a time and only once loaded. */
  async write(revisions: Revisions, onStored: (record: LocalRecord) => void): Promise<void> {
    try {
      for (const [number, revised] of this.assignChunks(revisions)) {
        const kept = this.chunks.get(number)?.filter(({ id }) => !revised.has(id)) ?? [];
        const written = [...revised.values()].filter((record) => record !== undefined);
        const chunk = [...kept, ...written];
        const key = this.prefix + number;
        await (chunk.length > 0
          ? this.storage.write(key, JSON.stringify(chunk))
          : this.storage.remove([key]));
        this.chunks.set(number, chunk);
        this.lastChunk = Math.max(this.lastChunk, number);
        revised.forEach((record, id) => this.remember(id, record, number));
        written.forEach(onStored);
      }
    } finally {
      this.announce();
    }
  }

  private assignChunks(revisions: Revisions): Map<number, Revisions> {
    const byChunk = new Map<number, Revisions>();
    let filling = this.lastChunk;
    let room = RECORDS_PER_CHUNK - (this.chunks.get(filling)?.length ?? RECORDS_PER_CHUNK);
    for (const [id, record] of revisions) {
      let number = this.chunkOf.get(id);
      if (number === undefined) {
        if (room <= 0) [filling, room] = [filling + 1, RECORDS_PER_CHUNK];
        number = filling;
        room--;
      }
      byChunk.set(number, (byChunk.get(number) ?? new Map()).set(id, record));
    }
    return byChunk;
  }

  private async readChunks(): Promise<void> {
    const keys = this.keysAtLaunch.filter((key) => key.startsWith(this.prefix));
    const chunks: (LocalRecord[] | undefined)[] = [];
    for (let start = 0; start < keys.length; start += CHUNKS_PER_READ) {
      const texts = await this.storage.read(keys.slice(start, start + CHUNKS_PER_READ));
      chunks.push(...texts.map(parseChunk));
    }
    this.status = 'ready';
    keys.forEach((key, index) => {
      const number = Number(key.slice(this.prefix.length));
      const chunk = chunks[index];
      this.lastChunk = Math.max(this.lastChunk, number);
      if (chunk) this.chunks.set(number, chunk);
      else this.status = 'damaged';
      chunk?.forEach((record) => this.remember(record.id, record, number));
    });
  }

  private remember(id: string, record: LocalRecord | undefined, chunk: number): void {
    this.unsorted.add(id);
    if (record) {
      this.records.set(id, record);
      this.chunkOf.set(id, chunk);
    } else {
      this.records.delete(id);
      this.chunkOf.delete(id);
    }
  }

  private announce(): void {
    this.listeners.forEach((listener) => listener());
  }
}
