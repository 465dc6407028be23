// Sign-outs, account deletions and journal removals are also recorded as empty files in MEDIA_DIR,
// where a database restore does not undo them. See reapplyRevocations.ts.
import { uuid } from '@/domain/records/fields';
import type { Resources } from './resources';

/** The id of a `memberships` entry is `<userId>.<journalKey>`. The other kinds use the row's id. */
type RevocationKind = 'devices' | 'accounts' | 'memberships';

const isUuid = (text: string): boolean => uuid.safeParse(text).success;
const getDirectory = (kind: RevocationKind): string => `revocations/${kind}`;

/** Call it after the commit. The revocation is in force by then, so a write error is only logged. */
export async function recordRevocation(
  { media, log }: Resources,
  kind: RevocationKind,
  id: string,
): Promise<void> {
  try {
    await media.receive([], (keepAs) => keepAs(`${getDirectory(kind)}/${id}`));
  } catch (err) {
    log.error({ err, kind }, 'Could not record a revocation in MEDIA_DIR');
  }
}

export async function listRevokedIds(
  { media }: Resources,
  kind: RevocationKind,
): Promise<string[]> {
  const fileNames = await media.listFiles(getDirectory(kind));
  // rsync, NFS and file managers add files of their own, whose names would fail the cast to uuid.
  return fileNames.filter((fileName) => fileName.split('.').every(isUuid));
}
