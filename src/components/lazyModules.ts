// The single `import()` target for modules that depend on Reanimated, as Skia does. With two targets,
// Expo's bundle splitting would move Reanimated to a common chunk, which it loads at launch.
/* eslint-disable @typescript-eslint/no-require-imports -- Each module is evaluated without the other. */

export function requireArtwork(): typeof import('./drawing/artwork') {
  return require('./drawing/artwork');
}

export function requireZoomGallery(): typeof import('./photos/ZoomGallery') {
  return require('./photos/ZoomGallery');
}
