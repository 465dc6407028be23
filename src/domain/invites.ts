import { Problem } from './problem';
import {
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  inviteCode,
  tidyCode,
  type Invite,
} from './sync/protocol';

const HALF = INVITE_CODE_LENGTH / 2;
const GROUP = `[${INVITE_ALPHABET}]{${HALF}}`;
const IN_A_LINK = /\/invite\/([\w-]+)/gi;
// Among other words, only capitals tell a code from a word such as "three-pager".
const AMONG_WORDS = new RegExp(`\\b(${GROUP}-?${GROUP})\\b`, 'g');

/** In two halves, which are easier to read out. */
export function groupedCode(code: string): string {
  return `${code.slice(0, HALF)}-${code.slice(HALF)}`;
}

export function inviteMessage({ code, url }: Pick<Invite, 'code' | 'url'>): string {
  // The link goes last, so that nothing runs into it where line breaks are dropped.
  return [
    'Come and keep our journal with me on Fondays.',
    `Choose "I have an invite" in the app and enter ${groupedCode(code)}, or open ${url}`,
  ].join('\n');
}

/** Reads a code that was typed alone, or pasted as a link or inside a whole message. */
export function inviteCodeIn(text: string): string {
  const found = [IN_A_LINK, AMONG_WORDS]
    .map((pattern) => Array.from(text.matchAll(pattern), ([, code = '']) => tidyCode(code)))
    .find((codes) => codes.length > 0);
  if (new Set(found).size > 1) throw new Problem('That has several invites. Paste the newest one.');
  const { data, error } = inviteCode.safeParse(found?.[0] ?? text);
  if (error) throw new Problem(error.issues[0]?.message);
  return data;
}
