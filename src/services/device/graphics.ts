export interface Graphics {
  /**
   * Must finish before Skia is first imported. Gives the addresses of fonts for the scripts that
   * Golos Text lacks, where the system offers Skia none.
   */
  prepare(): Promise<{ fallbackFontUris: string[] }>;
}
