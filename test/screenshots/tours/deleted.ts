import { changeTo } from '../../../dev/stack/client';
import { elsewhere, signIn } from '../../browser/support/linking';
import { memory } from '../../browser/support/memories';
import { COUPLE } from '../../browser/support/phone';
import { LONGEST } from '../longest';

export default async function ({ open, stop, cloud }) {
  const records = [
    { ...memory('Picnic', { note: 'The swans took the bread.' }, ['meadow']), id: 'picnic' },
    memory(LONGEST.title, { note: LONGEST.note }),
  ];
  const phone = await open({ cloud, seed: { couple: COUPLE, records }, path: '/memories' });
  await phone.tap('Settings', 'Recently deleted');
  await stop(phone, 'empty');

  await phone.tap('Back', 'Back');
  const other = await elsewhere(cloud, await signIn(phone, cloud));
  const { journalId, data } = (await other.pullAll()).records.find(({ id }) => id === 'picnic');
  await other.push([changeTo(journalId, 'memory', 'picnic', { ...data, note: 'It rained.' })]);
  await phone.tap(LONGEST.title, 'Delete');
  await phone.sees('Memory deleted');
  await phone.launch('/settings/recently-deleted');
  await phone.sees('Replaced versions');
  await stop(phone, 'list');
  await phone.tap('Remove all');
  await stop(phone, 'remove');
}
