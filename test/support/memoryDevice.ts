// A phone for tests that run in Node: everything it keeps is in plain maps, which outlive the app
// instances opened on it, as a disk outlives a restart.
import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { NO_ENTITLEMENT } from '@/domain/entitlement';
import { JPEG_SIGNATURE } from '@/domain/photos';
import { openFondays } from '@/state/fondays';

/** Bytes that pass for a JPEG and differ for each label. */
export function fakeJpeg(label) {
  return Uint8Array.from([...JPEG_SIGNATURE, 0xe0, ...Buffer.from(label), 0xff, 0xd9]);
}

const nodeCrypto = {
  uuid: () => randomUUID(),
  randomBytes: (count) => new Uint8Array(randomBytes(count)),
  sha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()),
  async seal(plain, key) {
    const nonce = randomBytes(12);
    const cipher = createCipheriv('aes-256-gcm', key, nonce);
    const parts = [nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()];
    return new Uint8Array(Buffer.concat(parts));
  },
  async unseal(sealed, key) {
    const cipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12));
    cipher.setAuthTag(sealed.subarray(-16));
    return new Uint8Array(Buffer.concat([cipher.update(sealed.subarray(12, -16)), cipher.final()]));
  },
};

export function memoryDevice(overrides = {}) {
  const disk = { values: new Map(), files: new Map(), secrets: new Map() };
  /** Called with the key before each read or write. Throw from one to make it fail. */
  const faults = { beforeRead: () => {}, beforeWrite: () => {} };
  const read = (map, key) => (faults.beforeRead(key), map.get(key) ?? null);
  const write = (map) => async (key, value) => void (faults.beforeWrite(key), map.set(key, value));
  const remove = (map, key) => void (faults.beforeWrite(key), map.delete(key));

  const services = {
    storage: {
      keys: async () => [...disk.values.keys()],
      read: async (keys) => keys.map((key) => read(disk.values, key)),
      write: write(disk.values),
      remove: async (keys) => keys.forEach((key) => remove(disk.values, key)),
    },
    secrets: {
      read: async (name) => read(disk.secrets, name),
      write: write(disk.secrets),
      remove: async (name) => remove(disk.secrets, name),
    },
    files: {
      names: async () => [...disk.files.keys()],
      read: async (name) => read(disk.files, name) ?? Promise.reject(new Error(`No file ${name}`)),
      write: write(disk.files),
      remove: async (name) => remove(disk.files, name),
      uri: async (name) => (disk.files.has(name) ? `memory:${name}` : null),
    },
    camera: {
      encode: async (uri) => ({ full: fakeJpeg(`full ${uri}`), thumb: fakeJpeg(`thumb ${uri}`) }),
    },
    billing: { getEntitlement: async () => NO_ENTITLEMENT },
    crypto: nodeCrypto,
    glance: new Proxy({}, { get: () => async () => {} }),
    screenGuard: { setCovered: async () => {} },
    ...overrides,
    system: {
      now: () => Date.now(),
      region: { locale: 'en-GB', currency: 'EUR', decimalSeparator: '.', uses24HourClock: true },
      deviceName: 'Test phone',
      online: createStore(() => true),
      presence: createStore(() => 'active'),
      haptic: () => {},
      ...overrides.system,
    },
  };

  const device = {
    disk,
    faults,
    services,
    /** The instance that runs now. */
    app: undefined,
    /** Ends the running instance, if any, and opens a new one. Background work needs `app.start()`. */
    async launch() {
      device.app?.close();
      device.app = await openFondays(services, (next) =>
        next.then(
          (app) => (device.app = app),
          () => {},
        ),
      );
      return device.app;
    },
  };
  return device;
}
