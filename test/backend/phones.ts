// Phones that run the app's real state, store and sync engine against a test backend.
import { randomUUID } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import { openJournalOf } from '@/domain/journals';
import { startCoupleJournal } from '@/state/setUp';
import { memoryDevice } from '../support/memoryDevice';
import { faultyLink } from './faultyLink';

export const newEmail = () => `${randomUUID()}@example.com`;

export const eventually = (check) => vi.waitFor(check, { timeout: 50_000, interval: 20 });

export const memoryData = (fields) => ({
  title: 'A memory',
  date: '2026-05-01',
  note: '',
  photoIds: [],
  authorId: 'owner',
  ...fields,
});

export const answerData = (date, seat, answer) => ({
  date,
  seat,
  questionId: 'q001',
  answer,
  guess: `guess ${answer}`,
  submittedAt: `${date}T12:00:00.000Z`,
});

/** The caller has to close its app. */
export async function launchPhone(server, overrides) {
  const link = faultyLink(server.backend);
  const now = () => Date.now() + phone.clockErrorMs;
  const device = memoryDevice({ backend: link.backend, system: { now }, ...overrides });
  const phone = Object.assign(device, {
    link,
    clockErrorMs: 0,
    status: () => phone.app.account.status.getState(),
    settings: () => phone.app.settings.getState(),
    journal: () => openJournalOf(phone.settings().journals),
    sync: () => phone.app.account.syncNow(),
    setOnline: (online) => phone.services.system.online.setState(online),
    startJournal: (startDate = '2024-02-14') =>
      startCoupleJournal(phone.app, { startDate, names: ['Ada', 'Ben'] }),
    async signIn(email = newEmail()) {
      await phone.app.account.requestCode(email);
      return phone.app.account.signIn(email, server.codeFor(email));
    },
    async addMemory(fields) {
      const ref = {
        journalId: phone.journal().id,
        kind: 'memory',
        id: phone.services.crypto.uuid(),
      };
      await phone.app.edits.save(ref, memoryData(fields));
      return ref;
    },
    addMemories(count) {
      const refs = Array.from({ length: count }, (_, index) => {
        return { journalId: phone.journal().id, kind: 'memory', id: randomUUID(), index };
      });
      const contentOf = (_, { index }) => ({
        data: memoryData({ title: `No. ${index}` }),
        deletedAt: null,
      });
      return phone.app.edits.revise(refs, contentOf);
    },
    answer(date, answer, seat = phone.journal().seat) {
      const ref = { journalId: phone.journal().id, kind: 'gameAnswer', id: `${date}:${seat}` };
      return phone.app.edits.save(ref, answerData(date, seat, answer)).then(() => ref);
    },
    dataOf: async (ref) => (await phone.app.records.get(ref))?.data,
    titles: async (journalId = phone.journal().id) =>
      (await phone.app.records.entries(journalId, 'memory')).map(({ data }) => data.title).sort(),
    /** What a new device of this user would be sent. */
    async onServer() {
      const session = server.backend.session(phone.disk.secrets.get('session'));
      const records = [];
      for (let page = { cursor: null, hasMore: true }; page.hasMore;) {
        page = await session.pull(page.cursor, 0);
        records.push(...page.records);
      }
      return records;
    },
  });
  await phone.launch();
  return phone;
}

export async function newPhone(server, overrides) {
  const phone = await launchPhone(server, overrides);
  onTestFinished(() => phone.app.close());
  return phone;
}

export async function signedInPhone(server, email, overrides) {
  const phone = await newPhone(server, overrides);
  await phone.signIn(email);
  return phone;
}

export async function link(owner, partner) {
  await partner.app.account.join((await owner.app.account.invite()).code);
  await owner.sync();
}

/** The owner's phone and the partner's. */
export async function linkedPhones(server, ownerOverrides) {
  const owner = await signedInPhone(server, newEmail(), ownerOverrides);
  const partner = await signedInPhone(server);
  await owner.startJournal();
  await link(owner, partner);
  return [owner, partner];
}

export async function syncAll(...phones) {
  for (const phone of [...phones, ...phones]) await phone.sync();
}
