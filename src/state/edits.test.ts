import { describe, expect, test } from 'vitest';
import { memoryDevice } from '../../test/support/memoryDevice';
import { startCoupleJournal } from './setUp';

async function journal() {
  const device = memoryDevice();
  const app = await device.launch();
  const journalId = await startCoupleJournal(app, { startDate: '2020-02-14', names: ['A', 'B'] });
  const ref = (id) => ({ journalId, kind: 'memory', id });
  const add = (id, fields = {}) =>
    device.app.edits.save(ref(id), { title: id, date: '2026-01-01', authorId: 'owner', ...fields });
  const titles = async () =>
    (await device.app.records.entries(journalId, 'memory')).map(({ data }) => data.title);
  const chunkKeys = () => [...device.disk.values.keys()].filter((key) => key.includes('/memory/'));
  return { device, app, journalId, ref, add, titles, chunkKeys };
}

const broken = () => {
  throw new Error('disk');
};

describe('saving', () => {
  test('writes one chunk, which holds the edit and its place in the queue', async () => {
    const { device, add, ref, chunkKeys } = await journal();
    for (let n = 0; n < 100; n++) await add(`m${n}`);
    const written = [];
    device.faults.beforeWrite = (key) => written.push(key);
    await add('m3', { note: 'edited' });

    expect(written).toHaveLength(1);
    expect(chunkKeys()).toHaveLength(4);
    const reopened = await device.launch();
    expect(await reopened.records.get(ref('m3'))).toMatchObject({
      pending: true,
      data: { note: 'edited' },
    });
  });

  test('keeps lists latest first through additions, edits and deletions', async () => {
    const { device, app, add, ref, titles } = await journal();
    await add('b', { date: '2026-02-01' });
    await add('a', { date: '2026-01-01' });
    await add('c', { date: '2026-03-01' });
    expect(await titles()).toEqual(['c', 'b', 'a']);
    await add('a', { date: '2026-04-01' });
    await app.edits.remove([ref('c')]);
    expect(await titles()).toEqual(['a', 'b']);
    await app.edits.undoRemove([ref('c')]);
    await device.launch();
    expect(await titles()).toEqual(['a', 'c', 'b']);
  });

  test('changes only the given fields, and unknown ones survive', async () => {
    const { app, add, ref } = await journal();
    await add('m', { note: 'kept', mood: 'sunny' });
    await app.edits.save(ref('m'), { title: 'New' });
    const { data } = await app.records.get(ref('m'));
    expect(data).toMatchObject({ title: 'New', note: 'kept', mood: 'sunny' });
  });

  test('stamps an edit after the one it changed, whatever the clock says', async () => {
    const { device, app, add, ref } = await journal();
    await add('m');
    const before = await app.records.get(ref('m'));
    device.services.system.now = () => 0;
    await add('m', { note: 'later' });
    expect((await app.records.get(ref('m'))).updatedAt > before.updatedAt).toBe(true);
  });

  test('a failed write says why and changes nothing', async () => {
    const { device, add, titles } = await journal();
    await add('first');
    device.faults.beforeWrite = broken;
    await expect(add('second')).rejects.toThrow("Couldn't save to this phone");
    expect(await titles()).toEqual(['first']);
  });
});

describe('what cannot be read', () => {
  test('is an error, not an empty journal, and nothing is written over it', async () => {
    const { device, add, titles } = await journal();
    await add('first');
    await device.launch();
    device.faults.beforeRead = broken;
    await expect(titles()).rejects.toThrow();
    await expect(add('second')).rejects.toThrow();
    device.faults.beforeRead = () => {};
    expect(await titles()).toEqual(['first']);
  });

  test('stays as it is when damaged, with its photos, while the rest goes on', async () => {
    const { device, app, add, titles, chunkKeys } = await journal();
    await add('first', { photoIds: [await app.photoLibrary.add('picked')] });
    const [key] = chunkKeys();
    device.disk.values.set(key, '[{"id":"fir');
    const reopened = await device.launch();
    await add('second');
    await reopened.photoLibrary.sweep();

    expect(await titles()).toEqual(['second']);
    expect(reopened.records.isDamaged()).toBe(true);
    expect(device.disk.values.get(key)).toBe('[{"id":"fir');
    expect(device.disk.files.size).toBe(2);
  });

  test('a later format is refused untouched', async () => {
    const { device } = await journal();
    device.disk.values.set('format', '2');
    const before = new Map(device.disk.values);
    await expect(device.launch()).rejects.toThrow('newer Fondays');
    expect(device.disk.values).toEqual(before);
  });
});

describe('photos', () => {
  test('go when the last record that uses them is removed for good', async () => {
    const { device, app, add, ref } = await journal();
    const photoIds = [await app.photoLibrary.add('picked')];
    await add('one', { photoIds });
    await add('two', { photoIds });
    await app.edits.removeForGood([ref('one')]);
    await app.edits.remove([ref('two')]);
    await app.photoLibrary.sweep();
    expect(device.disk.files.size).toBe(2);
    await app.edits.removeForGood([ref('two')]);
    await app.photoLibrary.sweep();
    expect(device.disk.files.size).toBe(0);
  });

  test('stay while a draft uses them, across a restart', async () => {
    const { device, app } = await journal();
    const drafted = await app.photoLibrary.add('drafted');
    await app.photoLibrary.add('abandoned');
    await app.drafts.update({ editor: { id: 'm', values: { photoIds: [drafted] } } });
    const reopened = await device.launch();
    await reopened.photoLibrary.sweep();
    expect([...(await reopened.photos.list()).full]).toEqual([drafted]);
  });
});

describe('erasing', () => {
  test('is finished by the next launch if it was cut short', async () => {
    const { device, app, add } = await journal();
    await add('m', { photoIds: [await app.photoLibrary.add('picked')] });
    device.disk.secrets.set('session', 'token');
    device.faults.beforeWrite = (key) => key.endsWith('.jpg') && broken();
    await expect(app.eraseDevice()).rejects.toThrow();
    device.faults.beforeWrite = () => {};
    await device.launch();
    expect([...device.disk.values.keys()]).toEqual(['format']);
    expect(device.disk.files.size + device.disk.secrets.size).toBe(0);
  });

  test('a reinstall drops the secrets that the keychain kept', async () => {
    const device = memoryDevice();
    device.disk.secrets.set('session', 'old').set('lock', 'old');
    await device.launch();
    expect(device.disk.secrets.size).toBe(0);
  });
});
