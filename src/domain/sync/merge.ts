// How a journal takes pushed changes. The later edit stands, and text that loses to an edit made
// without seeing it is kept as a `replaced` record. Taking a change twice changes nothing.
import { dequal } from 'dequal/lite';
import { toInstant } from '../days';
import type { DataOf } from '../records/kinds';
import type { RecordRef, Revision, SyncedRecord } from '../records/record';
import { refused } from './checkChange';
import { API_ERRORS } from './errors';
import type { Change, ChangeResult } from './protocol';
import {
  asSeenBy,
  gameRecordId,
  holdsSeatOf,
  isGameRecord,
  isRevealed,
  roundIds,
  type Membership,
} from './secrecy';
import { clampStamp, isLater } from './stamps';

// A repeat from further back is taken as a crossed edit, which loses nothing either.
const REMEMBERED_CHANGES = 16;

export interface JournalRow extends SyncedRecord {
  deviceId: string;
  /** The changes that stood here before, latest first. */
  earlierChangeIds: string[];
  /** Its `updatedAt` was in the future, and was replaced with the time of its arrival. */
  wasClamped: boolean;
}

interface MergeInput {
  member: Membership;
  deviceId: string;
  now: number;
  /** The journal's version counter. */
  version: number;
  /** Those of `rowsNeededFor(changes)` that exist. */
  rows: Iterable<JournalRow>;
  /** Changes to this one journal that passed `checkChange`. */
  changes: readonly Change[];
}

interface MergeOutcome {
  /** In the order of the changes. */
  results: ChangeResult[];
  writes: JournalRow[];
  version: number;
}

type RowRef = Pick<RecordRef, 'kind' | 'id'>;

/** Identifies a row within its journal. */
export const getRowKey = ({ kind, id }: RowRef): string => `${kind}/${id}`;

export function rowsNeededFor(changes: readonly Change[]): RowRef[] {
  return changes.flatMap(({ kind, id, changeId }) =>
    kind === 'gameAnswer'
      ? roundIds(id).map((answerId) => ({ kind, id: answerId }))
      : [
          { kind, id },
          { kind: 'replaced', id: changeId },
        ],
  );
}

export function mergeChanges(input: MergeInput): MergeOutcome {
  const { member, deviceId, now } = input;
  const rows = new Map(Array.from(input.rows, (row) => [getRowKey(row), row]));
  const writes = new Map<string, JournalRow>();
  let { version } = input;

  const findAnswer = (id: string) => rows.get(getRowKey({ kind: 'gameAnswer', id }));

  function write(row: Omit<JournalRow, 'version'>): JournalRow {
    const written = { ...row, version: ++version };
    rows.set(getRowKey(row), written);
    writes.set(getRowKey(row), written);
    return written;
  }

  function shown(row: JournalRow): SyncedRecord {
    const { deviceId, earlierChangeIds, wasClamped, ...record } = row;
    return asSeenBy(member, record, findAnswer);
  }

  function applied({ changeId, updatedAt }: Change, row: JournalRow): ChangeResult {
    if (row.changeId !== changeId) return { changeId, status: 'applied', current: shown(row) };
    const restamped = row.updatedAt !== updatedAt && { updatedAt: row.updatedAt };
    return { changeId, status: 'applied', version: row.version, ...restamped };
  }

  function keepLoser(loser: Revision, winner: Revision): void {
    // Both members are shown a replaced version, so it never holds a game answer.
    if (loser.deletedAt || isGameRecord(loser) || dequal(loser.data, winner.data)) return;
    const stamp = toInstant(now);
    write({
      journalId: loser.journalId,
      kind: 'replaced',
      id: loser.changeId,
      changeId: loser.changeId,
      updatedAt: stamp,
      deletedAt: stamp,
      data: { kind: loser.kind, recordId: loser.id, data: loser.data },
      deviceId,
      earlierChangeIds: [],
      wasClamped: false,
    });
  }

  function gameRefusal(change: Change, isConcurrent: boolean): string | undefined {
    if (!isGameRecord(change)) return undefined;
    const data = change.data as DataOf<'gameAnswer'> | null;
    const ownIds = data ? [gameRecordId(data.date, data.seat)] : roundIds(change.id);
    if (!ownIds.includes(change.id)) return 'The id of a game record is its date and seat.';
    if (!holdsSeatOf(change.id, member)) return 'Only your partner can play their side.';
    if (change.kind === 'gameMark') return undefined;
    if (data && !(data.answer && data.guess)) return 'Give both an answer and a guess.';
    if (isRevealed(change.id, findAnswer)) return "An answer can't be changed after the reveal.";
    // With no replaced version to keep the other in, the first answer to arrive stands.
    return isConcurrent ? 'You already answered this one.' : undefined;
  }

  function take(change: Change): ChangeResult {
    const { baseVersion, ...revision } = change;
    const { changeId } = change;
    const current = rows.get(getRowKey(change));
    const earlier = current ? [current.changeId, ...current.earlierChangeIds] : [];
    if (current && earlier.includes(changeId)) return applied(change, current);
    if (current && rows.has(getRowKey({ kind: 'replaced', id: changeId }))) {
      return { changeId, status: 'superseded', current: shown(current) };
    }
    if (member.linkState === 'unlinked') return refused(changeId, API_ERRORS.journal_closed[1]);

    revision.updatedAt = clampStamp(revision.updatedAt, current, now);
    revision.deletedAt &&= clampStamp(revision.deletedAt, undefined, now);
    const wasClamped = revision.updatedAt !== change.updatedAt;
    // `updatedAt` orders the changes of one device, unless it was clamped: a delayed request then
    // gets a later timestamp than the edits that followed it.
    const isSequential = current?.deviceId === deviceId && !wasClamped && !current.wasClamped;
    // A base above the current version is one that a restore took back, and it followed this row.
    const isUnseen = !!current && current.version > (baseVersion ?? 0);
    const isConcurrent = isUnseen && !isSequential;
    const reason = gameRefusal(change, isConcurrent);
    if (reason)
      return { ...refused(changeId, reason), ...(current && { current: shown(current) }) };

    if (current && !isLater(revision, current)) {
      if (!isSequential) keepLoser(revision, current);
      return { changeId, status: 'superseded', current: shown(current) };
    }

    if (isConcurrent) keepLoser(current, revision);
    const earlierChangeIds = earlier.slice(0, REMEMBERED_CHANGES);
    const row = write({ ...revision, deviceId, earlierChangeIds, wasClamped });
    if (row.kind === 'gameAnswer' && isRevealed(row.id, findAnswer)) {
      // The first answer went out without its text. A new version sends it again.
      const first = roundIds(row.id)
        .map(findAnswer)
        .find((answer) => answer !== row);
      if (first) write(first);
    }
    return applied(change, row);
  }

  const results = input.changes.map(take);
  return { results, writes: [...writes.values()], version };
}
