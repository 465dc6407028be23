import { expect, test } from 'vitest';
import { toInstant } from '../days';
import { afterDismissal, afterPull, afterPush } from './local';

const synced = (changeId, version, fields) => ({
  journalId: 'j',
  kind: 'memory',
  id: 'm',
  changeId,
  updatedAt: toInstant(version),
  deletedAt: null,
  data: { note: changeId },
  version,
  ...fields,
});
const mine = synced('mine', 1, { pending: true });
const theirs = synced('theirs', 3);

test('a pending edit stays on screen until it is answered, then gives way to what came since', () => {
  const waiting = afterPull(mine, theirs);
  expect(waiting).toEqual({ ...mine, incoming: theirs });
  const answeredAt = (version) =>
    afterPush(waiting, { changeId: 'mine', status: 'applied', version });
  expect(answeredAt(2)).toEqual({ ...theirs, pending: false });
  expect(answeredAt(4)).toEqual({ ...mine, version: 4, pending: false });
});

test('an answer for an earlier edit leaves the newer one in the queue', () => {
  const result = { changeId: 'earlier', status: 'applied', version: 2 };
  expect(afterPush(mine, result)).toEqual({ ...mine, version: 2 });
});

test('an old or repeated page changes nothing, and so writes nothing', () => {
  const local = afterPull(undefined, theirs);
  expect(afterPull(local, synced('older', 2))).toBe(local);
  expect(afterPull(local, theirs)).toBe(local);
});

test('a refused edit stays until it is dismissed', () => {
  const refused = afterPush(mine, { changeId: 'mine', status: 'refused', reason: 'No' });
  const later = afterPull(refused, theirs);
  expect(later).toMatchObject({ data: mine.data, pending: false, refusal: { reason: 'No' } });
  expect(afterDismissal(later)).toEqual({ ...theirs, pending: false });
});

test('a record from a backup undoes only a deletion from before the restore', () => {
  const restored = { ...mine, restored: { changeId: 'fresh', updatedAt: toInstant(5) } };
  const deletion = (at) => synced('gone', at, { deletedAt: toInstant(at), data: null });
  const undone = { changeId: 'fresh', data: mine.data, deletedAt: null, version: 3, pending: true };
  expect(afterPull(restored, deletion(3))).toMatchObject(undone);
  expect(
    afterPush(restored, { changeId: 'mine', status: 'applied', current: deletion(3) }),
  ).toMatchObject(undone);
  expect(afterPull(restored, deletion(7))).toEqual({ ...deletion(7), pending: false });
  expect(afterPull(restored, theirs)).toEqual({ ...theirs, pending: false });
});
