// Nobody sees the other seat's answer before giving their own, or changes one after seeing both.
import type { Day } from '../days';
import { SEATS, type LinkState, type Seat } from '../journals';
import type { DataOf } from '../records/kinds';
import type { Revision } from '../records/record';

/** The caller's standing in a journal. In the personal journal they are the owner. */
export interface Membership {
  seat: Seat;
  linkState: LinkState;
  partnerSeatTaken: boolean;
}

type FindAnswer = (id: string) => Pick<Revision, 'deletedAt'> | undefined;

export function isGameRecord({ kind }: Pick<Revision, 'kind'>): boolean {
  return kind === 'gameAnswer' || kind === 'gameMark';
}

/** Whether this is an answer that came without its text. */
export function isWithheld({ kind, data }: Revision): boolean {
  return kind === 'gameAnswer' && data !== null && !('answer' in data);
}

export function gameRecordId(date: Day, seat: Seat): string {
  return `${date}:${seat}`;
}

/** The ids of both seats' records in the round that `id` belongs to. */
export function roundIds(id: string): string[] {
  return SEATS.map((seat) => gameRecordId(id.slice(0, 10), seat));
}

/** Until a partner joins, both play on the owner's phone. */
export function holdsSeatOf(id: string, { seat, partnerSeatTaken }: Membership): boolean {
  return !partnerSeatTaken || id.endsWith(`:${seat}`);
}

export function isRevealed(id: string, findAnswer: FindAnswer): boolean {
  return roundIds(id).every((answerId) => findAnswer(answerId)?.deletedAt === null);
}

/** A record as this member may see it. Every record that leaves the server passes through here. */
export function asSeenBy<R extends Revision>(
  member: Membership,
  record: R,
  findAnswer: FindAnswer,
): R {
  if (record.kind !== 'gameAnswer' || record.data === null) return record;
  if (holdsSeatOf(record.id, member) || isRevealed(record.id, findAnswer)) return record;
  const { date, seat, questionId, submittedAt } = record.data as DataOf<'gameAnswer'>;
  return { ...record, data: { date, seat, questionId, submittedAt } };
}
