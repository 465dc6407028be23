// Which photos have to move. Nothing about transfers is stored: they follow from what the records
// use, which files are here and what the server's `photo` records say, so they resume after a kill.
import { PHOTO_SIZES, type PhotoSize } from '@/domain/photos';
import type { DataOf } from '@/domain/records/kinds';
import { getRecordKey, photoIdsOf, type LocalRecord } from '@/domain/records/record';
import type { UploadQuery } from '@/domain/sync/protocol';
import type { RecordStore } from '../records/recordStore';
import { takesChanges, takesPhotos, type SyncHost } from './host';
import { isHeldBack, photoHiddenBy } from './vaultRules';

/** How the last try at one file went. It counts until the server says something new of the photo. */
type Attempt = 'sending' | 'sent' | 'failed' | { refusal: string };

/** One photo in one journal. */
interface Use {
  journalId: string;
  id: string;
  users: Map<string, LocalRecord>;
  attempts: Partial<Record<PhotoSize, Attempt>>;
}

export interface Transfer extends UploadQuery {
  direction: 'up' | 'down';
  /** False for an upload whose record the server hasn't taken yet. */
  isReady: boolean;
  attempts: Use['attempts'];
}

type FilesHere = Record<PhotoSize, ReadonlySet<string>>;

export function sizesOnServer(loaded: RecordStore, journalId: string, id: string): DataOf<'photo'> {
  const held = loaded.collection(journalId, 'photo').get(id)?.data;
  return { thumb: false, full: false, ...held };
}

export class PhotoLedger {
  /** Whether `transfers` may give something other than it last did. */
  hasNews = false;
  /** Whether some file may have lost its last record. */
  hasLeftovers = true;
  /** Plain photos that went to the vault, by the record that took them there. */
  private readonly hiddenByRecord = new Map<string, string>();
  private readonly uses = new Map<string, Use>();
  private readonly usesByRecord = new Map<string, Use[]>();
  private readonly unsettled = new Set<Use>();

  constructor(private readonly host: SyncHost) {}

  note(record: LocalRecord): void {
    if (record.kind === 'photo') return this.notePhoto(record);
    const key = getRecordKey(record);
    const hiddenId = photoHiddenBy(record);
    if (hiddenId) this.hiddenByRecord.set(key, hiddenId);
    else this.hiddenByRecord.delete(key);
    this.hasNews ||= hiddenId !== null;

    const before = this.usesByRecord.get(key) ?? [];
    const now = photoIdsOf(record).map((id) => this.useOf(record.journalId, id));
    if (before.length + now.length === 0) return;
    this.usesByRecord.set(key, now);
    before.forEach(({ users }) => users.delete(key));
    now.forEach(({ users }) => users.set(key, record));
    now.forEach((use) => this.unsettled.add(use));
    this.hasLeftovers ||= before.some(({ users }) => users.size === 0);
    this.hasNews = true;
  }

  hidden(): Set<string> {
    return new Set(this.hiddenByRecord.values());
  }

  /** Looks at every photo afresh. */
  forgetAttempts(): void {
    for (const use of this.uses.values()) {
      use.attempts = {};
      this.unsettled.add(use);
    }
    this.hasNews = true;
  }

  transfers(here: FilesHere): Transfer[] {
    const hidden = this.hidden();
    return [...this.unsettled]
      .filter(({ journalId, id }) => !hidden.has(id) && takesPhotos(this.host, journalId))
      .flatMap((use) => this.transfersOf(use, here));
  }

  private transfersOf(use: Use, here: FilesHere): Transfer[] {
    const { host } = this;
    const { journalId, id, attempts } = use;
    const held = sizesOnServer(host.records, journalId, id);
    const isComplete = PHOTO_SIZES.every((size) => held[size] && here[size].has(id));
    if (isComplete || use.users.size === 0) this.unsettled.delete(use);
    const users = [...use.users.values()].filter((user) => !isHeldBack(user, host.records));
    if (users.length === 0) return [];

    // Under a refused edit the server has an earlier version, which may use the photo too.
    const isQueued = ({ pending }: LocalRecord) => pending && takesChanges(host, journalId);
    const isReady = users.some((user) => (user.version ?? user.incoming) && !isQueued(user));
    return PHOTO_SIZES.flatMap((size): Transfer[] => {
      const file = { journalId, id, size, attempts };
      if (!here[size].has(id))
        return held[size] ? [{ ...file, direction: 'down', isReady: true }] : [];
      if (held[size] || attempts[size] === 'sent') return [];
      return isReady || users.some(isQueued) ? [{ ...file, direction: 'up', isReady }] : [];
    });
  }

  private notePhoto({ journalId, id, data }: LocalRecord): void {
    const use = this.useOf(journalId, id);
    const storedSizes = PHOTO_SIZES.filter((size) => (data as DataOf<'photo'> | null)?.[size]);
    const isOwnUpload = (size: PhotoSize) =>
      use.attempts[size] === 'sending' || use.attempts[size] === 'sent';
    // A record that lists only this device's uploads needs no new transfer plan.
    if (storedSizes.length > 0 && storedSizes.every(isOwnUpload)) return;
    use.attempts = {};
    this.unsettled.add(use);
    this.hasNews = true;
  }

  private useOf(journalId: string, id: string): Use {
    const key = getRecordKey({ journalId, kind: 'photo', id });
    const use = this.uses.get(key) ?? { journalId, id, users: new Map(), attempts: {} };
    this.uses.set(key, use);
    return use;
  }
}
