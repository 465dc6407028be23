/** A file that is written piece by piece, so that its size is not bound by memory. */
export type WriteFile = (append: (bytes: Uint8Array) => Promise<void>) => Promise<void>;

export interface PickedFile {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Lets go of the file and of any temporary copy. */
  close(): Promise<void>;
}

/** The ways in and out of the app. */
export interface Documents {
  shareText(text: string): Promise<void>;
  /** Writes a temporary file, then opens the share sheet. If `write` throws, nothing is kept. */
  shareFile(name: string, mimeType: string, write: WriteFile): Promise<void>;
  /** Null if cancelled. */
  pickFile(): Promise<PickedFile | null>;
}
