import * as z from 'zod';
import * as field from '../records/fields';
import { belongsIn, isKind, PROFILE_ID, rulesOf, type DataOf } from '../records/kinds';
import { change as changeSchema, LIMITS, type Change, type ChangeResult } from './protocol';

// Schemas let unknown fields through, but this one is read in records of every kind.
const photoUse = z.object({ photoIds: z.array(field.uuid).optional() });

export function refused(changeId: string, reason: string): ChangeResult {
  return { changeId, status: 'refused', reason };
}

export function describeIssue({ issues: [issue] }: z.ZodError): string {
  return issue?.path.length ? `${issue.path.join('.')}: ${issue.message}` : (issue?.message ?? '');
}

function nestsDeeperThan(depth: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth === 0 || Object.values(value).some((inner) => nestsDeeperThan(depth - 1, inner));
}

/** Tidied data, or the reason why this journal cannot hold it. */
function checkData(kind: string, journalId: string, data: object | null): object | null | string {
  if (!isKind(kind) || kind === 'photo') return `The server takes no "${kind}" records.`;
  const { noun, schema } = rulesOf(kind);
  if (!belongsIn(kind, journalId)) return `This journal holds no ${noun}.`;
  if (data === null) return null;
  if (nestsDeeperThan(LIMITS.recordDepth, data)) {
    return `A record nests at most ${LIMITS.recordDepth} levels deep.`;
  }
  if (JSON.stringify(data).length > LIMITS.recordLength) {
    return `A record holds at most ${LIMITS.recordLength} characters.`;
  }
  const parsed = schema.safeParse(data);
  if (!parsed.success) return describeIssue(parsed.error);
  const { error } = photoUse.safeParse(parsed.data);
  if (error) return describeIssue(error);
  if (kind !== 'replaced') return parsed.data;
  const replaced = parsed.data as DataOf<'replaced'>;
  const content = checkData(replaced.kind, journalId, replaced.data);
  return typeof content === 'string' ? content : { ...replaced, data: content };
}

/** Everything that can be said of a pushed change without looking at its journal. */
export function checkChange(sent: unknown): Change | ChangeResult {
  const parsed = changeSchema.safeParse(sent);
  if (!parsed.success) {
    const changeId = (sent as { changeId?: unknown } | null)?.changeId;
    return refused(typeof changeId === 'string' ? changeId : '', describeIssue(parsed.error));
  }
  const change = parsed.data;
  // The `id` of a couple record is its `journalId`, which the schema has lower-cased.
  if (change.kind === 'couple') change.id = change.id.toLowerCase();
  const { changeId, kind, id, journalId, deletedAt } = change;
  if (kind === 'couple' || kind === 'profile') {
    const ownId = kind === 'couple' ? journalId : PROFILE_ID;
    if (id !== ownId) return refused(changeId, `The id of this ${kind} record must be "${ownId}".`);
    if (deletedAt) return refused(changeId, `A ${kind} record can't be deleted.`);
  }
  const isMarker = deletedAt !== null && Object.keys(change.data ?? {}).length === 0;
  const data = checkData(kind, journalId, isMarker ? null : (change.data ?? {}));
  return typeof data === 'string' ? refused(changeId, data) : { ...change, data };
}
