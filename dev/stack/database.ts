import { randomUUID } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres@localhost:5432/fondays_dev';

interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

function urlOf(database: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${database}`;
  return url.href;
}

/** Runs a statement from outside the app's databases, and gives its count of rows. */
export async function administer(statement: string, values: string[] = []): Promise<number> {
  const client = new Client({
    connectionString: urlOf('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return (await client.query(statement, values)).rowCount ?? 0;
  } finally {
    await client.end();
  }
}

export async function ensureDevDatabase(): Promise<void> {
  const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  const exists = await administer('select from pg_database where datname = $1', [name]);
  if (!exists) await administer(`create database ${escapeIdentifier(name)}`);
}

export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const name = `fondays_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    url: urlOf(name),
    drop: async () => void (await administer(`drop database if exists ${name} with (force)`)),
  };
}
