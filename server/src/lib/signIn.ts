import { SIGN_IN_CODE_LENGTH, type TokenReply, type TokenRequest } from '@/domain/sync/protocol';
import { countAttempt } from './attempts';
import { only, type Sql } from './database';
import { Refusal } from './refusal';
import type { Resources } from './resources';
import { drawCode, drawToken, fingerprint } from './secrets';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;

const codeHash = (email: string, code: string): Buffer => fingerprint(`${email} ${code}`);

/** Never looks at the accounts, so that it cannot tell who has one. */
export async function mailCode(resources: Resources, email: string, ip: string): Promise<void> {
  await countAttempt(resources, 'codeFromIp', ip);
  await countAttempt(resources, 'codeForEmail', email);
  const code = drawCode('0123456789', SIGN_IN_CODE_LENGTH);
  await resources.db.query(
    `insert into sign_in_codes (email, code_hash, expires_at)
     values ($1, $2, now() + make_interval(mins => $3))
     on conflict (email) do update
       set code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0`,
    [email, codeHash(email, code), CODE_MINUTES],
  );
  await resources.sendCode(email, code, CODE_MINUTES);
}

/** The update holds the code's row until the commit, so parallel tries are taken one by one. */
async function spendCode(tx: Sql, email: string, code: string): Promise<boolean> {
  const [tried] = await tx.query<{ isRight: boolean }>(
    `update sign_in_codes set tries = tries + 1
     where email = $1 and tries < $3 and expires_at > now()
     returning code_hash = $2 as "isRight"`,
    [email, codeHash(email, code), TRIES_PER_CODE],
  );
  if (!tried?.isRight) return false;
  await forgetCode(tx, email);
  return true;
}

export async function forgetCode(sql: Sql, email: string): Promise<void> {
  await sql.query('delete from sign_in_codes where email = $1', [email]);
}

async function accountFor(tx: Sql, email: string): Promise<string> {
  const { id } = only(
    await tx.query<{ id: string }>(
      `insert into users (email) values ($1)
       on conflict (email) do update set email = excluded.email returning id`,
      [email],
    ),
  );
  await tx.query(
    `insert into journals (owner_id) select $1::uuid
     where not exists (select from journals where owner_id = $1)`,
    [id],
  );
  return id;
}

export async function signIn(
  resources: Resources,
  { email, code, deviceName }: TokenRequest,
  ip: string,
): Promise<TokenReply> {
  await countAttempt(resources, 'signInFromIp', ip);
  // A wrong try must be committed too, so the refusal comes after the transaction.
  const session = await resources.db.transaction(async (tx) => {
    if (!(await spendCode(tx, email, code))) return undefined;
    const userId = await accountFor(tx, email);
    const token = drawToken();
    await tx.query('insert into devices (user_id, token_hash, name) values ($1, $2, $3)', [
      userId,
      fingerprint(token),
      deviceName.replace(/\p{Cc}/gu, ' '),
    ]);
    return { token, userId };
  });
  if (!session) throw new Refusal('wrong_code');
  return session;
}
