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
const OPTIONS = { seed: { couple: COUPLE, records }, now, path: '/settings/reminders' };
const STUDIO_OPTIONS = { ...OPTIONS, viewport: { width: 1400, height: 900 } };

const getNextReminder = async (phone) => (await phone.recorded('glance')).reminders[0];

async function openStudioPanel(phone) {
  await phone.launch('/studio');
  await phone.tap('Phone A');
  return phone.page.getByRole('complementary');
}

test('a denied notification permission is explained and leaves reminders off', async ({
  openPhone,
}) => {
  const phone = await openPhone({ ...OPTIONS, controls: { denied: ['notifications'] } });
  await phone.tap('Special days');
  await phone.sees('Notifications are off');
  await phone.tap('Open Settings');
  expect((await phone.recorded('activity')).lines).toEqual(['Opened the system settings']);
  await expect(phone.control('Special days')).not.toBeChecked();
  expect(await getNextReminder(phone)).toBeUndefined();
});

test('a reminder follows the chosen lead time and time of day', async ({ openPhone }) => {
  const phone = await openPhone(OPTIONS);
  await phone.tap('Special days');
  await phone.sees('Next reminder: 17 Mar 2027, 09:00');
  await phone.tap('1 week');
  await phone.fill({ 'Time of day': '18:15' });
  await expect
    .poll(() => getNextReminder(phone))
    .toMatchObject({ title: 'Moving in', at: '2027-03-13T18:15:00.000Z' });
});

test('a revoked notification permission is reported at the next launch', async ({ openPhone }) => {
  const phone = await openPhone(OPTIONS);
  await phone.tap('Special days');
  await phone.sees('Next reminder');
  await phone.set({ denied: ['notifications'] });
  await phone.launch(OPTIONS.path);
  await phone.sees('no reminder can reach you');
});

test('a tapped reminder opens its plan', async ({ openPhone }) => {
  const phone = await openPhone(STUDIO_OPTIONS);
  await phone.tap('Planned dates');
  await expect.poll(() => getNextReminder(phone)).toMatchObject({ body: 'Today at 19:30' });
  const panel = await openStudioPanel(phone);
  await panel.getByRole('button', { name: 'Opera' }).click();
  await expect(phone.page.frameLocator('[name=A]').getByText('Row F')).toBeVisible();
});

test("the studio renders the widgets a week ahead from the app's snapshot", async ({
  openPhone,
}) => {
  const phone = await openPhone(STUDIO_OPTIONS);
  await phone.sees('2,582', 'Opera', 'In 10 days');
  const panel = await openStudioPanel(phone);
  await panel.getByRole('slider').fill('7');
  await expect(panel.getByRole('img')).toContainText(['2,589', 'Nothing planned yet', 'In 3 days']);
});
