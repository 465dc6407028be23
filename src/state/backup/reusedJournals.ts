// A user who never linked can reuse a journal for a new relationship, by editing its names and start
// date. An earlier backup then has the same journal id, but must not reach the new partner.
import { dequal } from 'dequal/lite';
import { v5 as deriveUuid } from 'uuid';
import type { Contents } from '@/domain/backup/format';
import { findCouple, normaliseNames } from '@/domain/backup/selection';
import type { Core } from '../core';

const EARLIER_JOURNAL_NAMESPACE = '3b9d6e52-41c7-4f0a-9a85-c2e07d14f6b8';

function changeJournalId(contents: Contents, oldId: string, newId: string): Contents {
  const mapId = (id: string) => (id === oldId ? newId : id);
  return {
    ...contents,
    journals: contents.journals.map((journal) => ({ ...journal, id: mapId(journal.id) })),
    // A `couple` record has its journal's id.
    records: contents.records.map((record) => ({
      ...record,
      journalId: mapId(record.journalId),
      id: mapId(record.id),
    })),
  };
}

/** Derives a new id for each journal whose names and start date both differ on this device. */
export async function separateReusedJournals(
  { records }: Core,
  contents: Contents,
): Promise<Contents> {
  let separated = contents;
  for (const { id } of contents.journals) {
    const exported = findCouple(contents.records, id);
    const local = findCouple(await records.entries(id, 'couple'), id);
    if (!exported || !local || exported.startDate === local.startDate) continue;
    if (dequal(normaliseNames(exported), normaliseNames(local))) continue;
    const newId = deriveUuid(`${id}/${exported.startDate}`, EARLIER_JOURNAL_NAMESPACE);
    separated = changeJournalId(separated, id, newId);
  }
  return separated;
}
