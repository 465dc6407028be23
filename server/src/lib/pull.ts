import type { Writable } from 'node:stream';
import { toInstant } from '@/domain/days';
import { PERSONAL } from '@/domain/journals';
import type { PullReply } from '@/domain/sync/protocol';
import { writeCursor, type Cursor } from './cursor';
import type { Sql } from './database';
import { identify, type Caller } from './devices';
import { asCouple, holdingsOf } from './journals';
import { readPage } from './pages';
import { Refusal } from './refusal';
import type { Resources } from './resources';
import { checkRun } from './restores';
import { fingerprint } from './secrets';
import { Bell } from './wakeups';

/** A timer may fire a millisecond early, which would cost another round of waiting. */
const TIMER_SLACK_MS = 2;

/** The reply as JSON, or nothing while there is no news and the pull may wait. */
async function look(
  sql: Sql,
  userId: string,
  since: Cursor | undefined,
  mayWait: boolean,
): Promise<string | undefined> {
  const [holdings, { run, wasRestored }] = await Promise.all([
    holdingsOf(sql, userId),
    checkRun(sql, since?.run),
  ]);
  // Every account holds its personal journal.
  if (holdings.length === 0) throw new Refusal('account_deleted');
  const restarted =
    wasRestored || holdings.some(({ key, version }) => (since?.at[key]?.after ?? 0) > version);
  const { records, at, hasMore } = await readPage(
    sql,
    holdings,
    restarted ? {} : (since?.at ?? {}),
  );
  const couples = holdings.filter(({ id }) => id !== PERSONAL).map(asCouple);
  const digest = fingerprint(JSON.stringify(couples)).toString('base64url', 0, 9);
  const hasNews = records.length > 0 || hasMore || restarted || digest !== since?.couples;
  if (mayWait && !hasNews) return undefined;

  const cursor = writeCursor({ run, couples: digest, at });
  const serverTime = toInstant(Date.now());
  const rest: Omit<PullReply, 'records'> = { couples, cursor, hasMore, serverTime, restarted };
  return `{"records":[${records.join(',')}],${JSON.stringify(rest).slice(1)}`;
}

/** Answers at once if there is news, else as soon as there is. While it waits it holds no connection. */
export async function pull(
  { db, wakeups }: Resources,
  caller: Caller,
  { since, wait }: { since: Cursor | undefined; wait: number },
  response: Writable,
): Promise<string> {
  const deadline = performance.now() + wait * 1000;
  const bell = new Bell();
  // Subscribing before the first look leaves no gap in which a change could go unheard.
  const unsubscribe = wakeups.subscribe(caller.userId, bell);
  response.once('close', bell.ring);
  try {
    for (;;) {
      const mayWait = performance.now() < deadline && wakeups.allowsWaiting;
      const reply = await look(db, caller.userId, since, mayWait);
      if (reply) return reply;
      await bell.rungOrAfter(Math.max(0, deadline - performance.now()) + TIMER_SLACK_MS);
      if (response.destroyed) return '';
      await identify(db, caller.token);
    }
  } finally {
    unsubscribe();
  }
}
