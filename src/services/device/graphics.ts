export interface Graphics {
  /**
   * Must finish before Skia is first imported. Gives the addresses of fonts for the characters of
   * `text` that Golos Text lacks, where the system offers Skia none.
   */
  prepare(text: string): Promise<{ fallbackFontUris: string[] }>;
}
