// The only door to Skia. `loadArtwork` imports it on demand, and nothing else may.
export { recapScene } from '../recap/recapScene';
export { lineScene } from '../stats/lineScene';
export { toDataUri, toPng } from './raster';
