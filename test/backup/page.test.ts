import { expect, test } from 'vitest';
import { PERSONAL } from '@/domain/journals';
import { createEmptyPhone, createPhoneWithJournal, exportZip, readZipText } from './support';

const exportPage = async (phone) => readZipText(await exportZip(phone), 'index.html');
const readChips = (html) => Array.from(html.matchAll(/<li>([^<]+)<\/li>/g), ([, text]) => text);

async function exportDateLog(fields, locale = 'en-GB') {
  const phone = await createEmptyPhone({ system: { region: { locale } } });
  await phone.app.edits.save({ journalId: PERSONAL, kind: 'person', id: 'noor' }, { name: 'Noor' });
  await phone.app.edits.save(
    { journalId: PERSONAL, kind: 'dateLog', id: 'dinner' },
    { personId: 'noor', date: '2026-05-01', feeling: 4, currency: 'EUR', ...fields },
  );
  return exportPage(phone);
}

test.each([
  ['en-GB', '€1,659.84'],
  ['de-DE', '1.659,84\u00a0€'],
])('in %s, an amount is written as %s', async (locale, expected) => {
  expect(readChips(await exportDateLog({ spent: '1659.84' }, locale))).toContain(expected);
});

test('a date with no spending shows no amount or currency', async () => {
  expect(await exportDateLog({ spent: '0' })).not.toMatch(/€|EUR/);
});

test('a date whose person was deleted shows "Unknown person"', async () => {
  expect(readChips(await exportDateLog({ personId: 'deleted' }))).toContain('With Unknown person');
});

test('a field from a later release is shown under its name', async () => {
  expect(readChips(await exportDateLog({ dressCode: 'Smart' }))).toContain('Dress code: Smart');
});

test('a round is shown only once both have answered', async () => {
  const { phone } = await createPhoneWithJournal();
  await phone.answer('2026-05-01', 'My answer', 'owner');
  expect(await exportPage(phone)).not.toContain('My answer');
  await phone.answer('2026-05-01', 'Their answer', 'partner');
  expect(await exportPage(phone)).toContain('My answer');
});
