import { dateWith, person, singleWith } from './support/dating';
import { expect, test } from './support/fixtures';
import { COUPLE, PROFILE } from './support/phone';

test('search ignores case and accents, and stays within the current mode', async ({
  openPhone,
}) => {
  const date = { personId: 'robin', date: '2019-04-02', feeling: 4, currency: 'EUR' };
  const records = [
    {
      kind: 'memory',
      data: {
        title: 'Sam’s breakfast',
        note: 'At Café Luna again',
        date: '2026-06-01',
        authorId: 'owner',
      },
    },
    {
      kind: 'trip',
      data: {
        title: 'City break',
        startDate: '2026-01-02',
        endDate: '2026-01-03',
        places: [{ name: 'cafe  luna ' }],
      },
    },
    { kind: 'person', id: 'robin', data: { name: 'Robín' } },
    { kind: 'dateLog', data: { ...date, place: 'CAFÉ LUNA terrace' } },
  ];
  const phone = await openPhone({ seed: { couple: COUPLE, profile: PROFILE, records } });
  await phone.tap('Search');
  await phone.fill({ 'Search your journal': 'robin' });
  await phone.sees('Nothing found');
  for (const spelling of ['cafe luna ', 'LUNA Café']) {
    await phone.fill({ 'Search your journal': spelling });
    await phone.sees('Sam’s breakfast', 'City break');
    await phone.seesNo('terrace');
  }
  await phone.fill({ 'Search your journal': "sam's" });
  await phone.tap('Sam’s breakfast', 'Delete');
  await phone.sees('Nothing found');

  await phone.tap('Back', 'Settings', 'Single', 'Search');
  await phone.fill({ 'Search your journal': 'robin luna' });
  await phone.sees('CAFÉ LUNA terrace');
  await phone.fill({ 'Search your journal': 'city break' });
  await phone.sees('Nothing found');
});

test('a search result for a date names its person', async ({ openPhone }) => {
  const seed = singleWith(person('Noor'), dateWith('Noor', { place: 'The pier' }));
  const phone = await openPhone({ seed, path: '/search' });
  await phone.fill({ 'Search your journal': 'pier' });
  await expect(phone.control('The pier')).toContainText('Noor');
});
