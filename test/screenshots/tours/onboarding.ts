import { daysFromToday } from '../../browser/support/phone';

export default async function ({ open, stop }) {
  const phone = await open();
  await stop(phone, 'welcome');
  await phone.tap('Couple');
  await stop(phone, 'couple');
  await phone.fill({
    'Start date': daysFromToday(-99),
    'Your name': 'Alex',
    "Partner's name": 'Sam',
  });
  await stop(phone, 'couple-filled');
  await phone.tap('Continue');
  await phone.sees('Monthly');
  await stop(phone, 'paywall');
  await phone.set({ store: 'unreachable' });
  await phone.tap('Restore');
  await stop(phone, 'paywall-unreachable');
  await phone.tap('Not now');
  await phone.sees('Special days');
  await stop(phone, 'first-home');
}
