import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { renderPage } from '@/components/backup/page/renderPage';
import { exportBackup } from '@/state/backup/export';
import { openBackup, restoreBackup } from '@/state/backup/restore';
import { memoryServer } from '../backend/memoryBackend';
import { newPhone } from '../backend/phones';

const onProgress = () => {};

export const createEmptyPhone = (overrides) => newPhone(memoryServer(), overrides);

/** A couple journal with one memory, `beach`, which has one photo. */
export async function createPhoneWithJournal() {
  const phone = await createEmptyPhone();
  await phone.startJournal();
  const photoId = await phone.app.photoLibrary.add('beach');
  const beach = await phone.addMemory({ title: 'Beach', photoIds: [photoId] });
  return { phone, photoId, beach };
}

/** Returns the bytes that the share sheet would get, and the number of omitted photos. */
export async function runExport({ app }, { withVault = false, freeBytes = Infinity } = {}) {
  const chunks = [];
  async function append(bytes) {
    freeBytes -= bytes.length;
    if (freeBytes < 0) throw new Error('The disk is full.');
    chunks.push(bytes.slice());
  }
  const shareFile = (name, mimeType, write) => write(append);
  const omittedCount = await exportBackup(
    { ...app, services: { ...app.services, documents: { shareFile } } },
    {
      withVault,
      onProgress,
      renderPage: (contents) => renderPage(contents, app.services.system.region),
    },
  );
  return { zip: new Uint8Array(Buffer.concat(chunks)), omittedCount };
}

export const exportZip = async (phone, options) => (await runExport(phone, options)).zip;

export async function restoreZip({ app }, zip, { withVault = true } = {}) {
  const file = {
    size: zip.length,
    read: async (offset, length) => zip.slice(offset, offset + length),
  };
  return restoreBackup(app, await openBackup(app, file, onProgress), { withVault, onProgress });
}

export const readZipText = (zip, path) => strFromU8(unzipSync(zip)[path]);
export const readContents = (zip) => JSON.parse(readZipText(zip, 'fondays.json'));

/** Unzips and zips again with another library. `transform` gets the files by path. */
export function rezip(zip, transform) {
  const files = unzipSync(zip);
  return zipSync(transform(files) ?? files);
}

export function editContents(zip, mutate) {
  const contents = readContents(zip);
  mutate(contents);
  return rezip(zip, (files) => ({ ...files, 'fondays.json': strToU8(JSON.stringify(contents)) }));
}

export const snapshotDisk = ({ disk }) => structuredClone(disk);

/** Every record by key, without its sync state. */
export async function readRevisions({ app }) {
  const records = (await app.records.all()).filter(({ kind }) => kind !== 'photo');
  return Object.fromEntries(
    records.map(({ version, pending, restored, ...revision }) => [
      `${revision.journalId}/${revision.kind}/${revision.id}`,
      revision,
    ]),
  );
}
