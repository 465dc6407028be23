import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { unzipSync } from 'fflate';
import { Client } from 'pg';
import { expired, purchased } from '../../dev/sandboxStore';
import { expect, test } from './support/fixtures';
import { linkCouple, signIn, synced } from './support/linking';
import { COUPLE, PROFILE } from './support/phone';
import { jpeg } from './support/pictures';
import { choosePin, enterPin, turnLockOn } from './support/pin';

const FIXTURE = path.join(__dirname, '../fixtures/backup/format-1.zip');
const MARKUP = '<img src=x onerror=alert(1)> & {{title}}';

const memory = (title, ...scenes) => ({
  kind: 'memory',
  scenes,
  data: { title, date: '2026-05-01', note: '</p><script>alert(2)</script>', authorId: 'owner' },
});

async function downloadZip(phone, action) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), action()]);
  expect(download.suggestedFilename()).toMatch(/^Fondays-\d{4}-\d\d-\d\d\.zip$/);
  return download.path();
}

async function extractZip(zipPath, directory) {
  for (const [name, bytes] of Object.entries(unzipSync(await readFile(zipPath)))) {
    await mkdir(path.dirname(path.join(directory, name)), { recursive: true });
    await writeFile(path.join(directory, name), bytes);
  }
  return directory;
}

async function confirmDeletion(phone) {
  await phone.fill({ 'Type DELETE to confirm': 'delete ' });
  await phone.tap('Delete all data');
}

function readPhoneStorage(phone) {
  return phone.page.evaluate(async () => {
    const { storage, secrets, files } = window.phone.services;
    const secretValues = await Promise.all(['session', 'lock', 'vaultKeys'].map(secrets.read));
    const values = await storage.read(await storage.keys());
    return {
      text: values.join(),
      secrets: secretValues.filter(Boolean),
      files: await files.names(),
    };
  });
}

async function dumpDatabase({ settings }) {
  const client = new Client(settings.DATABASE_URL);
  await client.connect();
  const everything = client.query(`select schema_to_xml('public', true, false, '') as text`);
  return (await everything.finally(() => client.end())).rows[0].text;
}

test('with a lapsed subscription, export, delete all and restore give the same journal', async ({
  openPhone,
}, testInfo) => {
  const phone = await openPhone({
    seed: { sample: true, records: [memory(MARKUP)] },
    path: '/settings/backup',
    controls: { purchase: expired(purchased('monthly')) },
  });
  const readRecords = async (zip) =>
    JSON.parse(Buffer.from(unzipSync(await readFile(zip))['fondays.json'])).records.sort((a, b) =>
      a.changeId.localeCompare(b.changeId),
    );
  const photos = await phone.files();
  const zip = await downloadZip(phone, () => phone.tap('Export'));

  await phone.launch('/settings/delete');
  await phone.sees('A store subscription must be cancelled separately');
  await phone.fill({ 'Type DELETE to confirm': 'delet' });
  await expect(phone.control('Delete all data')).toBeDisabled();
  await confirmDeletion(phone);
  await expect(phone.control('I have an invite')).toBeVisible();
  expect((await phone.files()).size).toBe(0);

  await phone.launch('/restore');
  await phone.pick('Choose a backup', await jpeg());
  await phone.sees("That isn't a ZIP file");
  await phone.pick('Choose a backup', zip);
  await phone.sees('Restore this backup?', 'You, and Sam once this phone is linked');
  await phone.set({ diskFull: true });
  await phone.tap('Restore');
  await phone.sees('Free up some space');
  await phone.set({ diskFull: false });
  await phone.tap('Restore', 'Open your journal', 'Memories');
  await phone.sees('The cabin with no signal');
  const restored = await phone.files();
  expect([...restored.keys()]).toEqual([...photos.keys()]);
  for (const [name, bytes] of photos) expect(bytes.equals(restored.get(name)), name).toBe(true);

  await phone.tap('Settings', 'Export and restore');
  const again = await downloadZip(phone, () => phone.tap(/^Export$/));
  expect(await readRecords(again)).toEqual(await readRecords(zip));
  await phone.tap('Restore from a backup');
  await phone.pick('Choose a backup', zip);
  await phone.sees('Everything in this backup is already here');

  const directory = await extractZip(zip, testInfo.outputPath('unzipped'));
  await phone.page.goto(pathToFileURL(path.join(directory, 'index.html')).href);
  await phone.sees('Alex & Sam', 'The cabin with no signal', MARKUP, '<script>alert(2)</script>');
  await expect(phone.page.locator('script, [onerror]')).toHaveCount(0);
  await expect.poll(async () => (await phone.photosShown()).length).toBeGreaterThan(1);
  await phone.isAccessible();
});

test('vault photos come back behind a PIN, and leave only when asked for after the check', async ({
  openPhone,
}) => {
  const phone = await openPhone({ path: '/restore', controls: { biometrics: 'absent' } });
  await phone.pick('Choose a backup', FIXTURE);
  await phone.tap('Restore');
  await choosePin(phone);
  await phone.sees('7 entries and 2 photos came back');

  await phone.tap('Open your journal', 'Settings', 'Export and restore');
  const listExportedVaultFiles = async (action) =>
    Object.keys(unzipSync(await readFile(await downloadZip(phone, action)))).filter((name) =>
      name.startsWith('vault/'),
    );
  expect(await listExportedVaultFiles(() => phone.tap(/^Export$/))).toHaveLength(0);
  await phone.tap('Include vault photos', 'Export');
  await phone.sees('Your vault is locked');
  await phone.tap('Back', 'Export');
  expect(await listExportedVaultFiles(() => enterPin(phone))).toHaveLength(2);
});

test("Delete all data leaves nothing of the user but the partner's read-only copy", async ({
  openPhone,
  cloud,
}) => {
  const person = { kind: 'person', data: { name: 'Wilhelmina Private' }, scenes: ['city'] };
  const seed = { couple: COUPLE, profile: PROFILE, records: [memory('Ours', 'beach'), person] };
  const { owner, partner, ownerEmail } = await linkCouple(openPhone, cloud, { owner: { seed } });
  await Promise.all([synced(partner), turnLockOn(owner)]);
  const listPhotoIds = async (phone) =>
    new Set((await readPhoneStorage(phone)).files.map((n) => n.slice(0, 36)));
  const [sharedPhoto] = await listPhotoIds(partner);
  const privatePhoto = [...(await listPhotoIds(owner))].find((id) => id !== sharedPhoto);
  const traces = [ownerEmail, person.data.name, privatePhoto, sharedPhoto];
  const findTraces = (text) => traces.filter((trace) => text.includes(trace));
  const listMediaFiles = async () =>
    (await readdir(cloud.settings.MEDIA_DIR, { recursive: true })).join();
  expect(findTraces(await dumpDatabase(cloud))).toEqual(traces);
  expect(findTraces(await listMediaFiles())).toEqual([privatePhoto, sharedPhoto]);
  expect((await readPhoneStorage(owner)).secrets).toHaveLength(2);

  await owner.tap('Settings', 'Delete all data');
  await owner.sees(ownerEmail, 'keeps a read-only copy');
  await confirmDeletion(owner);
  await expect(owner.control('I have an invite')).toBeVisible();

  expect(findTraces(await dumpDatabase(cloud))).toEqual([sharedPhoto]);
  await expect(async () =>
    expect(findTraces(await listMediaFiles())).toEqual([sharedPhoto]),
  ).toPass();
  const { text, ...rest } = await readPhoneStorage(owner);
  expect(rest).toEqual({ secrets: [], files: [] });
  expect(text + JSON.stringify(await owner.recorded('glance'))).not.toMatch(/alex|Ours|Wilh|2020/i);

  await partner.tap('Memories');
  await partner.sees('Ours');
  await expect(partner.control('Add memory')).toHaveCount(0);
});

test('offline, Delete all data says that only this phone can be wiped', async ({
  openPhone,
  cloud,
}) => {
  const phone = await openPhone({ cloud, seed: { couple: COUPLE } });
  const email = await signIn(phone, cloud);
  await phone.set({ offline: true });
  await phone.tap('Settings', 'Delete all data');
  await phone.sees('only this phone can be wiped');
  await confirmDeletion(phone);
  await phone.tap('Cancel');
  expect((await readPhoneStorage(phone)).text).toContain(email);

  await phone.tap('Delete all data', 'Wipe this phone');
  await expect(phone.control('I have an invite')).toBeVisible();
  expect((await readPhoneStorage(phone)).text).not.toContain(email);
  expect(await dumpDatabase(cloud)).toContain(email);
});

test('an export that was left running reaches the share sheet only after the PIN', async ({
  openPhone,
}) => {
  const phone = await openPhone({ path: '/restore' });
  await phone.pick('Choose a backup', FIXTURE);
  await phone.tap('Restore');
  await choosePin(phone);
  await phone.tap('Open your journal', 'Settings', 'Export and restore');
  await phone.tap('Include vault photos', 'Export');
  const downloads = [];
  phone.page.on('download', (download) => downloads.push(download));
  // The user leaves the app while the first photo's checksum is computed.
  await phone.page.evaluate(() => {
    const { services, controls } = window.phone;
    const { sha256 } = services.crypto;
    services.crypto.sha256 = (bytes) => {
      const isJpeg = bytes[0] === 0xff;
      if (isJpeg) {
        services.crypto.sha256 = sha256;
        controls.setState({ presence: 'background' });
        controls.setState({ presence: 'active' });
      }
      return sha256(bytes);
    };
  });
  await enterPin(phone);

  await enterPin(phone, '0000');
  await phone.sees('Wrong PIN');
  expect(downloads).toHaveLength(0);
  await enterPin(phone);
  await expect.poll(() => downloads).toHaveLength(1);
});
