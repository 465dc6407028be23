import { randomUUID } from 'node:crypto';
import { toInstant } from '@/domain/days';
import { NO_ENTITLEMENT } from '@/domain/entitlement';
import { photoIdsOf } from '@/domain/records/record';
import { getRowKey, mergeChanges, rowsNeededFor } from '@/domain/sync/merge';
import { asSeenBy } from '@/domain/sync/secrecy';

// Kept outside the journals, so that restoring a backup gives out no version twice.
let lastVersion = 0;

/** One journal of the in-memory backend, as plain data that can be cloned. */
export function newJournal(id, ownerId) {
  return {
    id,
    ownerId,
    partnerId: null,
    partnerSeatTaken: false,
    invite: null,
    entitlement: NO_ENTITLEMENT,
    unlinkedAt: null,
    /** In the order of their versions. */
    rows: new Map(),
    /** Bytes by photo id and size. */
    files: new Map(),
  };
}

export function asCouple(journal, userId) {
  const { id, ownerId, partnerId, partnerSeatTaken, invite, entitlement, unlinkedAt } = journal;
  const isInvited = invite?.expiresAt > toInstant(Date.now());
  const openState = partnerSeatTaken ? 'linked' : isInvited ? 'invited' : 'none';
  const linkState = unlinkedAt ? 'unlinked' : openState;
  const seat = ownerId === userId ? 'owner' : 'partner';
  return { id, seat, ownerId, partnerId, linkState, entitlement, unlinkedAt };
}

function memberOf(journal, userId) {
  return { ...asCouple(journal, userId), partnerSeatTaken: journal.partnerSeatTaken };
}

function store({ rows }, row) {
  rows.delete(getRowKey(row));
  rows.set(getRowKey(row), row);
}

export function recordPhoto(journal, id) {
  const file = journal.files.get(id);
  const now = toInstant(Date.now());
  store(journal, {
    journalId: journal.id,
    kind: 'photo',
    id,
    changeId: randomUUID(),
    version: ++lastVersion,
    updatedAt: now,
    deletedAt: file ? null : now,
    data: file ? { thumb: !!file.thumb, full: !!file.full } : null,
  });
}

export function usesPhoto({ rows }, id) {
  return [...rows.values()].some((row) => photoIdsOf(row).includes(id));
}

export function takeChanges(journal, device, changes) {
  const { results, writes, version } = mergeChanges({
    member: memberOf(journal, device.userId),
    deviceId: device.id,
    now: Date.now(),
    version: lastVersion,
    rows: rowsNeededFor(changes).flatMap((ref) => journal.rows.get(getRowKey(ref)) ?? []),
    changes,
  });
  lastVersion = version;
  const overwritten = writes.flatMap((row) => journal.rows.get(getRowKey(row)) ?? []);
  writes.sort((a, b) => a.version - b.version).forEach((row) => store(journal, row));
  for (const id of overwritten.flatMap(photoIdsOf)) {
    if (!usesPhoto(journal, id) && journal.files.delete(id)) recordPhoto(journal, id);
  }
  return results;
}

export function recordsAfter(journal, userId, version) {
  const member = memberOf(journal, userId);
  const findAnswer = (id) => journal.rows.get(getRowKey({ kind: 'gameAnswer', id }));
  return [...journal.rows.values()]
    .filter((row) => row.version > version)
    .map(({ deviceId, earlierChangeIds, wasClamped, ...record }) =>
      asSeenBy(member, record, findAnswer),
    );
}
