import { Client } from 'pg';
import Postgrator from 'postgrator';
import type { Settings } from '../settings';
import { connectionTo } from './database';

/** Brings the schema up to date in one transaction. Instances that start together take turns. */
export async function migrate(settings: Settings, folder: string): Promise<void> {
  const client = new Client(connectionTo(settings));
  await client.connect();
  try {
    await client.query(`begin; select pg_advisory_xact_lock(hashtext('fondays migrations'))`);
    const migrations = new Postgrator({
      driver: 'pg',
      migrationPattern: `${folder.replaceAll('\\', '/')}/*.sql`,
      newline: 'LF',
      execQuery: (text) => client.query(text),
    });
    const latest = await migrations.getMaxVersion();
    if ((await migrations.getDatabaseVersion()) > latest) {
      throw new Error(`its schema is newer than the migrations in ${folder}`);
    }
    await migrations.migrate();
    await client.query('commit');
  } finally {
    await client.end();
  }
}
