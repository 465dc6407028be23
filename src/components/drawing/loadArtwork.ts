import type { Graphics } from '@/services/device/graphics';

export type Artwork = typeof import('./artwork');

/** Starts Skia, which the app does without until something is drawn. `text` is what it will write. */
export async function loadArtwork(
  graphics: Graphics,
  text: string,
): Promise<{ artwork: Artwork; fallbackFontUris: string[] }> {
  const { fallbackFontUris } = await graphics.prepare(text);
  const { requireArtwork } = await import('../lazyModules');
  return { artwork: requireArtwork(), fallbackFontUris };
}
