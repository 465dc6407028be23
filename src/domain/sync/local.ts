// What the server's word does to a record on a device. An edit leaves the queue only when the server
// names its very `changeId`, and replies may come late, twice or in any order.
import { dequal } from 'dequal/lite';
import type { LocalRecord, SyncedRecord } from '../records/record';
import type { Change, ChangeResult } from './protocol';
import { holdsSeatOf, isGameRecord, isWithheld, type Membership } from './secrecy';
import { isLater } from './stamps';

export function toChange(record: LocalRecord): Change {
  const { changeId, journalId, kind, id, updatedAt, deletedAt, version, data } = record;
  return { changeId, journalId, kind, id, updatedAt, deletedAt, baseVersion: version, data };
}

function adopted(record: SyncedRecord, refusal: LocalRecord['refusal']): LocalRecord {
  const stillDiffers = refusal && !dequal(refusal.data, record.data);
  return { ...record, pending: false, ...(stillDiffers && { refusal }) };
}

/** A refused move in the game gives way to the server's, or the two phones would show two rounds. */
export function showsRefusedEdit(local: LocalRecord): boolean {
  return !!local.refusal && !isGameRecord(local) && dequal(local.refusal.data, local.data);
}

/** A record from a backup gives way to any later edit, but undoes a deletion from before the restore. */
function overRestored(local: LocalRecord, later: SyncedRecord): LocalRecord | undefined {
  const { restored } = local;
  if (!restored || !isLater(later, local)) return undefined;
  const undoesDeletion =
    !local.deletedAt && later.deletedAt && later.updatedAt < restored.updatedAt;
  if (!undoesDeletion) return adopted(later, undefined);
  return { ...later, ...restored, deletedAt: null, data: later.data ?? local.data, pending: true };
}

export function afterPull(local: LocalRecord | undefined, pulled: SyncedRecord): LocalRecord {
  if (!local) return adopted(pulled, undefined);
  if (pulled.version < Math.max(local.version ?? 0, local.incoming?.version ?? 0)) return local;
  if (pulled.changeId === local.changeId) {
    const next = adopted(
      isWithheld(pulled) ? { ...pulled, data: local.data } : pulled,
      local.refusal,
    );
    return dequal(next, local) ? local : next;
  }
  const settled = overRestored(local, pulled);
  if (settled) return settled;
  if (!local.pending && !showsRefusedEdit(local)) return adopted(pulled, local.refusal);
  const isKnown = pulled.version === local.version || pulled.version === local.incoming?.version;
  return isKnown ? local : { ...local, incoming: pulled };
}

export function afterPush(local: LocalRecord, result: ChangeResult): LocalRecord {
  const { changeId, status, version, current } = result;
  if (changeId !== local.changeId || !local.pending) {
    if (current) return afterPull(local, current);
    // The edit that waits now was made on top of the one that was answered.
    const isBase = local.pending && version !== undefined && version > (local.version ?? 0);
    return isBase ? { ...local, version } : local;
  }

  const settled = current && status !== 'refused' && overRestored(local, current);
  if (settled) return local.incoming ? afterPull(settled, local.incoming) : settled;
  const { incoming, refusal: earlier, pending, restored, ...sent } = local;
  const refusal = status === 'refused' ? { reason: result.reason ?? '', data: sent.data } : earlier;
  if (status === 'refused' && refusal && !current) return { ...local, pending: false, refusal };
  const updatedAt = result.updatedAt ?? sent.updatedAt;
  const next = adopted(current ?? { ...sent, updatedAt, version: version ?? 0 }, refusal);
  return incoming ? afterPull(next, incoming) : next;
}

/** The server went back to a backup, so it may lack any record that this member can send. */
export function afterServerRestore(
  local: LocalRecord,
  member: Membership,
): LocalRecord | undefined {
  if (local.kind === 'photo') return undefined;
  const maySend = !isGameRecord(local) || (holdsSeatOf(local.id, member) && !isWithheld(local));
  if (!maySend || member.linkState === 'unlinked') return local;
  const { incoming, ...record } = local;
  return { ...record, pending: true };
}

export function afterRetry(local: LocalRecord): LocalRecord {
  const { refusal, ...record } = local;
  return showsRefusedEdit(local) ? { ...record, pending: true } : local;
}

export function afterDismissal({ refusal, ...record }: LocalRecord): LocalRecord {
  return record.incoming && !record.pending ? adopted(record.incoming, undefined) : record;
}
