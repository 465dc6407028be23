import type { Graphics } from '@/services/device/graphics';

export const graphics: Graphics = {
  async prepare(text) {
    const { loadCanvasKit, fontsFor } = await import('./canvasKit');
    await loadCanvasKit();
    return { fallbackFontUris: fontsFor(text) };
  },
};
