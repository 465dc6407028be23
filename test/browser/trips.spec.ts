import { expect, test } from './support/fixtures';
import { COUPLE } from './support/phone';
import { jpeg } from './support/pictures';

const atTrips = { seed: { couple: COUPLE }, path: '/trips' };

test('Acceptance 12: an end date before the start disables Save and shows why', async ({
  openPhone,
}) => {
  const phone = await openPhone(atTrips);
  await phone.tap('Add trip');
  await phone.fill({ Title: 'Paris', 'Start date': '2026-05-10', 'End date': '2026-05-09' });
  await phone.sees('The end date must be on or after the start date');
  await expect(phone.control('Save')).toBeDisabled();

  await phone.fill({ 'End date': '2026-05-10' });
  await phone.tap('Save');
  await phone.sees('Paris', '10 May 2026', /1\s*day away/);
});

test('a trip keeps its places in the chosen order, with coordinates and photos', async ({
  openPhone,
}) => {
  const phone = await openPhone(atTrips);
  await phone.tap('Add trip', 'Add place', 'Coordinates');
  await phone.fill({
    Title: 'By train',
    'Start date': '2026-05-10',
    'End date': '2026-05-14',
    'Place 1': 'Paris',
    Latitude: '48.8',
  });
  await phone.sees('Add the longitude too');
  await phone.fill({ Latitude: '91', Longitude: '2' });
  await phone.sees('Latitude runs from -90 to 90');
  await expect(phone.control('Save')).toBeDisabled();
  await phone.fill({ Latitude: '48.8584, 2.2945' });
  await expect(phone.field('Latitude')).toHaveValue('48.8584');
  await expect(phone.field('Longitude')).toHaveValue('2.2945');

  await phone.tap('Add place');
  await phone.fill({ 'Place 2': 'Lille' });
  await phone.tap('Move place 2 up', 'Add place');
  await phone.pick('Choose photos', [await jpeg(), await jpeg({ color: '#5e8fcb' })]);
  await phone.tap('Save');
  await phone.sees(/1\s*trip/, /2\s*places/, /5\s*days away/);
  await phone.tap('By train');
  await expect(phone.page.getByRole('listitem')).toHaveText([
    '1Lille',
    '2Paris48.8584° N, 2.2945° E',
  ]);
  await expect.poll(() => phone.photosShown()).toHaveLength(2);
});

test('moving the start of a saved one-day trip keeps its end', async ({ openPhone }) => {
  const data = { title: 'Paris', startDate: '2026-05-10', endDate: '2026-05-10' };
  const seed = { couple: COUPLE, records: [{ kind: 'trip', id: 'paris', data }] };
  const phone = await openPhone({ seed, path: '/trip/edit?id=paris' });
  await phone.fill({ 'Start date': '2026-05-08' });
  await phone.sees('3 days');
});
