import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { zipSync } from 'fflate';
import { documents } from '@/platform/documents';
import { createCacheFile } from './support/fileSystem';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

// zip.js reads web globals as it loads, so replace Node's with a phone's first: Expo's stream
// polyfills, React Native's AbortController, and none of the others.
const NODE_GLOBALS = [
  'Blob',
  'CompressionStream',
  'DecompressionStream',
  'ReadableStream',
  'Response',
  'TransformStream',
  'WebAssembly',
  'WritableStream',
  'crypto',
];
NODE_GLOBALS.forEach((name) => delete globalThis[name]);
jest.isolateModules(() => jest.requireActual('expo/virtual/streams'));
const { AbortController, AbortSignal } = jest.requireActual(
  'abort-controller/dist/abort-controller',
);
Object.assign(globalThis, { AbortController, AbortSignal });
const { entriesOf, zipOf } = jest.requireActual('@/services/backup/zip');

const ENTRY_PATH = 'photos/Café.jpg';
// Longer than one zip.js chunk (512 KiB).
const ENTRY_BYTES = Uint8Array.from({ length: 700_000 }, (_, index) => index % 251);

async function readArchive(archiveBytes) {
  const pickedFile = createCacheFile('DocumentPicker/backup.zip', archiveBytes);
  getDocumentAsync.mockResolvedValueOnce({ assets: [pickedFile] });
  const entries = [];
  for await (const entry of entriesOf(await documents.pickFile())) {
    const bytes = await entry.read({ checkSignature: true });
    entries.push({ path: entry.path, isIntact: Buffer.from(bytes).equals(ENTRY_BYTES) });
  }
  return entries;
}

// The stream polyfill needs real microtasks. A real cleanup timeout would keep Jest from exiting.
beforeEach(() => void jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));

test("an exported archive round-trips with a phone's globals", async () => {
  let archiveBytes;
  shareAsync.mockImplementationOnce(async (uri) => {
    archiveBytes = await new File(uri).bytes();
  });
  const writeArchive = zipOf((addEntry) => addEntry(ENTRY_PATH, ENTRY_BYTES));
  await documents.shareFile('backup.zip', 'application/zip', writeArchive);
  expect(await readArchive(archiveBytes)).toEqual([{ path: ENTRY_PATH, isIntact: true }]);
});

test("a deflated archive is read with a phone's globals", async () => {
  const archiveBytes = zipSync({ [ENTRY_PATH]: ENTRY_BYTES });
  expect(await readArchive(archiveBytes)).toEqual([{ path: ENTRY_PATH, isIntact: true }]);
});
