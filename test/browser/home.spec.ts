import { expect, test } from './support/fixtures';
import { COUPLE, PROFILE } from './support/phone';
import { jpeg } from './support/pictures';

test('Acceptance 1: a start date 99 days back shows "100 days" and a milestone today', async ({
  openPhone,
}) => {
  const phone = await openPhone({ now: '2027-01-07T10:00Z' });
  await phone.tap('Couple');
  await phone.fill({ 'Start date': '2027-01-08', 'Your name': '   ', "Partner's name": ' Sam ' });
  await phone.sees("The start date can't be in the future", 'Required');
  await expect(phone.control('Continue')).toBeDisabled();

  await phone.fill({ 'Start date': '2026-09-30', 'Your name': 'Alex' });
  await phone.tap('Continue');
  await phone.sees('Unlock Fondays');
  await phone.tap('Not now');
  await phone.sees(/^100 days$/, 'Alex & Sam', /100th day together\s*today/, 'A day to celebrate');

  await phone.launch();
  await phone.sees(/^100 days$/);
});

test('set-up previews the counter', async ({ openPhone }) => {
  const phone = await openPhone({ now: '2027-01-07T10:00Z', path: '/start-couple' });
  await phone.fill({ 'Start date': '2026-09-30', 'Your name': 'Alex' });
  await phone.sees(/^100 days$/, 'Alex & You');
});

test("set-up prefills a Single user's name", async ({ openPhone }) => {
  const phone = await openPhone({ seed: { profile: PROFILE }, path: '/start-couple' });
  await expect(phone.field('Your name')).toHaveValue('Alex');
});

test('the counter and countdowns move on at local midnight', async ({ openPhone }) => {
  const phone = await openPhone({
    seed: {
      couple: { ...COUPLE, startDate: '2026-02-14' },
      records: [{ kind: 'specialDay', data: { title: 'Feast', date: '2001-12-25' } }],
    },
    timezoneId: 'America/Los_Angeles',
    now: '2026-12-23T23:50-08:00',
  });
  await phone.sees('313 days', 'Together since 14 February 2026', 'in 2 days');
  await phone.page.clock.fastForward('11:00');
  await phone.sees('314 days', 'tomorrow');
});

test('the counter follows a phone that wakes in another zone', async ({ openPhone }) => {
  const phone = await openPhone({
    seed: { couple: { ...COUPLE, startDate: '2026-01-31' } },
    now: '2026-02-24T20:00Z',
    timezoneId: undefined,
  });
  const browser = await phone.page.context().newCDPSession(phone.page);
  for (const [timezoneId, count] of [
    ['America/Los_Angeles', '25 days'],
    ['Asia/Tokyo', '26 days'],
  ]) {
    await phone.set({ presence: 'background' });
    await browser.send('Emulation.setTimezoneOverride', { timezoneId });
    await phone.set({ presence: 'active' });
    await phone.sees(count);
  }
});

test('special days are added, listed, edited and deleted', async ({ openPhone }) => {
  const phone = await openPhone({ seed: { couple: COUPLE }, now: '2027-02-20T10:00Z' });
  await phone.tap('Add special day');
  await phone.fill({ Title: 'Leap birthday', Date: '1996-02-29' });
  await phone.tap('Save');
  await phone.tap(/Feb 28 Leap birthday in 8 days/, 'Repeats every year', 'Save');
  await phone.seesNo('Leap birthday');

  await phone.tap('See all');
  await phone.sees('Passed', '29 February 1996');
  await phone.tap(/Leap birthday/, 'Delete');
  await phone.sees('Special day deleted');
  await phone.seesNo('Leap birthday');
  await phone.tap('Undo');
  await phone.sees('Leap birthday');
});

test('Home shows a cover photo, new names and a memory from this day', async ({ openPhone }) => {
  const records = [
    { kind: 'memory', data: { title: 'First snow', date: '2024-01-07', authorId: 'owner' } },
  ];
  const phone = await openPhone({ seed: { couple: COUPLE, records }, now: '2027-01-07T10:00Z' });
  await phone.sees('First snow', '3 years ago');

  await phone.tap('Add cover photo');
  await phone.pick('Choose a photo', await jpeg());
  await expect.poll(() => phone.photosShown()).toEqual([[640, 480]]);

  await phone.tap('Settings', 'Names and start date');
  await phone.fill({ "Partner's name": 'Samira', 'Start date': '2027-01-07' });
  await phone.tap('Save');
  await phone.sees('Alex & Samira · 7 Jan 2027');
  await phone.tap('Back');
  await phone.sees(/^Alex & Samira$/, /^1 day$/);
  expect(await phone.photosShown()).toHaveLength(1);
});
