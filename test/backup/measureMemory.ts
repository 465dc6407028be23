// Prints the peak memory of an export and a restore. docs/backup.md has the command and the figures.
import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { renderPage } from '@/components/backup/page/renderPage';
import { JPEG_SIGNATURE } from '@/domain/photos';
import { MEGABYTE } from '@/domain/units';
import { exportBackup } from '@/state/backup/export';
import { openBackup, restoreBackup } from '@/state/backup/restore';
import { startCoupleJournal } from '@/state/setUp';
import { memoryDevice } from '../support/memoryDevice';

const FILE_BYTES = { full: 600_000, thumb: 50_000 };
const PHOTOS_PER_MEMORY = 10;
const SAMPLES_PER_PASS = 10;

/** Photo files are generated on read and discarded on write, so that storage uses no memory. */
function launchApp(documents) {
  async function read(name) {
    const bytes = new Uint8Array(name.includes('.full.') ? FILE_BYTES.full : FILE_BYTES.thumb);
    bytes.set(JPEG_SIGNATURE);
    return bytes;
  }
  return memoryDevice({
    documents,
    files: { read, names: async () => [], write: async () => {} },
  }).launch();
}

async function seedJournal(app, photoCount) {
  const { uuid } = app.services.crypto;
  const journalId = await startCoupleJournal(app, { startDate: '2020-02-14', names: ['A', 'B'] });
  for (let index = 0; index < photoCount / PHOTOS_PER_MEMORY; index++) {
    const photoIds = Array.from({ length: PHOTOS_PER_MEMORY }, uuid);
    const data = { title: `Memory ${index}`, date: '2026-05-01', authorId: 'owner', photoIds };
    await app.edits.save({ journalId, kind: 'memory', id: uuid() }, data);
  }
}

function getLiveBytes() {
  // The first collection only schedules the release of buffers.
  globalThis.gc();
  globalThis.gc();
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return heapUsed + arrayBuffers;
}

async function printPeakMemory(label, operation) {
  const baselineBytes = getLiveBytes();
  let peakBytes = baselineBytes;
  await operation((done, total) => {
    const isSampled = done % Math.ceil(total / SAMPLES_PER_PASS) === 0;
    if (isSampled) peakBytes = Math.max(peakBytes, getLiveBytes());
  });
  console.log(`${label}: ${((peakBytes - baselineBytes) / MEGABYTE).toFixed(1)} MB`);
}

async function measureBackup(zipPath, photoCount) {
  // Loaded first, so that the library's code isn't counted.
  await import('@/services/backup/archive');
  const handle = await open(zipPath, 'w+');
  const source = await launchApp({
    shareFile: (name, mimeType, write) => write((bytes) => handle.appendFile(bytes)),
  });
  await seedJournal(source, photoCount);
  await printPeakMemory('Export', (onProgress) =>
    exportBackup(source, {
      withVault: false,
      onProgress,
      renderPage: (contents) => renderPage(contents, source.services.system.region),
    }),
  );

  const { size } = await handle.stat();
  const read = async (offset, length) =>
    (await handle.read(new Uint8Array(length), 0, length, offset)).buffer;
  const target = await launchApp();
  await printPeakMemory('Restore', async (onProgress) => {
    const archive = await openBackup(target, { size, read }, onProgress);
    await restoreBackup(target, archive, { withVault: false, onProgress });
  });
  console.log(`ZIP: ${(size / MEGABYTE).toFixed(0)} MB`);
  await handle.close();
}

async function main() {
  const directory = await mkdtemp(path.join(tmpdir(), 'fondays-backup-'));
  try {
    await measureBackup(path.join(directory, 'backup.zip'), Number(process.argv[2]));
  } finally {
    await rm(directory, { recursive: true });
  }
}

void main();
