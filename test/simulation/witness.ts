// Watches a schedule from outside and says whether the promises held. Every note, answer and photo
// id in it is unique, and is called a trace here.
import assert from 'node:assert/strict';
import { PHOTO_SIZES } from '@/domain/photos';
import { getRecordKey } from '@/domain/records/record';
import { fakeJpeg } from '../support/memoryDevice';

function tracesIn(data) {
  const content = data?.data ?? data ?? {};
  return [content.note, content.notes, content.answer, ...(content.photoIds ?? [])].filter(Boolean);
}

const recordsOnDisk = ({ disk }) =>
  [...disk.values].flatMap(([key, text]) => (key.startsWith('records/') ? JSON.parse(text) : []));

const tracesOf = ({ data, refusal }) => [data, refusal?.data].flatMap(tracesIn);

const tracesOn = (phone) => new Set(recordsOnDisk(phone).flatMap(tracesOf));

const hasPhoto = ({ disk }, id) => PHOTO_SIZES.every((size) => disk.files.has(`${id}.${size}.jpg`));

export function newWitness(phones) {
  const authors = new Map();
  const pictures = new Map();
  const givenUp = new Set();
  const shown = new Map(phones.map((phone) => [phone, new Map()]));

  function checkSame(phone, onServer) {
    const essence = ({ changeId, deletedAt, data }) => ({ changeId, deletedAt, data });
    const here = recordsOnDisk(phone);
    const isOwn = (record) =>
      !phone.app.edits.canEdit(record.journalId) && (record.pending || record.refusal);
    const own = new Set(here.filter(isOwn).map(getRecordKey));
    const shared = (records) =>
      Object.fromEntries(
        records.filter((r) => !own.has(getRecordKey(r))).map((r) => [getRecordKey(r), essence(r)]),
      );
    assert.deepEqual(shared(here), shared(onServer));
    assert.deepEqual(
      here.filter((record) => record.pending && !isOwn(record)),
      [],
    );
    checkPhotos(phone, Object.values(shared(onServer)));
  }

  function checkPhotos(phone, onServer) {
    for (const id of onServer.flatMap(({ data }) => tracesIn(data))) {
      if (!pictures.has(id) || givenUp.has(id)) continue;
      assert(hasPhoto(phone, id), `${phone.name} lacks the photo ${id}`);
      assert.deepEqual(
        phone.disk.files.get(`${id}.full.jpg`),
        fakeJpeg(`full ${pictures.get(id)}`),
      );
    }
  }

  return {
    noteSave: (phone, data) =>
      tracesIn(data).forEach((trace) => authors.has(trace) || authors.set(trace, phone)),
    notePhoto: (id, picture) => pictures.set(id, picture),

    /** What a user edits away or deletes while it is on their screen, they give up knowingly. */
    noteWrite(phone, record) {
      const before = shown.get(phone).get(getRecordKey(record));
      shown.get(phone).set(getRecordKey(record), record);
      // A record lists one refusal. The user was told of the one that a later refusal displaces.
      if (
        record.refusal &&
        before?.refusal &&
        record.refusal.data?.answer !== before.refusal.data?.answer
      ) {
        givenUp.add(before.refusal.data.answer);
      }
      if (!record.pending || record.changeId === before?.changeId) return;
      const kept = record.deletedAt ? [] : tracesIn(record.data);
      tracesOf(before ?? {}).forEach((trace) => kept.includes(trace) || givenUp.add(trace));
    },

    /** Nobody can send again what only the lost database held. */
    async noteRestore() {
      const pulled = new Set(phones.flatMap(recordsOnDisk).map(getRecordKey));
      for (const record of (await Promise.all(phones.map((phone) => phone.onServer()))).flat()) {
        if (record.kind !== 'replaced' || pulled.has(getRecordKey(record))) continue;
        tracesOf(record).forEach((trace) => givenUp.add(trace));
      }
      const surviving = phones.map(tracesOn);
      for (const trace of authors.keys()) {
        const holdsIt = (phone, index) =>
          surviving[index].has(trace) && (!pictures.has(trace) || hasPhoto(phone, trace));
        if (!phones.some(holdsIt)) givenUp.add(trace);
      }
    },

    async check() {
      for (const phone of phones) {
        checkSame(phone, await phone.onServer());
        const traces = tracesOn(phone);
        for (const [trace, author] of authors) {
          if (author !== phone || givenUp.has(trace)) continue;
          assert(traces.has(trace), `${phone.name} lost "${trace}"`);
          assert(
            !pictures.has(trace) || hasPhoto(phone, trace),
            `${phone.name} lost the photo ${trace}`,
          );
        }
      }
    },
  };
}
