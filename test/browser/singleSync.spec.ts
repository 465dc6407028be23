import { dateWith, logDate, person, singleWith } from './support/dating';
import { expect, test } from './support/fixtures';
import { linkCouple, OFFLINE, secondDevice, signIn, synced } from './support/linking';
import { COUPLE, daysFromToday } from './support/phone';
import { jpeg } from './support/pictures';

test('Acceptance 4: a date logged offline is listed, then syncs with its photo', async ({
  openPhone,
  cloud,
}) => {
  const seed = singleWith({ ...person('Noor'), scenes: ['meadow'] });
  const phone = await openPhone({ cloud, seed, path: '/dates' });
  const tablet = await secondDevice(openPhone, cloud, await signIn(phone, cloud), { paid: true });
  await tablet.sees('Noor');
  await expect.poll(() => tablet.photosShown()).toHaveLength(1);
  await tablet.tap('Dates');

  await phone.set({ offline: true });
  await logDate(phone, 'Noor', { Place: 'The pier', 'Amount spent': '86,40' });
  await phone.sees(OFFLINE, 'The pier · €86.40');
  await phone.tap(/The pier/, 'Edit');
  await phone.pick('Choose photos', await jpeg());
  await phone.sees('1 of 10');
  await phone.tap('Save');
  await tablet.sees('Log your first date');

  await phone.set({ offline: false });
  await phone.seesNo(OFFLINE);
  await tablet.tap(/The pier · €86.40/);
  await expect.poll(() => tablet.photosShown()).toContainEqual([640, 480]);
  await tablet.tap('Edit');
  await tablet.fill({ Notes: 'Chips in the rain' });
  await tablet.tap('Save');
  await phone.sees('Chips in the rain');
});

test('nothing of Single mode reaches a partner or a Couple-mode screen', async ({
  openPhone,
  cloud,
}) => {
  const startsAt = `${daysFromToday(2)}T18:00:00Z`;
  const single = singleWith(
    { ...person('Secret'), scenes: ['meadow'] },
    { ...dateWith('Secret', { place: 'Secret pier' }), scenes: ['city'] },
    { kind: 'plan', personal: true, data: { title: 'Secret supper', startsAt } },
    { kind: 'memory', data: { title: 'Our pier', date: '2024-12-01', authorId: 'owner' } },
  );
  const replies = [];
  async function openAndListen(options) {
    const phone = await openPhone(options);
    const isPartner = !options.seed;
    phone.page.on('response', (reply) => {
      if (isPartner && reply.url().startsWith(cloud.api.url))
        replies.push(reply.text().catch(() => ''));
    });
    return phone;
  }
  const seed = { ...single, couple: COUPLE };
  const { owner, partner } = await linkCouple(openAndListen, cloud, { owner: { seed } });

  for (const phone of [owner, partner]) {
    await synced(phone);
    await phone.sees('Together since');
    await phone.seesNo('Secret');
    await phone.tap('Search');
    await phone.page.locator('input:visible').fill('pier');
    await phone.sees('Our pier');
    await phone.seesNo('Secret');
  }
  const received = (await Promise.all(replies)).join('\n');
  expect(received).toContain('Our pier');
  expect(received).not.toContain('Secret');
  expect((await partner.files()).size).toBe(0);
});
