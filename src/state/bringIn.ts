// The one way that records get from one journal into another. A copy's id follows
// from its original's, so doing it twice, or on two devices, or again after a kill, adds nothing.
import { v5 as derivedUuid } from 'uuid';
import type { Seat } from '@/domain/journals';
import { belongsIn, isKind, rulesOf } from '@/domain/records/kinds';
import type { Revision } from '@/domain/records/record';
import type { Core } from './core';

const COPIES_NAMESPACE = '7c0f5a3e-92d4-4b61-8f0a-5e3b1d6c9a27';

type Original = Pick<Revision, 'journalId' | 'kind' | 'id' | 'deletedAt' | 'data'>;

interface Destination {
  journalId: string;
  /** The seat here for each seat there. */
  seats: Record<Seat, Seat>;
}

/** Content only: names and start date, game rounds, the vault and deleted records stay behind. */
export function canBeBroughtIn({ kind, deletedAt }: Original, journalId: string): boolean {
  if (!isKind(kind) || deletedAt !== null) return false;
  return rulesOf(kind).role === 'content' && belongsIn(kind, journalId);
}

/** The id of the first original, which every copy of a copy shares. */
function getOriginId({ id, data }: Original): string {
  return (data as { originId?: string } | null)?.originId ?? id;
}

/** The record as it will stand in the destination. Its photos keep their ids, and so their files. */
function copyOf(original: Original, { journalId, seats }: Destination): Original {
  const originId = getOriginId(original);
  const data: { authorId?: Seat; originId: string } = { ...original.data, originId };
  if (data.authorId) data.authorId = seats[data.authorId];
  const copyId = derivedUuid(`${journalId}/${originId}`, COPIES_NAMESPACE);
  return { journalId, kind: original.kind, id: copyId, deletedAt: null, data };
}

/** Skips records whose copy or first original is in `destination`. Returns the number added. */
export async function bringIn(
  { edits, records }: Pick<Core, 'edits' | 'records'>,
  originals: readonly Original[],
  destination: Destination,
): Promise<number> {
  const destinationIds = new Set((await records.all(destination.journalId)).map(({ id }) => id));
  const copies = originals
    .filter((original) => canBeBroughtIn(original, destination.journalId))
    .filter((original) => !destinationIds.has(getOriginId(original)))
    .map((original) => copyOf(original, destination));
  let added = 0;
  await edits.revise(copies, (current, copy) => {
    if (current) return undefined;
    added++;
    return copy;
  });
  return added;
}
