import { purchased } from '../../../dev/sandboxStore';

export default async function ({ open, stop }) {
  const phone = await open({ seed: { sample: true }, controls: { purchase: purchased('yearly') } });
  await phone.tap('Search');
  await stop(phone, 'search-empty');
  await phone.fill({ 'Search your journal': 'the' });
  await stop(phone, 'search');
  await phone.tap('Back', 'Settings');
  await stop(phone, 'list');
  for (const page of ['Subscription', 'Privacy', 'About']) {
    await phone.tap(page);
    await stop(phone, page.toLowerCase());
    await phone.tap('Back');
  }

  await phone.page.evaluate(() => window.phone.services.storage.write('format', '2'));
  await phone.launch();
  await phone.sees('newer Fondays');
  await stop(phone, 'cannot-open');
  await phone.page.evaluate(() => window.phone.services.storage.write('format', '1'));
  await phone.tap('Try again');
  await phone.sees('Alex & Sam');
}
