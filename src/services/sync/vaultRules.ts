import { PERSONAL } from '@/domain/journals';
import type { DataOf } from '@/domain/records/kinds';
import type { Revision } from '@/domain/records/record';
import type { RecordStore } from '../records/recordStore';

function vaultPhotoIn({ kind, data }: Revision): DataOf<'vaultPhoto'> | null {
  return kind === 'vaultPhoto' ? (data as DataOf<'vaultPhoto'> | null) : null;
}

/** No other device could open a vault photo before its key is saved, so it stays here until then. */
export function isHeldBack(record: Revision, loaded: RecordStore): boolean {
  const keyId = vaultPhotoIn(record)?.keyId;
  return !!keyId && loaded.collection(PERSONAL, 'vaultKey').get(keyId)?.deletedAt !== null;
}

/** The plain photo that this record moved to the vault, which none of the user's devices may hold. */
export function photoHiddenBy(record: Revision): string | null {
  if (record.deletedAt !== null) return null;
  return record.kind === 'hiddenPhoto' ? record.id : (vaultPhotoIn(record)?.sourceId ?? null);
}
