// The records of one pull. PostgreSQL writes their JSON, and only game answers are parsed here.
import { PERSONAL } from '@/domain/journals';
import { PROFILE_ID } from '@/domain/records/kinds';
import type { SyncedRecord } from '@/domain/records/record';
import { LIMITS } from '@/domain/sync/protocol';
import { asSeenBy, roundIds } from '@/domain/sync/secrecy';
import { MEGABYTE } from '@/domain/units';
import type { Cursor, Position } from './cursor';
import { only, type Sql } from './database';
import type { Holding } from './journals';

/** Cuts a page short when its records are unusually long. */
const BYTES_PER_JOURNAL = 4 * MEGABYTE;

// $2 is the journal's id. Ids, kinds and stamps were checked on their way in, and need no escaping.
const AS_JSON = `concat(
  '{"kind":"', kind, '","journalId":"', $2::text, '","id":"', id, '","changeId":"', change_id,
  '","version":', version, ',"updatedAt":"', updated_at,
  '","deletedAt":', coalesce('"' || deleted_at || '"', 'null'),
  ',"data":', coalesce(data, 'null'), '}')`;

const isAnswer = (json: string): boolean => json.startsWith('{"kind":"gameAnswer"');

interface Page {
  /** Each as JSON. */
  records: string[];
  at: Cursor['at'];
  hasMore: boolean;
}

async function shownTo(sql: Sql, holding: Holding, records: string[]): Promise<string[]> {
  const parse = (json: string) => JSON.parse(json) as SyncedRecord;
  const answerIds = records.filter(isAnswer).flatMap((json) => roundIds(parse(json).id));
  if (answerIds.length === 0) return records;
  // Later versions are left out, or a reveal since would uncover an answer that it had replaced.
  const answers = await sql.query<Pick<SyncedRecord, 'id' | 'deletedAt'>>(
    `select id, deleted_at as "deletedAt" from records
     where journal_key = $1 and kind = 'gameAnswer' and id = any($2) and version <= $3`,
    [holding.key, answerIds, holding.version],
  );
  const byId = new Map(answers.map((answer) => [answer.id, answer]));
  return records.map((json) =>
    isAnswer(json) ? JSON.stringify(asSeenBy(holding, parse(json), (id) => byId.get(id))) : json,
  );
}

function readHeader(sql: Sql, { key, id }: Holding): Promise<{ json: string; version: number }[]> {
  return sql.query(
    `select ${AS_JSON} as json, version from records
     where journal_key = $1 and kind = $3 and id = $4`,
    [key, id, ...(id === PERSONAL ? ['profile', PROFILE_ID] : ['couple', id])],
  );
}

async function readOn(
  sql: Sql,
  holding: Holding,
  { after, early = 0 }: Position,
  limit: number,
): Promise<{ shown: string[]; reached: number }> {
  if (limit === 0 || after === holding.version) return { shown: [], reached: after };
  const { lines, reached } = only(
    await sql.query<{ lines: string | null; reached: number }>(
      `select string_agg(${AS_JSON}, chr(10)) filter (where version <> $5) as lines,
         coalesce(max(version), $3) as reached
       from (
         select *, sum(octet_length(data)) over (order by version rows unbounded preceding) as bytes
         from records where journal_key = $1 and version > 0 and version > $3 and version <= $4
         order by version limit $6
       ) page where coalesce(bytes, 0) <= $7`,
      [holding.key, holding.id, after, holding.version, early, limit, BYTES_PER_JOURNAL],
    ),
  );
  return { shown: await shownTo(sql, holding, lines?.split('\n') ?? []), reached };
}

/** A journal new to the device sends its header first, so that Home can open before the rest. */
export async function readPage(sql: Sql, holdings: Holding[], from: Cursor['at']): Promise<Page> {
  const page: Page = { records: [], at: {}, hasMore: false };
  const positions = new Map<Holding, Position>();
  for (const holding of holdings) {
    const known = from[holding.key];
    const [header] = known || holding.version === 0 ? [] : await readHeader(sql, holding);
    if (header) page.records.push(header.json);
    positions.set(holding, known ?? { after: 0, early: header?.version });
  }

  // Holdings end with the open journal, which is the one that the user is waiting for.
  for (const [holding, position] of [...positions].reverse()) {
    const room = page.hasMore ? 0 : LIMITS.recordsPerPull - page.records.length;
    const { shown, reached } = await readOn(sql, holding, position, room);
    const { early = 0 } = position;
    page.records.push(...shown);
    page.at[holding.key] = { after: reached, ...(early > reached && { early }) };
    page.hasMore ||= reached < holding.version;
  }
  return page;
}
