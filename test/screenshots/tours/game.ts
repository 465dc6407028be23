import { roundRecords } from '../../../dev/sample/rounds';
import { linkCouple } from '../../browser/support/linking';
import { daysFromToday } from '../../browser/support/phone';
import { LONGEST, LONGEST_COUPLE } from '../longest';

export default async function ({ open, stop, cloud }) {
  const phone = await open({ seed: { sample: true } });
  await phone.text('On this day').scrollIntoViewIfNeeded();
  await stop(phone, 'on-home');
  await phone.tap('Game');
  await stop(phone, 'open');
  await phone.tap('Answer as Alex');
  await phone.fill({ 'Your answer': 'The one from our first trip', 'Your guess': 'The blue one' });
  await stop(phone, 'answer');
  await phone.tap('Submit');
  await phone.sees('Pass the phone to Sam');
  await stop(phone, 'hand-over');
  await phone.tap('Back');
  await stop(phone, 'waiting');
  await phone.tap('Answer as Sam');
  await phone.fill({ 'Your answer': 'Blue, always', 'Your guess': 'Something from Lisbon' });
  await phone.tap('Submit');
  await phone.sees('Sam said');
  await stop(phone, 'reveal');
  await phone.control('Not quite').first().click();
  await phone.control('Match').last().click();
  await stop(phone, 'marked');
  await phone.page.mouse.wheel(0, 700);
  await stop(phone, 'history');

  const { owner, partner } = await linkCouple(open, cloud);
  await owner.tap('Game', 'Answer');
  await owner.fill({ 'Your answer': 'The one from our first trip', 'Your guess': 'The blue one' });
  await owner.tap('Submit');
  await owner.sees('You said');
  await stop(owner, 'linked-waiting');
  await partner.tap('Game');
  await partner.sees('Alex has answered. Add yours');
  await stop(partner, 'linked-turn');

  const turn = { answer: LONGEST.answer, guess: LONGEST.otherName };
  const records = roundRecords(daysFromToday(-1), 'q123', [turn, turn]);
  const long = await open({ seed: { couple: LONGEST_COUPLE, records }, path: '/game' });
  await stop(long, 'open-longest');
  await long.launch(`/round/${daysFromToday(-1)}`);
  await stop(long, 'reveal-longest');
}
