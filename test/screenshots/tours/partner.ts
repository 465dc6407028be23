import { enterEmailAndCode, shownInviteCode } from '../../browser/support/linking';
import { addMemory, memory } from '../../browser/support/memories';
import { COUPLE } from '../../browser/support/phone';
import { LONGEST, LONGEST_COUPLE } from '../longest';

export default async function ({ open, stop, cloud }) {
  const owner = await open({ cloud, seed: { couple: COUPLE }, path: '/settings/partner' });
  await stop(owner, 'needs-sync');
  await owner.tap('Sign in');
  await enterEmailAndCode(owner, cloud);
  await owner.tap('Create invite');
  const code = await shownInviteCode(owner);
  await stop(owner, 'invite');

  const seed = { couple: LONGEST_COUPLE, records: [memory(LONGEST.title), memory('Picnic')] };
  const partner = await open({ cloud, seed, path: '/settings/partner' });
  await stop(partner, 'longest');
  await partner.tap('I have an invite');
  await partner.fill({ 'Invite code': code });
  await stop(partner, 'enter-code');
  await partner.tap('Continue');
  await stop(partner, 'join');
  await partner.tap('Sign in');
  await enterEmailAndCode(partner, cloud);
  await partner.tap('Join');
  await partner.sees('Alex will see');
  await stop(partner, 'bring-in');
  await partner.tap('Keep as a past journal');
  await partner.sees('Kept in Settings');
  await partner.launch('/settings/past-journals');
  await stop(partner, 'past-journals');
  await partner.tap('Visit');
  await stop(partner, 'visiting');

  await partner.tap('Leave');
  await partner.set({ offline: true });
  await addMemory(partner, 'Written on the ferry');
  await owner.sees('Linked with Sam');
  await stop(owner, 'linked');
  await owner.tap('Unlink');
  await stop(owner, 'unlink');
  await owner.tap('Unlink');
  await owner.sees('Not linked');
  await stop(owner, 'unlinked');
  await owner.tap('Back');
  await owner.sees('Switch to Single mode');
  await stop(owner, 'unlinked-home');

  await partner.set({ offline: false });
  await partner.tap('Settings', 'Cloud sync');
  await partner.sees('Not synced');
  await stop(partner, 'refused');
  await partner.launch('/invite/K7M2P');
  await stop(partner, 'broken-link');
}
