import { daysFromToday, PROFILE } from '../../browser/support/phone';
import { LONGEST, LONGEST_COUPLE } from '../longest';

const path = '/settings/reminders';

export default async function ({ open, stop }) {
  const full = await open({ seed: { sample: true }, path });
  await full.sees('Since');
  await stop(full, 'off');
  await full.tap('Special days', 'Planned dates');
  await full.sees('Next reminder', '3 hours');
  await stop(full, 'on');
  await full.set({ denied: ['notifications'] });
  await full.launch(path);
  await full.sees('no reminder can reach you');
  await stop(full, 'blocked');

  const single = await open({ seed: { profile: PROFILE }, path });
  await single.sees('Only the day and time');
  await stop(single, 'single');

  const records = [1, 2].flatMap((days) => [
    { kind: 'specialDay', data: { title: LONGEST.title, date: daysFromToday(days) } },
    {
      kind: 'plan',
      data: { title: LONGEST.title, startsAt: `${daysFromToday(days * 200)}T22:30:00Z` },
    },
  ]);
  const long = await open({ seed: { couple: LONGEST_COUPLE, records }, path });
  await long.sees('Since');
  await stop(long, 'longest');
}
