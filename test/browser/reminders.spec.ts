import { expect, test } from './support/fixtures';
import { COUPLE } from './support/phone';

const now = new Date('2027-03-10T10:00Z');
const records = [
  {
    kind: 'plan',
    id: 'opera',
    data: { title: 'Opera', startsAt: '2027-03-12T19:30:00Z', note: 'Row F' },
  },
  { kind: 'specialDay', data: { title: 'Moving in', date: '2022-03-20' } },
];
const options = { seed: { couple: COUPLE, records }, now, path: '/settings/reminders' };
const getNextReminder = async (phone) => (await phone.recorded('glance')).reminders[0];

test('a denied permission is explained, and reminders start once it is given', async ({
  openPhone,
}) => {
  const phone = await openPhone({ ...options, controls: { denied: ['notifications'] } });
  await phone.sees('2,582', 'Opera', 'In 10 days', 'Add a widget');
  await phone.tap('Special days');
  await phone.sees('Notifications are off');
  await phone.tap('Open Settings');
  expect((await phone.recorded('activity')).lines).toEqual(['Opened the system settings']);
  await expect(phone.control('Special days')).not.toBeChecked();
  expect(await getNextReminder(phone)).toBeUndefined();

  await phone.set({ denied: [] });
  await phone.tap('Special days');
  await phone.sees('Next reminder: 17 Mar 2027, 09:00');
  await phone.tap('1 week');
  await phone.fill({ 'Time of day': '18:15' });
  await expect
    .poll(() => getNextReminder(phone))
    .toMatchObject({ title: 'Moving in', at: '2027-03-13T18:15:00.000Z' });

  await phone.set({ denied: ['notifications'] });
  await phone.launch(options.path);
  await phone.sees('no reminder can reach you');
});

test('a tapped reminder opens its plan, and the studio shows the widgets', async ({
  openPhone,
}) => {
  const phone = await openPhone({ ...options, viewport: { width: 1400, height: 900 } });
  await phone.tap('Planned dates');
  await expect.poll(() => getNextReminder(phone)).toMatchObject({ body: 'Today at 19:30' });

  await phone.launch('/studio');
  const panel = phone.page.getByLabel('Controls of phone A');
  await panel.getByRole('slider').fill('7');
  await expect(panel.getByRole('img')).toContainText(['2,589', 'Nothing planned yet', 'In 3 days']);
  await panel.getByText('Pending reminders: 1').click();
  await panel.getByRole('button', { name: 'Opera' }).click();
  await expect(phone.page.frameLocator('[name=A]').getByText('Row F')).toBeVisible();
});
