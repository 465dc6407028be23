import type { CoupleJournal } from '../journals';
import { isKind, rulesOf, type DataOf } from '../records/kinds';
import { isDueForRemoval, photoIdsOf, type Revision } from '../records/record';
import { asSeenBy, isWithheld } from '../sync/secrecy';
import { fold } from '../text';

/** Sealed vault records and the server's `photo` records mean nothing outside this account. */
export function belongsInBackup(record: Revision, now: number): boolean {
  if (record.data === null || isDueForRemoval(record, now)) return false;
  const { kind } = record.kind === 'replaced' ? (record.data as DataOf<'replaced'>) : record;
  const isVault = isKind(kind) && rulesOf(kind).role === 'vault';
  return kind !== 'photo' && !isVault;
}

/** The records of one journal that may leave the phone. With no `journal`, the personal one's. */
export function selectExportableRecords(
  records: readonly Revision[],
  journal: CoupleJournal | undefined,
  now: number,
): Revision[] {
  const answers = new Map(
    records.filter(({ kind }) => kind === 'gameAnswer').map((answer) => [answer.id, answer]),
  );
  // A shared phone holds both seats' answers, so it exports as a linked one would.
  const member = {
    seat: journal?.seat ?? 'owner',
    linkState: 'linked',
    partnerSeatTaken: true,
  } as const;
  return records
    .filter((record) => belongsInBackup(record, now))
    .filter((record) => !isWithheld(asSeenBy(member, record, (id) => answers.get(id))))
    .map(({ journalId, kind, id, changeId, updatedAt, deletedAt, data }) => {
      return { journalId, kind, id, changeId, updatedAt, deletedAt, data };
    });
}

/** Whether it is something that the user added and would count: a memory, a plan, a person. */
export function isUserEntry({ kind, deletedAt }: Revision): boolean {
  return deletedAt === null && isKind(kind) && rulesOf(kind).role === 'content';
}

export function collectPhotoIds(records: readonly Revision[]): string[] {
  return [...new Set(records.flatMap(photoIdsOf))];
}

export function findCouple(records: readonly Revision[], id: string): DataOf<'couple'> | undefined {
  const header = records.find((record) => record.kind === 'couple' && record.id === id);
  return header?.data as DataOf<'couple'> | undefined;
}

/** A couple's names for comparison, in which order, case and accents don't count. */
export function normaliseNames({ names }: DataOf<'couple'>): string[] {
  return names.map(fold).sort();
}
