import { expect, test } from './support/fixtures';
import { COUPLE } from './support/phone';
import { jpeg } from './support/pictures';
import { choosePin, enterPin, turnLockOn } from './support/pin';

const WRONG = '1111';
const memory = { title: 'Our secret beach', date: '2026-06-01', authorId: 'owner' };
const seed = { couple: COUPLE, records: [{ kind: 'memory', id: 'beach', data: memory }] };
const now = '2027-03-01T09:00:00Z';

async function backgroundApp(phone, time) {
  await phone.set({ presence: 'background' });
  await phone.page.clock.fastForward(time);
  await phone.set({ presence: 'active' });
}

/** Runs in the page. It notes if the text is ever in sight, however briefly. */
function watchForText(text) {
  window.wasDrawn = false;
  new MutationObserver(() => {
    window.wasDrawn ||= [...document.querySelectorAll('#root *')].some(
      (element) =>
        element.childElementCount === 0 &&
        element.textContent.includes(text) &&
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
    );
  }).observe(document, { subtree: true, childList: true, attributes: true });
}

test('Acceptance 9: five wrong PINs block entry for 30 seconds', async ({ openPhone }) => {
  const phone = await openPhone({ seed, now });
  await turnLockOn(phone);
  await phone.launch();
  for (let tries = 0; tries < 4; tries++) await enterPin(phone, WRONG);
  await phone.sees('Wrong PIN. 1 try before a wait.');
  await phone.page.clock.pauseAt('2027-03-01T10:00:00Z');
  await enterPin(phone, WRONG);
  await phone.sees('Try again in 30 seconds.');
  await expect(phone.control('2')).toBeDisabled();

  await phone.page.clock.runFor(10_000);
  await phone.launch();
  await phone.sees('Try again in 20 seconds.');
  await phone.page.clock.runFor(19_000);
  await phone.sees('Try again in 1 second.');
  await expect(phone.control('2')).toBeDisabled();
  await phone.page.clock.resume();
  await enterPin(phone);
  await phone.sees('Alex & Sam');
});

test('a link lands after the PIN, and nothing private is drawn before it', async ({
  openPhone,
}) => {
  const phone = await openPhone({ seed, now });
  await turnLockOn(phone);
  await phone.page.addInitScript(watchForText, memory.title);
  await phone.launch('/memory/beach');
  await expect(phone.page.getByText(memory.title).first()).toBeAttached();
  expect(await phone.page.locator('body').ariaSnapshot()).not.toContain(memory.title);
  expect(await phone.page.evaluate(() => window.wasDrawn)).toBe(false);
  await enterPin(phone);
  await phone.sees(memory.title, 'Added by Alex');
  expect(await phone.page.evaluate(() => window.wasDrawn)).toBe(true);

  expect(await phone.recorded('switcher')).toEqual({ covered: true });
  await phone.set({ presence: 'inactive' });
  await phone.seesNo(memory.title);
  await phone.page.evaluate(() => (window.wasDrawn = false));
  await backgroundApp(phone, '01:00');
  await phone.sees('Fondays is locked');
  expect(await phone.page.evaluate(() => window.wasDrawn)).toBe(false);

  await phone.launch('/invite/ABCDE-FGHJK');
  await phone.seesNo('ABCDE-FGHJK');
  await enterPin(phone);
  await phone.sees('ABCDE-FGHJK');
});

test('a draft and its chosen photos survive 90 seconds in the picker', async ({ openPhone }) => {
  const phone = await openPhone({ seed, now });
  await turnLockOn(phone);
  await phone.tap('Memories', 'Add memory');
  await phone.fill({ Title: 'Picnic' });
  const choosing = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose photos');
  await backgroundApp(phone, '01:30');
  await (await choosing).setFiles([await jpeg(), await jpeg()]);
  await enterPin(phone);
  await expect(phone.field('Title')).toHaveValue('Picnic');
  await phone.sees('2 of 10');
});

test('biometrics, a new PIN and turning the lock off each ask for the PIN', async ({
  openPhone,
}) => {
  const phone = await openPhone({ seed, path: '/settings/lock' });
  await phone.tap('App lock', ...'1357', 'Continue', ...'1358');
  await phone.sees("Those didn't match");
  await choosePin(phone);
  await phone.sees('Change PIN');
  await phone.launch('/settings/lock');
  await enterPin(phone);
  await phone.tap('Face or fingerprint');
  await enterPin(phone);
  await phone.tap('Change PIN');
  await enterPin(phone);
  await choosePin(phone, '097531');
  await phone.sees('PIN changed');

  await phone.set({ biometrics: 'fail' });
  await phone.launch('/settings/lock');
  await phone.tap('Use face or fingerprint');
  await phone.sees('Fondays is locked');
  await phone.set({ biometrics: 'pass' });
  await phone.launch('/settings/lock');
  await phone.tap('App lock');
  await enterPin(phone, '246800');
  await phone.sees('Wrong PIN');
  await enterPin(phone, '097531');
  await expect(phone.control('App lock')).not.toBeChecked();
  await phone.launch();
  await phone.sees('Alex & Sam');
});

test('"Forgot PIN" allows a new one after 24 hours, and erases nothing', async ({ openPhone }) => {
  const phone = await openPhone({ seed, now });
  await turnLockOn(phone);
  await phone.launch();
  await phone.tap('Forgot PIN', 'Start the 24 hours');
  await phone.sees('A new PIN can be chosen after 2 Mar 2027, 09:0');

  await phone.page.clock.fastForward('24:00:00');
  await phone.launch('/memories');
  await phone.tap('Choose a new PIN');
  await choosePin(phone, '9999');
  await phone.sees(memory.title);
});

test('a PIN that is reset from "Change PIN" is chosen only once', async ({ openPhone }) => {
  const phone = await openPhone({ seed, now, path: '/settings/lock' });
  await phone.tap('App lock');
  await choosePin(phone);
  await phone.tap('Change PIN', 'Forgot PIN', 'Start the 24 hours');
  await phone.sees('A new PIN can be chosen');
  await phone.page.clock.fastForward('24:01:00');
  await phone.tap('Choose a new PIN');
  await choosePin(phone, '9999');
  await phone.sees('PIN changed');
});
