import { expect, test } from './support/fixtures';
import {
  enterEmailAndCode,
  invite,
  join,
  linkCouple,
  shownInviteCode,
  signIn,
  synced,
} from './support/linking';
import { addMemory, memory } from './support/memories';
import { COUPLE } from './support/phone';

const seed = { couple: COUPLE, records: [memory('Picnic', {}, ['sunset'])] };

test('an invite link works from a cold start, and only while it is wanted', async ({
  openPhone,
  cloud,
}) => {
  const owner = await openPhone({ cloud, seed });
  await owner.tap('Invite Sam');
  await owner.sees('Turn on cloud sync to link', "Sign in to your device's cloud account");
  await owner.tap('Sign in');
  await enterEmailAndCode(owner, cloud);
  await owner.tap('Back', 'Settings', 'Cloud sync', 'Sync this phone', 'Back', 'Partner link');
  await owner.sees('Turn on cloud sync to link', 'They will see');
  await owner.tap('Turn on sync', 'Create invite');
  const cancelled = await shownInviteCode(owner);
  await owner.tap('Cancel invite', 'Create invite', 'Share invite');
  const [link] = /http\S+/.exec((await owner.recorded('activity')).lines[0]);
  const [, appPath] = /fondays:\/(\/invite\/\w+)/.exec(await (await fetch(link)).text());

  const partner = await openPhone({ cloud, path: appPath.slice(0, -3) });
  await partner.sees('That link is incomplete');
  await partner.launch(appPath);
  await partner.tap('Sign in');
  await partner.sees('No password needed');
  await partner.launch();
  await partner.sees("Join your partner's journal?");
  await partner.tap('Sign in');
  await enterEmailAndCode(partner, cloud);
  await expect(partner.control('Join')).toBeVisible();
  await owner.sees('Waiting for Sam');

  await partner.tap('Not now', 'I have an invite');
  await partner.launch();
  await partner.tap('I have an invite');
  await partner.fill({ 'Invite code': ` ${cancelled.toLowerCase().replace('-', ' – ')} ` });
  await partner.tap('Continue', 'Join');
  await partner.sees('That invite is wrong, used or expired');
  await partner.tap('Back to set-up');
  await expect(partner.control('Couple')).toBeVisible();

  await partner.launch(appPath);
  await partner.tap('Join');
  await partner.sees('Alex & Sam');
  await owner.sees('Linked with Sam');
  await partner.launch(appPath);
  await partner.sees("You're linked with Alex");
});

test('an invited partner who went through set-up joins from the paywall, without paying', async ({
  openPhone,
  cloud,
}) => {
  const [owner, partner] = await Promise.all([
    openPhone({ cloud, seed: { couple: COUPLE } }),
    openPhone({ cloud }),
  ]);
  await signIn(owner, cloud);
  await partner.tap('Couple');
  await partner.fill({ 'Start date': '2021-01-01', 'Your name': 'Sammy', "Partner's name": 'Al' });
  await partner.tap('Continue');
  await partner.sees('Unlock Fondays');

  await join(partner, cloud, await invite(owner));

  await partner.sees('Alex & Sam');
  await partner.tap('Memories', 'Add memory');
  await partner.sees('New memory');
});

for (const answer of ['Bring in', 'Keep as a past journal']) {
  test(`joining with a journal of one's own: ${answer}`, async ({ openPhone, cloud }) => {
    const own = {
      couple: { startDate: '2021-01-01', names: ['Sammy', 'Al'] },
      records: [memory('My own note', {}, ['city'])],
    };
    const [owner, partner] = await Promise.all([
      openPhone({ cloud, seed: { couple: COUPLE }, path: '/memories' }),
      openPhone({ cloud, seed: own, paid: false }),
    ]);
    await Promise.all([signIn(owner, cloud), signIn(partner, cloud)]);
    await partner.tap('Settings', 'Partner link', 'I have an invite');
    await partner.fill({ 'Invite code': await invite(owner) });
    await partner.tap('Continue', 'Join');
    await partner.sees('Bring in 1 entry?', 'Alex will see');
    await partner.tap(answer);
    await partner.sees('Alex & Sam', 'Together since 14 February 2020');

    if (answer !== 'Bring in') {
      await partner.tap('Settings', 'Past journals', 'Visit');
      await partner.sees('Sammy & Al', 'This past journal is read-only');
      await partner.tap('Memories', 'My own note');
      await partner.sees('Added by Sammy');
      await expect(partner.control('Edit')).toHaveCount(0);
      await partner.tap('Leave');
      await partner.sees('Alex & Sam');
      await synced(partner);
      await synced(owner);
      await owner.sees('Add your first memory');

      await partner.tap('Settings', 'Past journals', 'Bring into my journal');
      await partner.sees('Alex will see');
      await partner.tap('Bring in');
    }
    await owner.tap('My own note');
    await owner.sees('Added by Sam');
    await expect.poll(() => owner.photosShown()).toHaveLength(1);
  });
}

test('after an unlink both keep a copy, and a new partner sees none of it', async ({
  openPhone,
  cloud,
}) => {
  const { owner, partner } = await linkCouple(openPhone, cloud, { owner: { seed } });
  await partner.set({ offline: true });
  await addMemory(partner, 'Too late');
  await owner.tap('Settings', 'Partner link', 'Unlink');
  await owner.sees('Unlink from Sam?', "This can't be undone");
  await owner.tap('Unlink', 'Start a new journal');
  await owner.fill({ 'Start date': '2025-01-01', 'Your name': 'Alex', "Partner's name": 'Robin' });
  await owner.tap('Continue');

  await test.step('the earlier partner reads on, and learns what was never sent', async () => {
    await partner.set({ offline: false });
    await partner.sees('Unlinked and read-only', 'Picnic', 'Too late');
    await expect(partner.control('Add memory')).toHaveCount(0);
    await expect.poll(() => partner.photosShown()).toHaveLength(1);
    await partner.tap('Settings', 'Cloud sync');
    await partner.sees(
      "1 change couldn't sync",
      'Too late',
      'This journal was unlinked and is read-only.',
    );
    await partner.tap('Dismiss');
    await partner.sees('Dismiss 1 change?');
    await partner.tap('Dismiss');
    await partner.sees('Up to date');
    await partner.tap('Back', 'Past journals', 'Remove my copy', 'Remove for good');
    await expect(partner.control('Couple')).toBeVisible();
    await expect.poll(async () => (await partner.files()).size).toBe(0);
  });

  const next = await openPhone({ cloud });
  await join(next, cloud, await invite(owner));
  await synced(next);
  await next.tap('Memories');
  await next.sees('Add your first memory');
  await next.tap('Settings', 'Past journals');
  await next.sees('No past journals');
  expect((await next.files()).size).toBe(0);

  await owner.tap('Settings', 'Past journals', 'Visit', 'Memories');
  await owner.sees('Picnic');
  await owner.seesNo('Too late');
  await expect.poll(() => owner.photosShown()).toHaveLength(1);
});
