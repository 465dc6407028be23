import { localDay } from '@/domain/days';
import { createCamera } from '@/platform/camera';
import type { Camera } from '@/services/device/camera';
import { demand } from './permissions';

// The phone's own adapter: its picker and encoder both work in a browser.
const real = createCamera(
  {
    read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    discard: (uri) => URL.revokeObjectURL(uri),
  },
  // The browser's picker returns no EXIF.
  ({ file }) => file && localDay(file.lastModified),
);

export const camera: Camera = {
  ...real,
  async pick(source, limit) {
    demand(source);
    const photos = await real.pick(source, limit);
    // The browser's camera is a file chooser too, but a phone's camera reports no capture day.
    return source === 'camera' ? photos.map(({ uri }) => ({ uri, captureDay: undefined })) : photos;
  },
};
