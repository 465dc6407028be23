// Checks the server's invariants in every reply, including replies that the network then drops.
import assert from 'node:assert/strict';
import { MINUTE_MS } from '@/domain/days';
import { getRecordKey } from '@/domain/records/record';

/** Matches the answer texts of users.ts. */
const ANSWER_PATTERN = /(owner|partner) on ([\d-]+) \(\d+\)/g;
const MAX_STAMP_LEAD_MS = 2 * MINUTE_MS;
/** Half of the changeIds that the server keeps for a record, since replies arrive out of order. */
const CHECKED_REPEAT_DEPTH = 8;

/** What replies have shown since the last database restore. */
function createHistory() {
  return {
    latestRecordByKey: new Map(),
    appliedChangeIdsByKey: new Map(),
    revealedAnswerById: new Map(),
  };
}

async function listChangeIds(phone, journalId) {
  return (await phone.onServer())
    .filter((record) => record.journalId === journalId && record.kind !== 'photo')
    .map(({ changeId }) => changeId);
}

export function createReplyMonitor(journalId) {
  const violations = [];
  const pushedRecordIds = new Set();
  let history = createHistory();
  let changeIdsAtUnlink;

  function checkAnswers(phone, reply) {
    for (const [text, seat, date] of JSON.stringify(reply).matchAll(ANSWER_PATTERN)) {
      if (seat === phone.seat) continue;
      if (!pushedRecordIds.has(`${date}:${phone.seat}`)) {
        violations.push(`${phone.name} received the unrevealed answer "${text}"`);
      }
      const answerId = `${date}:${seat}`;
      const firstText = history.revealedAnswerById.get(answerId) ?? text;
      history.revealedAnswerById.set(answerId, firstText);
      if (text !== firstText) violations.push(`Answer ${answerId} changed after the reveal`);
    }
  }

  function checkStamps({ records, serverTime }) {
    for (const record of records) {
      const key = getRecordKey(record);
      if (Date.parse(record.updatedAt) > Date.parse(serverTime) + MAX_STAMP_LEAD_MS) {
        violations.push(`${key} has the future updatedAt ${record.updatedAt}`);
      }
      const previous = history.latestRecordByKey.get(key) ?? record;
      if (record.version < previous.version) continue;
      history.latestRecordByKey.set(key, record);
      if (record.updatedAt < previous.updatedAt) {
        violations.push(`${key} was overwritten by a change with an earlier updatedAt`);
      }
    }
  }

  const getAppliedChangeIds = (change) =>
    history.appliedChangeIdsByKey.get(getRecordKey(change)) ?? [];

  const wasAppliedRecently = (change) =>
    getAppliedChangeIds(change).slice(-CHECKED_REPEAT_DEPTH).includes(change.changeId);

  function checkIdempotence(changes, repeatedChanges, results) {
    changes.forEach((change, index) => {
      const { status } = results[index];
      if (status === 'applied') {
        const changeIds = new Set([...getAppliedChangeIds(change), change.changeId]);
        history.appliedChangeIdsByKey.set(getRecordKey(change), [...changeIds]);
      } else if (repeatedChanges.includes(change) && wasAppliedRecently(change)) {
        violations.push(`A repeat of an applied change to ${getRecordKey(change)} was ${status}`);
      }
    });
  }

  async function monitorPush(phone, changes, send) {
    changes.forEach(({ id }) => pushedRecordIds.add(id));
    const repeatedChanges = changes.filter(wasAppliedRecently);
    const results = await send();
    checkAnswers(phone, results);
    checkIdempotence(changes, repeatedChanges, results);
    return results;
  }

  async function monitorPull(phone, send) {
    const page = await send();
    checkAnswers(phone, page);
    checkStamps(page);
    return page;
  }

  async function monitorUnlink(phone, send) {
    const couple = await send();
    changeIdsAtUnlink ??= await listChangeIds(phone, journalId);
    return couple;
  }

  return {
    monitorCall(phone, callName, args, send) {
      if (callName === 'push') return monitorPush(phone, args[0], send);
      if (callName === 'pull') return monitorPull(phone, send);
      if (callName === 'unlink') return monitorUnlink(phone, send);
      return send();
    },

    resetHistory() {
      history = createHistory();
    },

    async assertInvariants(phone) {
      assert(violations.length === 0, violations[0]);
      if (!changeIdsAtUnlink) return;
      const changeIds = await listChangeIds(phone, journalId);
      assert.deepEqual(changeIds, changeIdsAtUnlink, 'The journal changed after the unlink');
    },
  };
}
