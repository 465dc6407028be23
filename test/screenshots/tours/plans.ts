import { COUPLE, daysFromToday, PROFILE } from '../../browser/support/phone';
import { LONGEST, LONGEST_COUPLE } from '../longest';

const plan = (days, data) => ({
  kind: 'plan',
  personal: 'personId' in data,
  data: { startsAt: `${daysFromToday(days)}T18:30:00.000Z`, ...data },
});

export default async function ({ open, stop }) {
  const empty = await open({ seed: { couple: COUPLE }, path: '/plans' });
  await stop(empty, 'empty');
  await empty.tap('Add plan', 'Save');
  await stop(empty, 'editor-error');
  await empty.tap('Back', 'Bucket list');
  await stop(empty, 'bucket-empty');

  const full = await open({
    seed: { sample: true, records: [plan(-1, { title: 'Night market', place: 'The docks' })] },
    path: '/plans',
    controls: { denied: ['calendar'] },
  });
  await stop(full, 'list');
  await full.tap('Dinner at the corner place');
  await stop(full, 'detail');
  await full.tap('Add to calendar');
  await stop(full, 'calendar-denied');
  await full.set({ denied: [] });
  await full.tap('Not now', 'Back', 'Bucket list');
  await stop(full, 'bucket');
  await full.tap('Done: See the northern lights');
  await stop(full, 'memory-offer');
  await full.tap('Not now', 'Learn one dance properly');
  await stop(full, 'bucket-editor');

  const single = await open({
    seed: {
      profile: PROFILE,
      records: [
        { kind: 'person', id: 'robin', data: { name: 'Robin' } },
        plan(1, { title: 'A date', place: 'Café Luna', personId: 'robin' }),
        plan(6, { title: 'Gallery opening', personId: 'robin' }),
        plan(-2, { title: 'Bowling', place: 'The Lanes', personId: 'robin' }),
      ],
    },
    path: '/my-plans',
  });
  await stop(single, 'single-list');
  await single.tap('Add plan');
  await stop(single, 'single-editor');
  await single.tap('Back', /Bowling/);
  await stop(single, 'single-passed');
  await single.tap('Back', 'A date with Robin', 'Add to calendar');
  await stop(single, 'in-calendar');

  const data = { title: LONGEST.title, place: LONGEST.otherName, note: LONGEST.note };
  const wish = { kind: 'bucketItem', data: { title: LONGEST.title, kind: 'place' } };
  const records = [plan(400, data), plan(-400, data), wish];
  const long = await open({ seed: { couple: LONGEST_COUPLE, records }, path: '/plans' });
  await stop(long, 'list-longest');
  await long.tap('Bucket list');
  await stop(long, 'bucket-longest');
}
