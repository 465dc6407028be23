import { COUPLE } from '../../browser/support/phone';
import { LONGEST } from '../longest';

export default async function ({ open, stop }) {
  const phone = await open({ seed: { couple: COUPLE }, path: '/trips' });
  await stop(phone, 'empty');
  await phone.tap('Add trip');
  await phone.fill({ Title: 'Paris' });
  await phone.tap('Save', 'Paris');
  await stop(phone, 'detail-empty');
  await phone.tap('Add your route', 'Add place', 'Coordinates');
  await phone.fill({
    Title: LONGEST.title,
    'Start date': '2021-12-28',
    'End date': '2026-01-04',
    'Place 1': LONGEST.otherName,
    Latitude: '91',
  });
  await stop(phone, 'editor-error');
  await phone.fill({ Latitude: '-33.856784, 151.215297' });
  await phone.tap('Save');
  await phone.sees('33.856784° S');
  await stop(phone, 'detail-longest');
  await phone.tap('Back');
  await stop(phone, 'list-longest');

  const full = await open({ seed: { sample: true }, path: '/trips' });
  await stop(full, 'list');
  await full.tap('Down the Portuguese coast');
  await stop(full, 'detail');
  await full.tap('Edit');
  await stop(full, 'editor');
}
