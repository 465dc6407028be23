import { expired, purchased } from '../../dev/sandboxStore';
import { expect, test } from './support/fixtures';
import { enterEmailAndCode, join, linkCouple, OFFLINE, synced } from './support/linking';
import { addMemory, memory } from './support/memories';
import { COUPLE, daysFromToday } from './support/phone';
import { jpeg } from './support/pictures';

async function play(phone, answer, guess) {
  await phone.tap('Game', 'Answer');
  await phone.fill({ 'Your answer': answer, 'Your guess': guess });
  await phone.tap('Submit');
}

/** The next reply from the server that holds `words`. */
async function replyWith(phone, words) {
  const bodyOf = (response) => response.text().catch(() => '');
  const holdsWords = async (response) => (await bodyOf(response)).includes(words);
  return bodyOf(await phone.page.waitForResponse(holdsWords));
}

test('a couple goes from two fresh installs to one shared journal', async ({
  openPhone,
  cloud,
}) => {
  const [alex, sam] = await Promise.all([openPhone({ cloud }), openPhone({ cloud })]);
  await alex.tap('Couple');
  await alex.fill({
    'Start date': daysFromToday(-99),
    'Your name': 'Alex',
    "Partner's name": 'Sam',
  });
  await alex.tap('Continue', 'Monthly');
  await alex.sees('100 days');
  await addMemory(alex, 'First picnic', await jpeg());
  await alex.tap('Plans', 'Add plan');
  await alex.fill({ Title: 'Jazz night', Date: daysFromToday(3), Time: '20:00' });
  await alex.tap('Save', 'Bucket list', 'Add to bucket list');
  await alex.fill({ Title: 'See the aurora' });
  await alex.tap('Save', 'Settings', 'Partner link', 'Sign in');
  await enterEmailAndCode(alex, cloud);
  await alex.tap('Create invite', 'Share invite');
  const [shared] = (await alex.recorded('activity')).lines;

  await join(sam, cloud, shared);
  await sam.sees('100 days', 'Alex & Sam', 'Jazz night');
  await sam.tap('Plans', 'Bucket list');
  await sam.sees('See the aurora');
  await sam.tap('Memories', 'First picnic');
  await expect.poll(() => sam.photosShown()).toEqual([[640, 480]]);
  await sam.tap('Back');

  await alex.sees('Linked with Sam');
  await alex.tap('Back', 'Back');
  await play(alex, 'Lemon tart', 'Olives');
  await play(sam, 'Anchovies', 'Custard');
  for (const phone of [alex, sam]) await phone.sees('Lemon tart', 'Anchovies');

  await alex.tap('Memories');
  await sam.set({ offline: true });
  await addMemory(sam, 'Written on the ferry');
  await sam.launch('/memories');
  await sam.sees(OFFLINE, 'Written on the ferry');
  await alex.seesNo('Written on the ferry');
  await sam.set({ offline: false });
  await alex.sees('Written on the ferry');
  await sam.seesNo(OFFLINE);
  expect((await sam.recorded('controls')).purchase.active).toBe(false);
});

test('Acceptance 3: a memory appears for the partner, and its photo follows', async ({
  openPhone,
  cloud,
}) => {
  const { owner, partner } = await linkCouple(openPhone, cloud);
  let letPhotosGo;
  const held = new Promise((resolve) => (letPhotosGo = resolve));
  await owner.page.route(`${cloud.api.url}/media?*`, (route) => held.then(() => route.continue()));
  await partner.tap('Memories');

  await addMemory(owner, 'Harbour walk', await jpeg());
  await partner.tap('Harbour walk');
  await partner.sees('Added by Alex');
  await expect(partner.control('Open photo 1')).toBeVisible();
  expect(await partner.photosShown()).toEqual([]);
  await owner.tap('Settings', 'Cloud sync');
  await owner.sees(/1\s*photo\s+to send/);

  letPhotosGo();
  await expect.poll(() => partner.photosShown()).toEqual([[640, 480]]);
  await owner.sees('Up to date');
});

test('Acceptance 5: an answer stays hidden until both have played', async ({
  openPhone,
  cloud,
}) => {
  const { owner, partner } = await linkCouple(openPhone, cloud);
  const arrival = replyWith(partner, 'gameAnswer');
  await play(owner, 'Lemon tart', 'Olives');
  await owner.sees('Waiting');
  expect(await arrival).not.toMatch(/Lemon tart|Olives/);
  await partner.tap('Game');
  await partner.seesNo('Lemon tart', 'Olives');

  await play(partner, 'Anchovies', 'Custard');
  for (const phone of [owner, partner]) {
    await phone.sees('Lemon tart', 'Olives', 'Anchovies', 'Custard');
    await phone.seesNo('Waiting');
  }
});

test("Acceptance 6: the partner meets the paywall once the owner's plan expires", async ({
  openPhone,
  cloud,
}) => {
  const purchase = purchased('monthly');
  const { owner, partner } = await linkCouple(openPhone, cloud, {
    owner: { controls: { purchase } },
  });
  await addMemory(partner, 'While it lasted');
  await partner.tap('Settings');
  const plan = partner.control('Subscription');
  await expect(plan).toContainText(/shared/i);

  await owner.set({ purchase: expired(purchase) });
  await owner.launch();
  await expect(plan).not.toContainText(/shared/i);
  await partner.launch('/memories');
  await partner.sees('While it lasted');
  await partner.tap('Add memory');
  await partner.sees('Unlock Fondays', 'it reaches you once they open Fondays');

  await owner.tap('Memories', 'Add memory', 'Yearly');
  await partner.sees('New memory');
});

test('edits that cross lose nothing', async ({ openPhone, cloud }) => {
  const { owner, partner } = await linkCouple(openPhone, cloud, {
    owner: { seed: { couple: COUPLE, records: [memory('Picnic')] } },
  });
  const both = [owner, partner];

  await test.step('an editor stays open while the partner changes another field', async () => {
    for (const phone of both) await phone.tap('Memories', 'Picnic', 'Edit');
    await owner.fill({ Note: 'It' });
    await partner.fill({ Title: 'Picnic by the weir' });
    const arrival = replyWith(owner, 'by the weir');
    await partner.tap('Save');
    await arrival;
    await owner.field('Note').pressSequentially(' rained');
    await owner.tap('Save');
    for (const phone of both) await phone.sees('Picnic by the weir', 'It rained');
  });

  await test.step('both edit the note offline, and the later edit stands', async () => {
    for (const phone of both) await phone.set({ offline: true });
    for (const [phone, Note] of [
      [owner, 'The swans took the bread'],
      [partner, 'We hid under the bridge'],
    ]) {
      await phone.tap('Edit');
      await phone.fill({ Note });
      await phone.tap('Save');
      await phone.sees('Added by Alex', OFFLINE);
    }
    for (const phone of both) await phone.set({ offline: false });
    await owner.sees('We hid under the bridge');
  });

  await test.step('the other is brought back, and they change places', async () => {
    await owner.tap('Back');
    await synced(owner);
    await owner.tap('Settings', 'Recently deleted');
    await owner.sees(/The swans took the bread.*Replaced by.*We hid under the bridge/);
    await owner.tap('Bring back');
    await partner.sees('The swans took the bread');
    await owner.sees(/We hid under the bridge.*Replaced by.*The swans took the bread/);
    await expect(owner.control('Bring back')).toHaveCount(1);
  });
});
