import { daysFromToday } from '../../browser/support/phone';
import { LONGEST, LONGEST_COUPLE } from '../longest';

export default async function ({ open, stop }) {
  const full = await open({ seed: { sample: true } });
  await stop(full, 'top');
  await full.text('The long way home').hover();
  await full.page.mouse.wheel(0, 2000);
  await stop(full, 'foot');
  await full.tap('Change cover photo');
  await stop(full, 'cover');
  await full.launch('/special-days');
  await stop(full, 'special-days');
  await full.tap(/birthday/);
  await stop(full, 'special-day-editor');

  const records = [{ kind: 'specialDay', data: { title: LONGEST.title, date: daysFromToday(1) } }];
  await stop(await open({ seed: { couple: LONGEST_COUPLE, records } }), 'longest');
}
