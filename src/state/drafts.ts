/** What was typed into an editor and not yet saved. */
interface Draft {
  /** The record that it is for. A new record's id is fixed here, so saving twice makes one. */
  id: string;
  /** That record's data when the draft was begun; absent for a new one. */
  base?: object | undefined;
  /** Of an existing record, only the fields that the user changed. */
  values: { photoIds?: string[] };
}

/** By `getRecordKey`. */
export type Drafts = Record<string, Draft | undefined>;
