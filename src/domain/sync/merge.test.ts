import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, toInstant } from '../days';
import { mergeChanges, rowsNeededFor } from './merge';

const NOW = Date.parse('2026-05-01T12:00:00Z');
const OWNER = { seat: 'owner', linkState: 'linked', partnerSeatTaken: true };
const PARTNER = { ...OWNER, seat: 'partner' };

function newJournal() {
  const rows = new Map();
  let version = 0;
  return {
    ofKind: (kind) => [...rows.values()].filter((row) => row.kind === kind),
    push(deviceId, change, member = OWNER) {
      const needed = rowsNeededFor([change]).flatMap(({ kind, id }) => rows.get(kind + id) ?? []);
      const outcome = mergeChanges({
        member,
        deviceId,
        now: NOW,
        version,
        rows: needed,
        changes: [change],
      });
      outcome.writes.forEach((row) => rows.set(row.kind + row.id, row));
      version = outcome.version;
      return outcome.results[0];
    },
  };
}

const note = (text, ms, baseVersion = null) => ({
  changeId: text,
  journalId: 'j',
  kind: 'memory',
  id: 'm',
  updatedAt: toInstant(NOW + ms),
  deletedAt: null,
  baseVersion,
  data: { note: text },
});
const answer = (seat, text, ...rest) => ({
  ...note(text, ...rest),
  kind: 'gameAnswer',
  id: `2026-05-01:${seat}`,
  data: { date: '2026-05-01', seat, answer: text, guess: text },
});
const keptNotes = (journal) => journal.ofKind('replaced').map(({ data }) => data.data.note);

test('in any order and however often they arrive, the latest edit stands and the rest are kept', () => {
  const edits = [note('a', 1), note('b', 2), note('c', 2), note('d', 0)];
  const orders = fc.shuffledSubarray([...edits, ...edits], { minLength: 8 });
  const property = fc.property(orders, (arrivals) => {
    const journal = newJournal();
    arrivals.forEach((edit) => journal.push(edit.changeId, edit));
    expect(journal.ofKind('memory')).toMatchObject([{ changeId: 'c' }]);
    expect(keptNotes(journal).sort()).toEqual(['a', 'b', 'd']);
  });
  fc.assert(property, { seed: 1 });
});

test('nothing is kept of a version that its editor had seen, even one lost in a restore', () => {
  const journal = newJournal();
  journal.push('phone', note('first', 0));
  const { version } = journal.push('phone', note('before any reply', 1));
  journal.push('tablet', note('seen', 2, version));
  journal.push('phone', note('sent again', 3, version + 100));
  expect(keptNotes(journal)).toEqual([]);
});

test('a stamp from the future is clamped, and an old one that comes late erases nothing', () => {
  const journal = newJournal();
  expect(journal.push('phone', note('second', DAY_MS + 1)).updatedAt).toBe(toInstant(NOW));
  journal.push('phone', note('first', DAY_MS));
  expect(keptNotes(journal)).toEqual(['second']);
});

test("a delayed answer with a future stamp does not replace the same device's newer one", () => {
  const journal = newJournal();
  journal.push('phone', answer('owner', 'newer', 0));
  expect(journal.push('phone', answer('owner', 'delayed', DAY_MS))).toMatchObject({
    status: 'refused',
    current: { changeId: 'newer' },
  });
});

test("an edit that loses to the same device's clamped change is kept", () => {
  const journal = newJournal();
  journal.push('phone', note('delayed', DAY_MS));
  journal.push('phone', note('newer', -1));
  expect(keptNotes(journal)).toEqual(['newer']);
});

test('no replaced version or refusal shows an unrevealed answer to the other seat', () => {
  const journal = newJournal();
  const { version } = journal.push('phone', answer('owner', 'Lisbon', 5));
  expect(journal.push('tablet', answer('owner', 'Porto', 1, version)).status).toBe('superseded');
  expect(journal.push('tablet', answer('owner', 'Faro', 9)).status).toBe('refused');
  expect(journal.ofKind('replaced')).toEqual([]);
  const { status, current } = journal.push('other', answer('owner', 'Oslo', 9), PARTNER);
  expect([status, current.data.answer, current.data.guess]).toEqual([
    'refused',
    undefined,
    undefined,
  ]);
});

test('the owner plays both seats until a partner joins, and a reveal can’t be deleted', () => {
  const journal = newJournal();
  const alone = { seat: 'owner', linkState: 'none', partnerSeatTaken: false };
  journal.push('phone', answer('owner', 'Lisbon', 0), alone);
  expect(journal.push('phone', answer('partner', 'Oslo', 0), alone).status).toBe('applied');
  const deletion = { ...answer('owner', 'gone', 1), deletedAt: toInstant(NOW), data: null };
  expect(journal.push('phone', deletion, alone).status).toBe('refused');
});
