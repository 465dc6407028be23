/** What was typed into an editor and not yet saved. */
export interface Draft {
  /** The record that it is for. A new record's id is fixed here, so saving twice makes one. */
  id: string;
  /** Only the fields that the user changed. */
  values: { photoIds?: string[] };
}

/** By editor. */
export type Drafts = Record<string, Draft | undefined>;
