// Limits on guessing and on sending mail. They are counted in the database, one statement a try, so
// that they hold across instances and under parallel requests.
import { only, type Sql } from './database';
import { tooMany } from './refusal';
import type { Resources } from './resources';
import { fingerprint } from './secrets';

const HOURLY_LIMITS = {
  codeForEmail: ['CODES_PER_EMAIL_PER_HOUR', 'codes an hour for one address'],
  codeFromIp: ['SIGN_INS_PER_IP_PER_HOUR', 'codes an hour from one network'],
  signInFromIp: ['SIGN_INS_PER_IP_PER_HOUR', 'sign-ins an hour from one network'],
  inviteByUser: ['INVITE_TRIES_PER_HOUR', 'invite codes an hour'],
} as const;

const subjectHash = (attempt: string, subject: string): Buffer =>
  fingerprint(`${attempt} ${subject}`);

export async function countAttempt(
  { db, settings }: Resources,
  attempt: keyof typeof HOURLY_LIMITS,
  subject: string,
): Promise<void> {
  const { count, secondsLeft } = only(
    await db.query<{ count: number; secondsLeft: number }>(
      `insert into attempts as a values ($1, 1, now() + interval '1 hour')
       on conflict (subject_hash) do update set
         count = case when a.resets_at > now() then a.count + 1 else 1 end,
         resets_at = case when a.resets_at > now() then a.resets_at else excluded.resets_at end
       returning count, ceil(extract(epoch from resets_at - now()))::int as "secondsLeft"`,
      [subjectHash(attempt, subject)],
    ),
  );
  const [setting, what] = HOURLY_LIMITS[attempt];
  if (count > settings[setting]) throw tooMany(`${settings[setting]} ${what}`, secondsLeft);
}

export async function forgetAttempts(sql: Sql, email: string, userId: string): Promise<void> {
  await sql.query('delete from attempts where subject_hash in ($1, $2)', [
    subjectHash('codeForEmail', email),
    subjectHash('inviteByUser', userId),
  ]);
}
