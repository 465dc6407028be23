// Every change that the user makes to a record goes through here. It is stamped and marked pending
// in the same write that stores it, so an edit is never on disk without being in the queue.
import { dequal } from 'dequal/lite';
import { toInstant } from '@/domain/days';
import { openJournalOf, PERSONAL } from '@/domain/journals';
import { Problem } from '@/domain/problem';
import { overwritesUnseen } from '@/domain/records/changes';
import { rulesOf, type DataOf, type Kind } from '@/domain/records/kinds';
import type { LocalRecord, RecordRef, Revision } from '@/domain/records/record';
import { stampAfter } from '@/domain/sync/stamps';
import type { RecordStore } from '@/services/records/recordStore';
import type { Services } from '@/services/services';
import type { Settings } from './settings';
import type { Watched } from './stored';

export type Content = Pick<Revision, 'data' | 'deletedAt'>;

export interface Edits {
  /** The time by the server's clock, as far as this device knows it. */
  correctedNow(): number;
  canEdit(journalId: string): boolean;
  /**
   * Checks and saves `changes` on top of the record as it is now, bringing it back if it was deleted.
   * `base` is the record as the user saw it. If someone has since changed one of the same fields,
   * their version is kept as a replaced one.
   */
  save<K extends Kind>(
    ref: RecordRef & { kind: K },
    changes: Partial<DataOf<K>>,
    base?: Partial<DataOf<K>>,
  ): Promise<void>;
  /** Moves records to Recently deleted. */
  remove(refs: readonly RecordRef[]): Promise<void>;
  undoRemove(refs: readonly RecordRef[]): Promise<void>;
  /** Leaves only the markers. */
  removeForGood(refs: readonly RecordRef[]): Promise<void>;
  /** The general form, for many records at once. `next` gives undefined to leave one alone. */
  revise<Item extends RecordRef>(
    items: readonly Item[],
    next: (current: LocalRecord | undefined, item: Item) => Content | undefined,
  ): Promise<void>;
}

export function createEdits(
  { crypto, system }: Services,
  records: RecordStore,
  settings: Watched<Settings>,
): Edits {
  const correctedNow = () => system.now() + settings.getState().clockOffsetMs;
  const canEdit = (journalId: string) =>
    journalId === PERSONAL || journalId === openJournalOf(settings.getState().journals)?.id;

  const revise: Edits['revise'] = (items, next) =>
    records.update(items, (current, item) => {
      const content = next(current, item);
      if (!content) return current;
      if (current?.deletedAt === content.deletedAt && dequal(current.data, content.data)) {
        return current;
      }
      const { journalId, kind, id } = item;
      if (!canEdit(journalId)) throw new Problem('This is a past journal, so it is read-only.');
      return {
        journalId,
        kind,
        id,
        changeId: crypto.uuid(),
        updatedAt: stampAfter(current, correctedNow()),
        deletedAt: content.deletedAt,
        data: content.data,
        version: current?.version ?? null,
        pending: true,
        ...(current?.incoming && { incoming: current.incoming }),
      };
    });

  const save: Edits['save'] = async (ref, changes, base) => {
    const collection = records.collection(ref.journalId, ref.kind);
    await collection.load();
    const replaced = { journalId: ref.journalId, kind: 'replaced', id: crypto.uuid() };
    return revise(base ? [replaced, ref] : [ref], (_, item) => {
      const current = collection.get(ref.id)?.data;
      if (item === replaced) {
        if (!current || !base || !overwritesUnseen(current, base, changes)) return undefined;
        const data = { kind: ref.kind, recordId: ref.id, data: current };
        return { data, deletedAt: toInstant(correctedNow()) };
      }
      const checked = rulesOf(ref.kind).schema.safeParse({ ...(current ?? base), ...changes });
      if (!checked.success) throw new Problem(checked.error.issues[0]?.message);
      return { data: checked.data, deletedAt: null };
    });
  };

  return {
    correctedNow,
    canEdit,
    revise,
    save,
    remove: (refs) =>
      revise(refs, (current) =>
        current?.deletedAt === null
          ? { data: current.data, deletedAt: toInstant(correctedNow()) }
          : undefined,
      ),
    undoRemove: (refs) =>
      revise(refs, (current) =>
        current?.data ? { data: current.data, deletedAt: null } : undefined,
      ),
    removeForGood: (refs) =>
      revise(
        refs,
        (current) =>
          current && { data: null, deletedAt: current.deletedAt ?? toInstant(correctedNow()) },
      ),
  };
}
