import { expect, test } from './support/fixtures';
import { COUPLE, PROFILE } from './support/phone';

const now = '2026-06-10T10:00:00Z';
const ROBIN = { kind: 'person', id: 'robin', data: { name: 'Robin' } };
const eventsOn = (phone) =>
  expect.poll(async () => Object.values(await phone.recorded('calendar')));

test('a couple plans a date, counts down to it, and keeps it as a memory', async ({
  openPhone,
}) => {
  const phone = await openPhone({ seed: { couple: COUPLE }, now });
  await phone.tap('Plan your next date');
  await phone.fill({ Title: '   ', Time: '', Place: 'Café Luna', Note: 'Window table' });
  await phone.sees('Required', 'Choose a time');
  await expect(phone.control('Save')).toBeDisabled();
  await phone.fill({ Title: 'Dinner', Date: '2026-06-12', Time: '19:30' });
  await phone.tap('Save');
  await phone.sees('In 2 days at 19:30 · Café Luna');

  await phone.tap('Plans', 'Add plan');
  await phone.fill({ Title: 'Picnic', Date: '2026-06-10', Time: '12:00' });
  await phone.tap('Save', /Dinner/, 'Cancel plan');
  await phone.sees('Cancelled');
  await phone.tap('Move back to planned', 'Back', 'Home');
  await phone.sees('Picnic', 'Today at 12:00');

  await phone.page.clock.fastForward('02:30:00');
  await phone.sees('Dinner');
  await phone.tap('Plans');
  await phone.sees('Passed');
  await phone.tap(/Picnic/, 'Mark as done', 'Create memory');
  await expect(phone.field('Title')).toHaveValue('Picnic');
  await phone.tap('Save');
  await phone.sees('Move back to planned');
  await phone.tap('Back', 'Memories');
  await expect(phone.control('Picnic, 10 June 2026')).toBeVisible();
});

test('completing a bucket list item offers a memory, from the list or the editor', async ({
  openPhone,
}) => {
  const phone = await openPhone({ seed: { couple: COUPLE }, now, path: '/plans' });
  await phone.tap('Bucket list', 'Add to bucket list');
  await phone.fill({ Title: 'Iceland' });
  await phone.tap('Save', 'Add to bucket list', 'Activity');
  await phone.fill({ Title: 'Learn to tango' });
  await phone.tap('Save');
  await phone.sees('Places to go', 'Things to do', '0 of 2');

  await phone.tap('Done: Iceland', 'Create memory');
  await expect(phone.field('Title')).toHaveValue('Iceland');
  await phone.tap('Save');
  await phone.sees('1 of 2', '10 June 2026');

  await phone.tap('Learn to tango', 'Done', 'Save', 'Not now');
  await phone.sees('2 of 2');
  await phone.tap('Learn to tango');
  await phone.fill({ Title: 'Learn to waltz' });
  await phone.tap('Save', 'Done: Learn to waltz');
  await phone.sees('1 of 2', 'Things to do');
  await phone.seesNo('Make it a memory?');
  await phone.tap('Memories');
  await phone.sees('1 moment', 'Iceland');
});

test('Acceptance 8: with calendar access denied, the explanation shows and the plan is still saved', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    seed: { profile: PROFILE, records: [ROBIN] },
    controls: { denied: ['calendar'] },
    now,
  });
  await phone.tap('Plans', 'Add plan', 'Save');
  await phone.sees("Choose who it's with");
  await phone.fill({ Date: '2026-06-12', Time: '19:30', Place: 'Café Luna' });
  await phone.tap('Robin', 'Save', 'A date with Robin', 'Add to calendar');
  await phone.sees('Calendar access is off', "allow it for Fondays in your phone's settings");
  await phone.tap('Open Settings');
  await eventsOn(phone).toEqual([]);

  await phone.set({ denied: [] });
  await phone.launch('/my-plans');
  await phone.tap('A date with Robin', 'Add to calendar');
  await phone.sees('In your calendar');
  await eventsOn(phone).toEqual([
    {
      title: 'A date',
      start: '2026-06-12T19:30:00.000Z',
      end: '2026-06-12T21:30:00.000Z',
      place: 'Café Luna',
      note: '',
    },
  ]);
});

test("a plan's one event follows it, and editing its note leaves its moment alone", async ({
  openPhone,
}) => {
  // The second 02:30 of the night when Berlin's clocks go back.
  const start = '2026-10-25T01:30:42.000Z';
  const plan = { kind: 'plan', id: 'stars', data: { title: 'Stargazing', startsAt: start } };
  const seed = { couple: COUPLE, records: [plan] };
  const phone = await openPhone({ seed, now, timezoneId: 'Europe/Berlin' });
  await phone.tap(/Stargazing/, 'Add to calendar');
  await phone.sees('In your calendar');

  await phone.launch('/plan/stars');
  await phone.tap('Update', 'Edit');
  await phone.fill({ Note: 'Bring a blanket' });
  await phone.tap('Save');
  await eventsOn(phone).toMatchObject([{ start, note: 'Bring a blanket' }]);

  await phone.tap('Edit');
  await phone.fill({ Date: '2027-03-28' });
  await phone.sees('The clocks go forward that day');
  await phone.fill({ Time: '22:00' });
  await phone.tap('Save');
  await eventsOn(phone).toMatchObject([{ start: '2027-03-28T20:00:00.000Z' }]);
  await phone.tap('Cancel plan');
  await eventsOn(phone).toEqual([]);
});

test('a Single mode plan that has passed becomes a date log, apart from couple plans', async ({
  openPhone,
}) => {
  const data = { title: 'Bowling', startsAt: '2026-06-08T19:00:00Z', place: 'The Lanes' };
  const records = [
    ROBIN,
    { kind: 'plan', personal: true, data: { ...data, personId: 'robin' } },
    { kind: 'plan', data: { ...data, title: 'Anniversary dinner' } },
  ];
  const seed = { couple: COUPLE, profile: PROFILE, mode: 'single', records };
  const phone = await openPhone({ seed, now, path: '/my-plans' });
  await phone.sees('Passed');
  await phone.seesNo('Anniversary dinner', 'Bucket list');
  await phone.tap(/Bowling/, 'Log this date');
  await expect(phone.field('Place')).toHaveValue('The Lanes');
  await expect(phone.field('Date')).toHaveValue('2026-06-08');
  await expect(phone.control('Robin')).toBeChecked();
  await phone.tap(/4 of 5/, 'Save');
  await phone.sees('Move back to planned');
  await phone.tap('Back', 'Dates');
  await phone.sees('The Lanes');
});

test('saving a Single mode plan creates the person whose name was typed', async ({ openPhone }) => {
  const phone = await openPhone({ seed: { profile: PROFILE }, now, path: '/my-plans' });
  await phone.tap('Add plan');
  await phone.fill({ 'Find or add a person': 'Robin' });
  await phone.tap('Save');
  await phone.sees('A date with Robin');
});
