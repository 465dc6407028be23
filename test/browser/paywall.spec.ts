import { expired, purchased } from '../../dev/sandboxStore';
import { expect, test } from './support/fixtures';
import { COUPLE } from './support/phone';

const unpaid = { seed: { couple: COUPLE }, paid: false, path: '/memories' };

test('Acceptance 2: "Add memory" opens the paywall, and after a purchase the editor', async ({
  openPhone,
}) => {
  const phone = await openPhone(unpaid);
  await phone.sees('Add your first memory');
  await phone.tap('Add memory');
  await phone.sees('$3.99', 'Renews every month', '$24.99', 'Renews every year', '$59.99');
  await phone.tap('Monthly');
  await expect(phone.field('Title')).toBeVisible();

  await phone.tap('Back', 'Settings', 'Subscription', 'Manage subscription');
  await expect
    .poll(async () => (await phone.recorded('activity')).lines?.[0])
    .toContain('/subscriptions');
});

test('the paywall stays through a cancelled purchase and an unreachable store, and restores', async ({
  openPhone,
}) => {
  const phone = await openPhone({ ...unpaid, controls: { store: 'unreachable' } });
  await phone.tap('Add memory');
  await phone.sees("Can't reach the store");
  await phone.set({ store: 'cancel' });
  await phone.tap('Retry', 'Yearly');
  await phone.sees('Purchase cancelled', 'Unlock Fondays');
  await phone.tap('Restore');
  await phone.sees('no active purchase');
  await phone.set({ purchase: purchased('lifetime') });
  await phone.tap('Restore');
  await phone.sees('New memory');
});

test('a lapsed plan blocks creating only, and an unreachable store takes nothing away', async ({
  openPhone,
}) => {
  const records = [
    { kind: 'memory', data: { title: 'Picnic', date: '2026-06-01', authorId: 'owner' } },
  ];
  const phone = await openPhone({ seed: { couple: COUPLE, records }, path: '/memory/edit' });
  await phone.sees('New memory');
  await phone.set({ store: 'unreachable' });
  await phone.launch('/memory/edit');
  await phone.sees('New memory');

  await phone.set({ store: 'sell', purchase: expired(purchased('monthly')) });
  await phone.launch('/memories');
  await phone.tap('Picnic', 'Edit');
  await phone.fill({ Title: 'Picnic in the rain' });
  await phone.tap('Save');
  await phone.sees('Picnic in the rain');
  await phone.tap('Back', 'Add memory');
  await phone.sees('Unlock Fondays', 'Your subscription has ended');
});
