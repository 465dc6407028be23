// Notices that the database was restored, with no word from the operator.
//
// A run is one stretch of PostgreSQL's uptime over one copy of the tables, and each cursor names the
// run that issued it. An earlier run is trusted only if it is listed for this very copy. Loading a
// dump or cloning the database makes another copy. A snapshot, a base backup, a promoted replica and
// a crash all come up with the list empty, since it is unlogged. Files copied from a stopped server
// lack the runs that followed. So only a clean restart carries cursors over.
import { asked, only, type Sql } from './database';

const COPY = `(select oid from pg_database where datname = current_database()),
  pg_relation_filenode('records')`;
const RUN = `left(md5(concat_ws(' ', ${COPY}, extract(epoch from pg_postmaster_start_time()))), 16)`;
const HOME = `concat_ws(' ', ${COPY}, (pg_control_system()).system_identifier)`;

export async function checkRun(
  sql: Sql,
  earlierRun: string | undefined,
): Promise<{ run: string; wasRestored: boolean }> {
  const { run } = only(
    await sql.ask<{ run: string }>(
      `select n, (select ${RUN}) as run from ${asked('nothing text')}`,
      {},
    ),
  );
  if (run === earlierRun) return { run, wasRestored: false };
  const [isListed] = await sql.query(
    `with listed as (insert into database_runs values (${RUN}, ${HOME}) on conflict do nothing)
     select from database_runs where run = $1 and home = ${HOME}`,
    [earlierRun],
  );
  return { run, wasRestored: earlierRun !== undefined && !isListed };
}
