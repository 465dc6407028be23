import path from 'node:path';
import { signIn } from '../../browser/support/linking';
import { jpeg } from '../../browser/support/pictures';
import { choosePin } from '../../browser/support/pin';

const BACKUP = path.join(__dirname, '../../fixtures/backup/format-1.zip');

export default async function ({ open, stop, cloud }) {
  const phone = await open({ cloud, seed: { sample: true } });
  await signIn(phone, cloud);
  await phone.tap('Settings', 'Export and restore', 'Restore from a backup');
  await stop(phone, 'restore');
  await phone.pick('Choose a backup', await jpeg());
  await phone.sees("isn't a ZIP file");
  await stop(phone, 'refused');
  await phone.pick('Choose a backup', BACKUP);
  await phone.sees('Restore this backup?');
  await stop(phone, 'review');
  await phone.tap('Restore');
  await choosePin(phone);
  await phone.sees('came back');
  await stop(phone, 'restored');

  await phone.tap('Open your journal', 'Settings', 'Delete all data');
  await stop(phone, 'delete');
  await phone.fill({ 'Type DELETE to confirm': 'DELETE' });
  await phone.control('Delete all data').scrollIntoViewIfNeeded();
  await stop(phone, 'delete-confirmed');
  await phone.set({ offline: true });
  await phone.tap('Delete all data');
  await phone.sees('Wipe only this phone?');
  await stop(phone, 'delete-offline');
  await phone.set({ offline: false });

  await phone.tap('Cancel', 'Export a copy');
  await phone.sees('Include vault photos');
  await stop(phone, 'export');
  // Checksums that slow down and then stall hold the export part-way.
  await phone.page.evaluate(() => {
    const { crypto } = window.phone.services;
    const { sha256 } = crypto;
    let files = 0;
    crypto.sha256 = (bytes) =>
      new Promise((resolve) => files++ < 24 && setTimeout(resolve, 20, sha256(bytes)));
  });
  await phone.tap(/^Export$/);
  await phone.page.locator('[role=progressbar]:not([aria-valuenow="0"])').waitFor();
  await stop(phone, 'progress');
}
