// The records of one pull. Their data goes from the database to the reply as text, unparsed.
import { PERSONAL } from '@/domain/journals';
import { PROFILE_ID } from '@/domain/records/kinds';
import type { SyncedRecord } from '@/domain/records/record';
import { LIMITS } from '@/domain/sync/protocol';
import { asSeenBy, roundIds } from '@/domain/sync/secrecy';
import type { Cursor, Position } from './cursor';
import type { Sql } from './database';
import type { Holding } from './journals';
import { parsed, RECORD, type Stored } from './records';
import { MEGABYTE } from './refusal';

/** Cuts a page short when its records are unusually long. */
const BYTES_PER_JOURNAL = 4 * MEGABYTE;

type Row = Omit<Stored<SyncedRecord>, 'journalId'>;

export interface Page {
  /** Each as JSON. */
  records: string[];
  at: Cursor['at'];
  hasMore: boolean;
}

/** Ids, kinds and stamps were checked on their way in, and hold nothing that JSON escapes. */
function toJson(journalId: string, row: Row): string {
  const deletedAt = row.deletedAt && `"${row.deletedAt}"`;
  return (
    `{"id":"${row.id}","changeId":"${row.changeId}","version":${row.version},` +
    `"updatedAt":"${row.updatedAt}","deletedAt":${deletedAt},` +
    `"journalId":"${journalId}","kind":"${row.kind}","data":${row.data}}`
  );
}

async function shownTo(sql: Sql, holding: Holding, rows: Row[]): Promise<string[]> {
  const isAnswer = ({ kind }: Row): boolean => kind === 'gameAnswer';
  const answerIds = rows.filter(isAnswer).flatMap(({ id }) => roundIds(id));
  // Later versions are left out, or a reveal since would uncover an answer that it had replaced.
  const answers = answerIds.length
    ? await sql.query<Pick<Row, 'id' | 'deletedAt'>>(
        `select id, deleted_at as "deletedAt" from records
         where journal_key = $1 and kind = 'gameAnswer' and id = any($2) and version <= $3`,
        [holding.key, answerIds, holding.version],
      )
    : [];
  const byId = new Map(answers.map((answer) => [answer.id, answer]));
  return rows.map((row) => {
    if (!isAnswer(row)) return toJson(holding.id, row);
    const answer = { ...parsed(row), journalId: holding.id };
    return JSON.stringify(asSeenBy(holding, answer, (id) => byId.get(id)));
  });
}

function readHeader(sql: Sql, { key, id }: Holding): Promise<Row[]> {
  return sql.query(
    `select ${RECORD} from records where journal_key = $1 and kind = $2 and id = $3`,
    id === PERSONAL ? [key, 'profile', PROFILE_ID] : [key, 'couple', id],
  );
}

function readAfter(sql: Sql, holding: Holding, after: number, limit: number): Promise<Row[]> {
  return sql.query(
    `select ${RECORD} from (
       select *, sum(octet_length(data)) over (order by version rows unbounded preceding) as bytes
       from records where journal_key = $1 and version > 0 and version > $2 and version <= $3
       order by version limit $4
     ) page where coalesce(bytes, 0) <= $5 order by version`,
    [holding.key, after, holding.version, limit, BYTES_PER_JOURNAL],
  );
}

/** A journal new to the device sends its header first, so that Home can open before the rest. */
export async function readPage(sql: Sql, holdings: Holding[], from: Cursor['at']): Promise<Page> {
  const records: string[] = [];
  const positions = new Map<Holding, Position>();
  for (const holding of holdings) {
    const known = from[holding.key];
    const [header] = known || holding.version === 0 ? [] : await readHeader(sql, holding);
    if (header) records.push(toJson(holding.id, header));
    positions.set(holding, { after: 0, early: header?.version, ...known });
  }

  const at: Cursor['at'] = {};
  let hasMore = false;
  // Holdings end with the open journal, which is the one that the user is waiting for.
  for (const [holding, { after, early }] of [...positions].reverse()) {
    const room: number = hasMore ? 0 : LIMITS.recordsPerPull - records.length;
    const rows: Row[] =
      room > 0 && after < holding.version ? await readAfter(sql, holding, after, room) : [];
    const unsent = rows.filter(({ version }) => version !== early);
    records.push(...(await shownTo(sql, holding, unsent)));
    const reached = rows.at(-1)?.version ?? after;
    at[holding.key] = { after: reached, early: early && early > reached ? early : undefined };
    hasMore ||= reached < holding.version;
  }
  return { records, at, hasMore };
}
