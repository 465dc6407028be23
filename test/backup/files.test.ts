import { createHash } from 'node:crypto';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js/index-native.js';
import { strToU8, unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';
import { beforeAll, expect, test } from 'vitest';
import { MEGABYTE } from '@/domain/units';
import { memoryServer } from '../backend/memoryBackend';
import { launchPhone, newPhone } from '../backend/phones';
import { fakeJpeg } from '../support/memoryDevice';
import { snapshotDisk, exportZip, restoreZip, readRevisions, rezip, editContents } from './support';

let original, zip, photoPath;

beforeAll(async () => {
  original = await launchPhone(memoryServer());
  await original.startJournal();
  const photoId = await original.app.photoLibrary.add('beach');
  await original.addMemory({ title: 'Beach', photoIds: [photoId] });
  photoPath = `photos/${photoId}.jpg`;
  zip = await exportZip(original);
  return () => original.app.close();
});

const renameFiles = (files, rename) =>
  Object.fromEntries(Object.entries(files).map(([path, bytes]) => [rename(path), bytes]));

/** As Finder does: deflated, with sizes after the data, in a folder, beside its own hidden files. */
function zipLikeFinder() {
  const files = renameFiles(unzipSync(zip), (path) => `Für uns 2/${path}`);
  const forks = Object.keys(files).map((path) => `__MACOSX/${path.replace(/[^/]+$/, '._$&')}`);
  const parts = [];
  const output = new Zip((_, part) => parts.push(part));
  const paths = ['Für uns 2/', 'Für uns 2/.DS_Store', ...forks, ...Object.keys(files).reverse()];
  for (const path of paths) {
    const entry = new ZipDeflate(path);
    output.add(entry);
    entry.push(files[path] ?? new Uint8Array(path.endsWith('/') ? 0 : 64), true);
  }
  output.end();
  return new Uint8Array(Buffer.concat(parts));
}

async function zipWithOptions(options) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), options);
  for (const [path, bytes] of Object.entries(unzipSync(zip))) {
    await writer.add(path, new Uint8ArrayReader(bytes));
  }
  return writer.close();
}

function flipBit(inText) {
  const changed = zip.slice();
  changed[Buffer.from(zip).lastIndexOf(inText)] ^= 1;
  return changed;
}

/** Changes what the last entry says that it unpacks to. */
function setDeclaredSize(size, bytes) {
  const changed = Buffer.from(bytes);
  changed.writeUInt32LE(size, changed.lastIndexOf('PK\x01\x02') + 24);
  return new Uint8Array(changed);
}

function setCompressionMethod(method) {
  const changed = Buffer.from(zip);
  changed.writeUInt16LE(method, changed.lastIndexOf('PK\x01\x02') + 10);
  return new Uint8Array(changed);
}

const zipZeros = () => zipSync({ 'fondays.json': new Uint8Array(MEGABYTE) });
const putFile = (path, bytes, base = zip) => rezip(base, (all) => ({ ...all, [path]: bytes }));
const findMemory = ({ records }) => records.find(({ kind }) => kind === 'memory');

test.each([
  ['on a Mac', zipLikeFinder],
  [
    'on Windows',
    () =>
      rezip(zip, (files) =>
        renameFiles({ 'photos/Thumbs.db': strToU8('x'), ...files }, (path) =>
          `Fondays (1)/${path}`.replaceAll('/', '\\'),
        ),
      ),
  ],
  ['as ZIP64', () => zipWithOptions({ zip64: true })],
])('a backup that was zipped again %s restores', async (_, createZip) => {
  const phone = await newPhone(memoryServer());
  await restoreZip(phone, await createZip());
  expect(await readRevisions(phone)).toEqual(await readRevisions(original));
  expect(phone.disk.files).toEqual(original.disk.files);
});

test.each([
  ['an empty file', () => new Uint8Array(), "isn't a ZIP file"],
  ['a photo', () => fakeJpeg('holiday'), "isn't a ZIP file"],
  ['some other ZIP', () => zipSync({ 'a.txt': strToU8('a') }), "isn't a Fondays backup"],
  ["another app's JSON", () => putFile('fondays.json', strToU8('[]')), "isn't a Fondays backup"],
  ['a newer format', () => editContents(zip, (c) => (c.format = 2)), 'made by a newer Fondays'],
  ['a password', () => zipWithOptions({ password: 'ours' }), 'has a password'],
  ['bzip2 compression', () => setCompressionMethod(12), 'a kind of compression'],
  ['a ZIP inside a ZIP', () => zipSync({ 'Fondays.zip': zip }), 'another ZIP inside'],
  ['two backups', () => putFile('old/fondays.json', strToU8('{}')), 'more than one backup'],
  ['a download cut short', () => zip.slice(0, -40), 'the ZIP is incomplete'],
  ['a changed byte of text', () => flipBit('Beach'), "fondays.json can't be unpacked"],
  ['a changed byte of a photo', () => flipBit('full beach'), '.jpg has changed'],
  ['a missing photo', () => rezip(zip, (all) => void delete all[photoPath]), '.jpg is missing'],
  ['broken JSON', () => putFile('fondays.json', strToU8('{"app"')), "isn't JSON"],
  [
    'an impossible date',
    () => editContents(zip, (c) => (findMemory(c).data.date = '2026-02-30')),
    'date: Choose a date',
  ],
  ['an unlisted journal', () => editContents(zip, (c) => c.journals.pop()), 'to no journal'],
  [
    'a photo that is no JPEG',
    () => {
      const sum = createHash('sha256').update('<svg>').digest('hex');
      const withChecksum = editContents(zip, (c) => (c.checksums[photoPath] = sum));
      return putFile(photoPath, strToU8('<svg>'), withChecksum);
    },
    "isn't a JPEG",
  ],
  ['a huge photo', () => putFile(photoPath, new Uint8Array(11 * MEGABYTE)), 'is over 10 MB'],
  ['huge contents', () => setDeclaredSize(65 * MEGABYTE, zipZeros()), '64 MB of text'],
  [
    'a ZIP bomb',
    () => setDeclaredSize(4000 * MEGABYTE, putFile('filler', new Uint8Array(MEGABYTE))),
    'unpack to far more',
  ],
  ['a ZIP bomb that hides its size', () => setDeclaredSize(100, zipZeros()), "can't be unpacked"],
])('%s is refused with its cause, and changes nothing', async (_, createZip, cause) => {
  const phone = await newPhone(memoryServer());
  const before = snapshotDisk(phone);
  await expect(restoreZip(phone, await createZip())).rejects.toThrow(cause);
  expect(phone.disk).toEqual(before);
});
