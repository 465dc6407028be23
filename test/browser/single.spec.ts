import { dateWith, drawn, logDate, person, singleWith } from './support/dating';
import { expect, test } from './support/fixtures';
import { COUPLE, daysFromToday } from './support/phone';

test('Acceptance 7: dates that cost 20, 0 and 40 euros total 60 and average 30', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const fetched = [];
  phone.page.on('request', (request) => fetched.push(request.url()));
  await phone.launch();
  await phone.tap('Single');
  await phone.fill({ 'Your name': '   ' });
  await phone.sees('Required');
  await phone.fill({ 'Your name': 'Alex' });
  await phone.field('Currency').selectOption('EUR');
  await phone.tap('Continue', 'Monthly', 'Dates', 'Add date');

  // A name that is only typed is added by Save.
  await phone.fill({ 'Find or add a person': 'Noor', Place: 'Café Luna', 'Amount spent': '€20' });
  await phone.tap('Magic', 'Save');
  await logDate(phone, 'Noor', { Place: 'cafe luna ', 'Amount spent': '0' });
  await phone.tap('Add date');
  await phone.fill({ 'Amount spent': '-40' });
  await phone.sees("An amount can't be negative");
  await expect(phone.control('Save')).toBeDisabled();
  await phone.fill({ 'Amount spent': '40,00' });
  await phone.tap('Someone else');
  await phone.fill({ 'Find or add a person': 'noo' });
  await phone.tap('Save');
  await phone.sees('Tap the person you mean by “noo”');
  await phone.fill({ 'Find or add a person': 'Jules' });
  await phone.tap('Add “Jules”', /^caf. luna$/i, 'Fine', 'Save');
  await phone.sees('3 so far');
  expect(fetched.filter((url) => /canvaskit|artwork/i.test(url))).toEqual([]);

  // Skia is held back until the figures have been seen.
  let releaseSkia;
  const released = new Promise((resolve) => (releaseSkia = resolve));
  await phone.page.route(/\.wasm$/, (route) => released.then(() => route.continue()));
  await phone.tap('Stats');
  await expect(phone.field('Spending in EUR')).toContainText('€60total€30average');
  await phone.sees('3 dates', '2people', 'Café Luna3 visits');
  releaseSkia();
  await drawn(phone, /^Line chart.*3 dates$/);
  expect(fetched.join()).toContain('.wasm');
  expect(fetched.join()).not.toContain('.woff2');
});

test('Acceptance 11: the kept dates of a deleted person show "Unknown person"', async ({
  openPhone,
}) => {
  const dates = ['The pier', 'Night market'].map((place) => dateWith('Noor', { place }));
  const others = [person('Kit', { status: 'ended' }), dateWith('Kit', { place: 'Bowling' })];
  const phone = await openPhone({ seed: singleWith(person('Noor'), ...dates, ...others) });
  await phone.tap('Ended');
  await phone.seesNo('Noor');
  await phone.tap('Kit', 'Delete', 'Delete dates too');
  await phone.sees('Nobody here');
  await phone.tap('Undo', 'Kit');
  await phone.sees('Bowling');
  await phone.tap('Delete', 'Delete dates too');

  await phone.tap('All', 'Noor', 'Delete');
  await phone.sees('You have 2 dates with them');
  await phone.tap('Keep the dates');
  await phone.sees('Add your first person');
  await phone.launch('/dates');
  await expect(phone.text('Unknown person')).toHaveCount(2);
  await phone.sees('The pier', 'Night market');
  await phone.seesNo('Noor', 'Bowling');
});

test('an amount survives other edits where a point separates thousands', async ({ openPhone }) => {
  const date = dateWith('Noor', { place: 'Amman', spent: '1.234', currency: 'JOD' });
  const seed = singleWith(person('Noor'), date);
  const phone = await openPhone({ seed, locale: 'de-DE', path: '/dates' });
  await phone.tap(/Amman/, 'Edit');
  await expect(phone.field('Amount spent')).toHaveValue('1,234');
  await phone.field('Currency').selectOption('EUR');
  await phone.sees('1,234 is ambiguous');
  await phone.field('Currency').selectOption('JOD');
  await phone.fill({ Notes: 'Mint tea' });
  await phone.tap('Save');
  await phone.sees('1,234 JOD', 'Mint tea');

  await phone.tap('Back', 'Settings', 'Name and currency');
  await phone.field('Currency').selectOption('JPY');
  await phone.tap('Save');
  await phone.sees('Alex · JPY');
  await phone.tap('Back', 'Add date');
  await phone.fill({ 'Amount spent': '100.5' });
  await phone.sees('JPY has no decimals');
});

test('a passed plan becomes a date, and each mode keeps its own records', async ({ openPhone }) => {
  const startsAt = `${daysFromToday(-2)}T18:00:00Z`;
  const plan = { title: 'Ramen', startsAt, place: 'Menya', personId: 'Noor' };
  const memory = { title: 'First snow', date: '2024-12-01', authorId: 'owner' };
  const records = [
    { kind: 'plan', personal: true, data: plan },
    { kind: 'memory', data: memory },
  ];
  const seed = { ...singleWith(person('Noor'), ...records), couple: COUPLE, mode: 'single' };
  const phone = await openPhone({ seed });
  await phone.tap('Noor', /Ramen/, 'Log this date');
  await expect(phone.field('Date')).toHaveValue(daysFromToday(-2));
  await phone.tap('Great', 'Save');
  await phone.sees(/^Done$/);
  await phone.seesNo('Log this date');

  await phone.launch();
  await phone.tap('Settings', 'Couple', 'Memories');
  await phone.sees('First snow');
  await phone.tap('Plans');
  await phone.sees('Planned dates');
  await phone.seesNo('Ramen', 'Noor');
  await phone.launch('/person/Noor');
  await phone.sees('Together since');
  await phone.tap('Settings', 'Single', 'Dates');
  await phone.sees('Noor', 'Menya');
  await phone.seesNo('First snow');
});

test('typing a new name enables Save again after it asked for a person', async ({ openPhone }) => {
  const phone = await openPhone({ seed: singleWith(), path: '/dates' });
  await phone.tap('Add date', 'Great', 'Save');
  await phone.sees('Choose who it was with');
  await phone.fill({ 'Find or add a person': 'Noor' });
  await phone.tap('Save');
  await phone.sees('1 so far', 'Noor');
});

test('a typed name is part of the draft', async ({ openPhone }) => {
  const phone = await openPhone({ seed: singleWith(), path: '/date/edit' });
  await phone.fill({ 'Find or add a person': 'Noor' });
  await expect.poll(() => phone.stored('drafts')).toContain('Noor');
  await phone.launch('/date/edit');
  await expect(phone.field('Find or add a person')).toHaveValue('Noor');
});

test('Save tapped twice creates one date and one person', async ({ openPhone }) => {
  const phone = await openPhone({ seed: singleWith(), path: '/dates' });
  await phone.tap('Add date', 'Great');
  await phone.fill({ 'Find or add a person': 'Noor' });
  await phone.control('Save').evaluate((button) => {
    button.click();
    button.click();
  });
  await phone.sees('1 so far');
  await phone.tap('People');
  await phone.sees('1 person');
});
