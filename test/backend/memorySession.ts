import { DAY_MS, toInstant } from '@/domain/days';
import { NO_ENTITLEMENT } from '@/domain/entitlement';
import { PERSONAL } from '@/domain/journals';
import { hasSignature, JPEG_SIGNATURE, SEALED_SIGNATURE } from '@/domain/photos';
import { checkChange, refused } from '@/domain/sync/checkChange';
import { INVITE_ALPHABET, INVITE_CODE_LENGTH, LIMITS } from '@/domain/sync/protocol';
import { JOURNAL_NOT_HELD } from '@/domain/sync/standing';
import { apiProblem } from '@/services/backend/backend';
import { drawCode } from '../../server/src/lib/secrets';
import {
  asCouple,
  newJournal,
  recordPhoto,
  recordsAfter,
  takeChanges,
  usesPhoto,
} from './memoryJournal';

export function refuse(code) {
  throw apiProblem(code);
}

function parseCursor(since) {
  try {
    return JSON.parse(since ?? '{}');
  } catch {
    return refuse('invalid_request');
  }
}

/** What one signed-in device may do to the in-memory backend's data. No call here waits. */
export function memorySession(db, device) {
  const { userId } = device;
  const held = () => db.journals.filter((j) => j.ownerId === userId || j.partnerId === userId);
  const find = (id) => held().find((journal) => journal.id === id);
  const holding = (id) => find(id) ?? refuse('not_found');
  const openCouple = () => held().find(({ id, unlinkedAt }) => id !== PERSONAL && !unlinkedAt);
  const ownDevices = () => db.devices.filter((other) => other.userId === userId);
  const change = (journal, fields) => asCouple(Object.assign(journal, fields), userId);

  function ownedAndOpen(id) {
    const journal = holding(id);
    if (journal.ownerId !== userId) refuse('owner_only');
    return journal.unlinkedAt ? refuse('journal_closed') : journal;
  }

  function close(journal) {
    const unlinkedAt = journal.unlinkedAt ?? toInstant(Date.now());
    return change(journal, { unlinkedAt, invite: null, entitlement: NO_ENTITLEMENT });
  }

  function giveUp(journal) {
    journal[`${close(journal).seat}Id`] = null;
    db.journals = db.journals.filter(({ ownerId, partnerId }) => ownerId || partnerId);
  }

  function pushTo(id, changes) {
    const isNew =
      changes.some(({ kind }) => kind === 'couple') && !db.journals.some((j) => j.id === id);
    if (isNew && !openCouple()) db.journals.push(newJournal(id, userId));
    return find(id)
      ? takeChanges(find(id), device, changes)
      : changes.map(({ changeId }) => refused(changeId, JOURNAL_NOT_HELD));
  }

  return {
    push(sent) {
      if (sent.length > LIMITS.changesPerPush) refuse('too_large');
      const items = sent.map(checkChange);
      const results = new Map();
      for (const id of new Set(items.flatMap(({ journalId }) => journalId ?? []))) {
        results.set(
          id,
          pushTo(
            id,
            items.filter(({ journalId }) => journalId === id),
          ),
        );
      }
      return items.map((item) => (item.status ? item : results.get(item.journalId).shift()));
    },
    pull(since) {
      const from = parseCursor(since);
      const restarted = since !== null && from.copy !== db.copy;
      const at = { ...(!restarted && from.at) };
      const news = held().flatMap((journal) => recordsAfter(journal, userId, at[journal.id] ?? 0));
      const records = news.slice(0, db.recordsPerPull);
      records.forEach(({ journalId, version }) => (at[journalId] = version));
      const couples = held().flatMap((j) => (j.id === PERSONAL ? [] : asCouple(j, userId)));
      return {
        records,
        couples,
        cursor: JSON.stringify({ copy: db.copy, at, couples }),
        hasMore: news.length > records.length,
        serverTime: toInstant(Date.now()),
        restarted,
      };
    },

    upload({ journalId, id, size }, bytes) {
      const journal = holding(journalId);
      const isSealed = journalId === PERSONAL && hasSignature(bytes, SEALED_SIGNATURE);
      if (bytes.length > LIMITS.photoBytes) refuse('too_large');
      if (!isSealed && !hasSignature(bytes, JPEG_SIGNATURE)) refuse('not_a_photo');
      if (journal.unlinkedAt && !usesPhoto(journal, id)) refuse('journal_closed');
      if (journal.files.get(id)?.[size]) return;
      journal.files.set(id, { ...journal.files.get(id), [size]: bytes.slice() });
      recordPhoto(journal, id);
    },
    download: ({ id, size }) =>
      held()
        .map(({ files }) => files.get(id)?.[size])
        .find(Boolean) ?? refuse('not_found'),

    invite(coupleId, entitlement) {
      const journal = ownedAndOpen(coupleId);
      if (journal.partnerSeatTaken) refuse('already_linked');
      const code = drawCode(INVITE_ALPHABET, INVITE_CODE_LENGTH);
      const expiresAt = toInstant(Date.now() + DAY_MS);
      change(journal, { entitlement, invite: { code, expiresAt } });
      return { code, expiresAt, url: `https://fondays.test/invite/${code}` };
    },
    cancelInvite: (coupleId) => change(ownedAndOpen(coupleId), { invite: null }),
    accept(code) {
      const own = openCouple();
      if (own?.partnerSeatTaken) refuse('already_linked');
      const journal = db.journals.find(({ invite }) => invite?.code === code);
      if (!journal || asCouple(journal).linkState !== 'invited') refuse('invite_invalid');
      if (journal === own) refuse('own_invite');
      if (own) close(own);
      return change(journal, { partnerId: userId, partnerSeatTaken: true, invite: null });
    },
    reportEntitlement: (coupleId, entitlement) => change(ownedAndOpen(coupleId), { entitlement }),
    unlink: (coupleId) => close(holding(coupleId)),
    leave(coupleId) {
      if (!holding(coupleId).unlinkedAt) refuse('invalid_request');
      giveUp(holding(coupleId));
    },

    devices: () =>
      ownDevices().map(({ id, name, signedInAt }) => {
        return { id, name, signedInAt, lastSeenAt: signedInAt, isCurrent: id === device.id };
      }),
    signOut(deviceId) {
      const going =
        deviceId === 'current' ? device : ownDevices().find(({ id }) => id === deviceId);
      db.devices = db.devices.filter((other) => other !== going);
    },
    deleteAccount() {
      held().forEach(giveUp);
      db.userIds.delete(device.email);
    },
  };
}
