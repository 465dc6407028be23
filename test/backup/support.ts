import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { renderPage } from '@/components/backup/page/renderPage';
import { exportBackup } from '@/state/backup/export';
import { openBackup, restoreBackup } from '@/state/backup/restore';

const onProgress = () => {};

/** The bytes that the share sheet would get, and the number of photos that were left out. */
export async function exportWithCount({ app }, { withVault = false, room = Infinity } = {}) {
  const parts = [];
  async function append(bytes) {
    if ((room -= bytes.length) < 0) throw new Error('The disk is full.');
    parts.push(bytes.slice());
  }
  const shareFile = (name, type, write) => write(append);
  const leftOut = await exportBackup(
    { ...app, services: { ...app.services, documents: { shareFile } } },
    {
      withVault,
      onProgress,
      renderPage: (contents) => renderPage(contents, app.services.system.region),
    },
  );
  return { zip: new Uint8Array(Buffer.concat(parts)), leftOut };
}

export const exported = async (phone, options) => (await exportWithCount(phone, options)).zip;

export async function restore({ app }, zip, { withVault = true } = {}) {
  const file = { size: zip.length, read: async (at, length) => zip.slice(at, at + length) };
  return restoreBackup(app, await openBackup(app, file, onProgress), { withVault, onProgress });
}

export const contentsOf = (zip) => JSON.parse(strFromU8(unzipSync(zip)['fondays.json']));

/** Unzips and zips again with another library. `change` gets the files by path. */
export function rezipped(zip, change) {
  const files = unzipSync(zip);
  return zipSync(change(files) ?? files);
}

export function withContents(zip, change) {
  const contents = contentsOf(zip);
  change(contents);
  return rezipped(zip, (files) => ({
    ...files,
    'fondays.json': strToU8(JSON.stringify(contents)),
  }));
}

export const diskOf = ({ disk }) => structuredClone(disk);

/** Every record, without what only says how far it has synced. */
export async function revisionsOn({ app }) {
  const records = (await app.records.all()).filter(({ kind }) => kind !== 'photo');
  return Object.fromEntries(
    records.map(({ version, pending, restored, ...revision }) => [
      `${revision.journalId}/${revision.kind}/${revision.id}`,
      revision,
    ]),
  );
}
