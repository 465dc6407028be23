import { expect, test } from 'vitest';
import { kinds } from './kinds';

const check = (fields) =>
  kinds.memory.schema.safeParse({ title: 'T', date: '2026-01-01', authorId: 'owner', ...fields });
const complaint = (fields) => check(fields).error?.issues[0].message;

test.each(['🙂', '🇵🇹', '👩🏽‍❤️‍💋‍👨🏿'])('79 letters and %s make a valid title, kept whole', (emoji) => {
  const title = 'a'.repeat(79) + emoji;
  expect(check({ title }).data.title).toBe(title);
  expect(complaint({ title: `a${title}` })).toBe('Use 80 characters or fewer');
});

test('one character cannot hide any amount of text', () => {
  expect(complaint({ title: 'e' + '\u0301'.repeat(5000) })).toBe('Use 80 characters or fewer');
});

test('spaces alone are no title', () => {
  expect(complaint({ title: ' \u00a0\n' })).toBe('Required');
});

test.each(['2027-02-29', '2026-1-1', '0026-01-01', ''])('"%s" is no date', (date) => {
  expect(complaint({ date })).toMatch(/^Choose a/);
});
