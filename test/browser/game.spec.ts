import { plusDays } from '@/domain/days';
import { roundRecords } from '../../dev/sample/rounds';
import { expect, test } from './support/fixtures';
import { linkCouple } from './support/linking';
import { COUPLE, daysFromToday } from './support/phone';

const question = (phone) => phone.page.getByRole('heading', { name: /\?$/ });

async function submit(phone, answer, guess) {
  await phone.fill({ 'Your answer': answer, 'Your guess': guess });
  await phone.tap('Submit');
  await expect(phone.field('Your answer')).toHaveCount(0);
}

async function seesTiles(phone, tiles) {
  for (const [label, words] of Object.entries(tiles)) {
    await expect(phone.text(label).locator('..')).toContainText(words);
  }
}

/** Not even on a screen behind the one in view. */
async function holdsNo(phone, secrets) {
  expect(await phone.page.content()).not.toMatch(secrets);
}

test('two people play on one phone, and neither sees an answer or a draft early', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    seed: { couple: COUPLE },
    paid: false,
    now: '2026-06-10T10:00Z',
  });
  await phone.tap('Today, Your turn', 'Answer as Alex');
  await phone.sees('Unlock Fondays');
  await phone.tap('Monthly');
  await phone.fill({ 'Your answer': 'Marzipan', 'Your guess': 'x'.repeat(301) });
  await phone.sees('Use 300 characters or fewer');
  await phone.fill({ 'Your guess': ' ' });
  await phone.sees('Required');
  await phone.tap('Back', 'Keep draft');

  await phone.launch('/game');
  await phone.tap('Answer as Alex');
  await phone.sees('Pass the phone to Alex');
  await holdsNo(phone, /Marzipan/);
  await phone.tap("I'm Alex");
  await expect(phone.field('Your answer')).toHaveValue('Marzipan');
  await submit(phone, 'Marzipan', 'Liquorice');
  await phone.sees('Waiting', 'Pass the phone to Sam');
  await holdsNo(phone, /Marzipan|Liquorice/);

  await phone.tap("I'm Sam");
  await expect(phone.field('Your answer')).toHaveValue('');
  await submit(phone, 'Toffee', 'Almond sweets');
  await seesTiles(phone, {
    'Alex said': 'Marzipan',
    'Sam guessed': 'Almond sweets',
    'Sam said': 'Toffee',
    'Alex guessed': 'Liquorice',
  });

  const mark = (asked, name) => phone.field(asked).getByRole('radio', { name }).click();
  await mark('Alex, did Sam guess right?', 'Match');
  await mark('Sam, did Alex guess right?', 'Match');
  await phone.sees('2 matches');
  await mark('Sam, did Alex guess right?', 'Not quite');
  await phone.sees('1 match');
  await seesTiles(phone, { 'Sam guessed': 'Match', 'Alex guessed': 'Not quite' });

  await phone.launch('/round/answer?date=2026-06-10&seat=owner');
  await phone.sees('The answers are in');
  await phone.launch('/round/answer?date=2026-06-11&seat=owner');
  await phone.sees("This round isn't open");
});

test('midnight brings a new question, and an answer begun before it can still be finished', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    seed: { couple: COUPLE },
    now: '2026-06-10T23:00Z',
    path: '/game',
  });
  const asked = await question(phone).innerText();
  await phone.tap('Let Sam go first');
  await phone.fill({ 'Your answer': 'Half a thought' });
  await phone.page.clock.fastForward('01:05:00');
  await expect(question(phone)).toHaveText(asked);
  await phone.tap('Back', 'Keep draft');
  await phone.sees('Still open');
  await expect(question(phone)).not.toHaveText(asked);

  await phone.tap('Yesterday', 'Let Sam go first', "I'm Sam");
  await expect(question(phone)).toHaveText(asked);
  await expect(phone.field('Your answer')).toHaveValue('Half a thought');
});

test('partners in Tokyo and Los Angeles meet in the same rounds', async ({ openPhone, cloud }) => {
  // Late morning in Tokyo, and the evening before in Los Angeles.
  const now = `${daysFromToday(-1)}T02:00Z`;
  const { owner: tokyo, partner: angeles } = await linkCouple(openPhone, cloud, {
    owner: { now, timezoneId: 'Asia/Tokyo' },
    partner: { now, timezoneId: 'America/Los_Angeles' },
  });
  await Promise.all([tokyo.tap('Game'), angeles.tap('Game')]);
  const later = await question(tokyo).innerText();
  const earlier = await question(angeles).innerText();
  expect(later).not.toBe(earlier);

  await Promise.all([tokyo.tap('Answer'), angeles.tap('Answer')]);
  await Promise.all([submit(tokyo, 'Soba', 'Tamales'), submit(angeles, 'Pelican', 'Heron')]);
  await tokyo.tap('Change my answer');
  await submit(tokyo, 'Ramen', 'Tamales');

  await tokyo.tap('Yesterday, Your turn');
  await tokyo.sees('Sam has answered. Add yours');
  await expect(question(tokyo)).toHaveText(earlier);
  await holdsNo(tokyo, /Pelican|Heron/);
  await tokyo.tap('Answer');
  await submit(tokyo, 'Crane', 'Gull');
  for (const phone of [tokyo, angeles]) {
    await seesTiles(phone, { 'Alex said': 'Crane', 'Sam said': 'Pelican' });
  }
  await tokyo.tap('Match', 'Back');
  await angeles.sees('1 match');

  await angeles.set({ offline: true });
  await angeles.tap('Tomorrow, Your turn');
  await angeles.sees('This day has already begun for Alex.');
  await angeles.tap('Answer');
  await submit(angeles, 'Tacos', 'Udon');
  await angeles.sees('They open as soon as this phone syncs');
  await angeles.tap('Back');
  await angeles.page.clock.fastForward('07:00:00');
  await expect(question(angeles)).toHaveText(later);
  await angeles.set({ offline: false });
  for (const phone of [tokyo, angeles]) {
    await seesTiles(phone, { 'Alex said': 'Ramen', 'Sam said': 'Tacos' });
  }
});

test('ten years of rounds are counted in full and drawn a screenful at a time', async ({
  openPhone,
}) => {
  const turn = (matched) => ({ answer: 'Tea', guess: 'Coffee', matched });
  const records = Array.from({ length: 3650 }, (_, index) =>
    roundRecords(plusDays('2026-06-09', -index), 'q007', [turn(true), turn(false)]),
  ).flat();
  const phone = await openPhone({ now: '2026-06-10T10:00Z' });
  await phone.set({ seed: { couple: COUPLE, records } });
  await expect(phone.control('Game')).toBeVisible({ timeout: 120_000 });
  await phone.tap('Game');
  await phone.sees('3,650 matches', '3,650 days in a row', '3,650 of 3,650');
  await phone.tap('Yesterday, One matched');
  await seesTiles(phone, { 'Alex said': 'Tea' });
  expect(await phone.page.getByText('One matched').count()).toBeLessThan(40);
});
