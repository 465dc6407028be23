import { zipSync } from 'fflate';
import { documents } from '@/platform/documents';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { cachedFile } from './support/disk';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

// The ZIP library leans on web built-ins. A phone has only Expo's streams and lacks the others.
const NOT_ON_A_PHONE = [
  'CompressionStream',
  'DecompressionStream',
  'WebAssembly',
  'crypto',
  'Blob',
  'Response',
];
for (const name of [...NOT_ON_A_PHONE, 'ReadableStream', 'WritableStream', 'TransformStream']) {
  delete globalThis[name];
}
jest.isolateModules(() => jest.requireActual('expo/virtual/streams'));
const { AbortController, AbortSignal } = jest.requireActual(
  'abort-controller/dist/abort-controller',
);
Object.assign(globalThis, { AbortController, AbortSignal });
const { entriesOf, zipOf } = jest.requireActual('@/services/backup/zip');

const PATH = 'photos/Café.jpg';
const CONTENT = Uint8Array.from({ length: 700_000 }, (_, index) => index % 251);

async function unpack(bytes) {
  getDocumentAsync.mockResolvedValueOnce({ assets: [cachedFile('DocumentPicker/a.zip', bytes)] });
  const found = [];
  for await (const entry of entriesOf(await documents.pickFile())) {
    found.push([
      entry.path,
      Buffer.from(await entry.read({ checkSignature: true })).equals(CONTENT),
    ]);
  }
  return found;
}

test("with a phone's built-ins, an export is written and read back, also once recompressed", async () => {
  jest.useRealTimers();
  let shared;
  shareAsync.mockImplementationOnce(async (uri) => (shared = await new File(uri).bytes()));
  await documents.shareFile(
    'a.zip',
    'application/zip',
    zipOf((add) => add(PATH, CONTENT)),
  );
  expect(await unpack(shared)).toEqual([[PATH, true]]);
  expect(await unpack(zipSync({ [PATH]: CONTENT }))).toEqual([[PATH, true]]);
}, 60_000);
