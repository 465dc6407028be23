import { expect, test } from 'vitest';
import { inviteCodeIn, inviteMessage } from './invites';

const code = 'K7M2PQX94D';
const url = `https://sync.example/fondays/invite/${code}`;

test.each([
  code,
  ' k7m2p-qx94d\n',
  'K7M2P – QX94D',
  'k7 m2 pq x9 4d',
  url,
  `${url}/`,
  `<${url}?from=chat>`,
  `fondays://invite/${code.toLowerCase()}`,
  inviteMessage({ code, url }),
  inviteMessage({ code, url }).replaceAll('\n', ''),
  'A three-pager follows, but first enter K7M2P-QX94D.',
])('finds the code in %j', (text) => {
  expect(inviteCodeIn(text)).toBe(code);
});

test.each(['', 'K7M2P', url.slice(0, -1), 'see you at eight'])('says what %j lacks', (text) => {
  expect(() => inviteCodeIn(text)).toThrow('An invite code has 10 letters and digits');
});

test('does not guess between two invites', () => {
  expect(() => inviteCodeIn(`${url} or fondays://invite/AAAAABBBBB`)).toThrow('several invites');
});
