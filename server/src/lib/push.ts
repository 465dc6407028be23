// A push is read, merged by the domain's rules and stored. The usual one takes two statements and no
// transaction. One that meets another writer, starts a journal or frees a photo runs under locks.
import { PERSONAL } from '@/domain/journals';
import { photoIdsOf } from '@/domain/records/record';
import { checkChange, refused } from '@/domain/sync/checkChange';
import { getRowKey, mergeChanges, rowsNeededFor, type JournalRow } from '@/domain/sync/merge';
import { LIMITS, type Change, type ChangeResult } from '@/domain/sync/protocol';
import { JOURNAL_NOT_HELD } from '@/domain/sync/standing';
import { MEGABYTE } from '@/domain/units';
import type { Sql } from './database';
import type { Caller } from './devices';
import {
  isOpenCouple,
  lockAccount,
  lockHoldings,
  membersOf,
  TOO_MANY_JOURNALS,
  type Holding,
} from './journals';
import { discardUnusedPhotos } from './photoRemoval';
import { parsed, readExcerpt, storeRows, versionBase, type Excerpt, type Stored } from './records';
import type { Resources } from './resources';

interface Plan {
  results: ChangeResult[];
  writes: JournalRow[];
  overwritten: Stored<JournalRow>[];
  /** Photos that the overwritten rows used and the written ones don't. */
  freedPhotoIds: string[];
}

const isChange = (item: Change | ChangeResult): item is Change => !('status' in item);

/** Puts each result in the place of its change. */
function fillIn(
  items: readonly (Change | ChangeResult)[],
  nextResultFor: (change: Change) => ChangeResult | undefined,
): ChangeResult[] {
  return items.flatMap((item) => (isChange(item) ? (nextResultFor(item) ?? []) : item));
}

function plan({ settings }: Resources, caller: Caller, journal: Excerpt, changes: Change[]): Plan {
  const stored = new Map(journal.rows.map((row) => [getRowKey(row), row]));
  const limit = settings.TEXT_MB_PER_JOURNAL;
  const admitted = changes.map((change) =>
    journal.textSize >= limit * MEGABYTE && !stored.has(getRowKey(change))
      ? refused(change.changeId, `A journal holds at most ${limit} MB of text.`)
      : change,
  );
  const { results, writes } = mergeChanges({
    member: journal,
    deviceId: caller.deviceId,
    now: Date.now(),
    version: versionBase(journal),
    rows: journal.rows.map(parsed),
    changes: admitted.filter(isChange),
  });
  const overwritten = writes.flatMap((row) => stored.get(getRowKey(row)) ?? []);
  const stillUsed = new Set(writes.flatMap(photoIdsOf));
  const usedBefore = overwritten.map(parsed).flatMap(photoIdsOf);
  return {
    results: fillIn(admitted, () => results.shift()),
    writes,
    overwritten,
    freedPhotoIds: usedBefore.filter((id) => !stillUsed.has(id)),
  };
}

/** Returns the reason, if this user can't start it. */
async function startJournal(
  tx: Sql,
  userId: string,
  holdings: Holding[],
  coupleId: string,
): Promise<string | undefined> {
  if (holdings.some(isOpenCouple)) {
    return 'Your account already has an open couple journal. Unlink it to start another.';
  }
  if (holdings.length >= LIMITS.journalsPerAccount) return TOO_MANY_JOURNALS;
  await tx.query(
    'insert into journals (couple_id, owner_id) values ($1, $2) on conflict do nothing',
    [coupleId, userId],
  );
  return undefined;
}

async function pushUnderLock(
  resources: Resources,
  caller: Caller,
  journalId: string,
  changes: Change[],
): Promise<ChangeResult[]> {
  const { userId } = caller;
  const refuseAll = (reason: string) => changes.map(({ changeId }) => refused(changeId, reason));
  return resources.db.transaction(async (tx) => {
    await lockAccount(tx, userId);
    const holdings = await lockHoldings(tx, userId);
    const isNew = !holdings.some(({ id }) => id === journalId);
    if (isNew && changes.some(({ kind }) => kind === 'couple')) {
      const reason = await startJournal(tx, userId, holdings, journalId);
      if (reason) return refuseAll(reason);
    }
    const journal = await readExcerpt(tx, userId, journalId, rowsNeededFor(changes));
    if (!journal) return refuseAll(JOURNAL_NOT_HELD);

    const planned = plan(resources, caller, journal, changes);
    const isStored = await storeRows(tx, journal, planned.writes, planned.overwritten);
    if (!isStored) throw new Error('A journal changed under its lock');
    await discardUnusedPhotos(resources, tx, journal.key, planned.freedPhotoIds);
    tx.afterCommit(() => resources.wakeups.wake(membersOf(journal)));
    return planned.results;
  });
}

async function pushToJournal(
  resources: Resources,
  caller: Caller,
  journalId: string,
  changes: Change[],
): Promise<ChangeResult[]> {
  const { db, wakeups } = resources;
  const journal = await readExcerpt(db, caller.userId, journalId, rowsNeededFor(changes));
  if (journal) {
    const { results, writes, overwritten, freedPhotoIds } = plan(
      resources,
      caller,
      journal,
      changes,
    );
    const isDone =
      writes.length === 0 ||
      (freedPhotoIds.length === 0 && (await storeRows(db, journal, writes, overwritten)));
    if (isDone) {
      // A repeat wakes pulls too: the instance that took it first may have died before it could.
      wakeups.wake(membersOf(journal));
      return results;
    }
  }
  return pushUnderLock(resources, caller, journalId, changes);
}

/** One result for each change, in their order. */
export async function push(
  resources: Resources,
  caller: Caller,
  sent: readonly unknown[],
): Promise<ChangeResult[]> {
  const checked = sent.map(checkChange);
  const changes = checked.filter(isChange);
  const results = new Map<string, ChangeResult[]>();
  for (const journalId of new Set(changes.map((change) => change.journalId))) {
    const ownChanges = changes.filter((change) => change.journalId === journalId);
    // Taking turns is cheaper than meeting in the database, and keeps its connections free.
    const line = journalId === PERSONAL ? `${PERSONAL} ${caller.userId}` : journalId;
    const send = () => pushToJournal(resources, caller, journalId, ownChanges);
    results.set(journalId, await resources.takeTurn(line, send));
  }
  return fillIn(checked, ({ journalId }) => results.get(journalId)?.shift());
}
