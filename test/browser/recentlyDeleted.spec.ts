import { expect, test } from './support/fixtures';
import { memory } from './support/memories';
import { COUPLE, PROFILE } from './support/phone';

test('a deleted memory waits in its own mode, to be brought back or removed', async ({
  openPhone,
}) => {
  const records = [memory('Picnic', { note: 'The swans took the bread' }, ['sunset'])];
  const phone = await openPhone({ seed: { couple: COUPLE, profile: PROFILE, records } });
  await phone.tap('Memories', 'Picnic', 'Delete', 'Settings', 'Single');
  await phone.tap('Settings', 'Recently deleted');
  await phone.sees('Nothing to bring back');

  await phone.tap('Back', 'Couple', 'Settings', 'Recently deleted');
  await phone.sees('Picnic', 'The swans took the bread', '30 days left');
  await phone.tap('Bring back');
  await phone.sees('Nothing to bring back');
  await phone.tap('Back', 'Back', 'Memories', 'Picnic');
  await expect.poll(() => phone.photosShown()).toHaveLength(1);

  await phone.tap('Delete', 'Settings', 'Recently deleted', 'Remove for good');
  await phone.sees('Remove this for good?');
  await phone.tap('Remove for good');
  await phone.sees('Nothing to bring back');
  await expect.poll(async () => (await phone.files()).size).toBe(0);
});
