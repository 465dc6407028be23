import { createCamera } from '@/platform/camera';
import type { Camera } from '@/services/device/camera';
import { demand } from './permissions';

// The phone's own adapter: its picker and encoder both work in a browser.
const real = createCamera({
  read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  discard: (uri) => URL.revokeObjectURL(uri),
});

export const camera: Camera = {
  ...real,
  async pick(source, limit) {
    demand(source);
    return real.pick(source, limit);
  },
};
