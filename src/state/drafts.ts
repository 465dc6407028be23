import type { RecordRef } from '@/domain/records/record';

/** What was typed into an editor and not yet saved. */
export interface Draft {
  /** The record that it is for. A new record's id is fixed here, so saving twice makes one. */
  id: string;
  /** That record's data when the draft was begun; absent for a new one. */
  base?: object | undefined;
  /** Of an existing record, only the fields that the user changed. */
  values: { photoIds?: string[] };
}

export type Drafts = Record<string, Draft | undefined>;

export function draftKey({ journalId, kind, id }: RecordRef): string {
  return `${journalId}/${kind}/${id}`;
}
