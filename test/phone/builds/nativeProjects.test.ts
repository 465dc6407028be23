import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WIDGET_NAMES } from '../../../src/domain/glance/catalogue';

const root = path.resolve(__dirname, '../../..');
const project = mkdtempSync(path.join(tmpdir(), 'fondays-native-'));
const read = (name) => readFileSync(path.resolve(project, name), 'utf8');
const all = (text, pattern) => Array.from(text.matchAll(pattern), (match) => match[1] ?? match[0]);
const ANDROID = 'android/app/src/main';

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins', 'src']) {
    cpSync(path.join(root, name), path.join(project, name), { recursive: true });
  }
  symlinkSync(path.join(root, 'node_modules'), path.join(project, 'node_modules'));
  execFileSync('npx', ['tsx', path.join(root, 'dev/expo.ts'), 'prebuild', '--no-install'], {
    cwd: project,
    stdio: 'pipe',
  });
});
afterAll(() => rmSync(project, { recursive: true, force: true }));

test('iOS has the three widgets, with the counter on the lock screen too', () => {
  const target = 'ios/ExpoWidgetsTarget';
  WIDGET_NAMES.forEach((name) => expect(read(`${target}/index.swift`)).toContain(`${name}()`));
  const families = (name) =>
    all(read(`${target}/${name}.swift`), /\.((?:system|accessory)\w+)/g).join(' ');
  expect(WIDGET_NAMES.map(families)).toEqual([
    'systemSmall systemMedium accessoryCircular accessoryRectangular accessoryInline',
    'systemSmall systemMedium',
    'systemSmall systemMedium',
  ]);
});

test.each(['Fondays', 'ExpoWidgetsTarget'])('%s is entitled to the app group alone', (target) => {
  expect(all(read(`ios/${target}/${target}.entitlements`), /<(?:key|string)>(.*?)</g)).toEqual([
    'com.apple.security.application-groups',
    'group.app.fondays.journal',
  ]);
});

test('iOS asks for what is used, each in our own words, and backs the journal up', () => {
  const info = read('ios/Fondays/Info.plist');
  const asked = all(info, /NS(\w+)UsageDescription/g);
  expect([...asked].sort()).toEqual([
    'Calendars',
    'CalendarsFullAccess',
    'Camera',
    'FaceID',
    'PhotoLibrary',
  ]);
  expect(all(info, /NS(\w+)UsageDescription<\/key>\s*<string>Fondays /g)).toEqual(asked);
  expect(info).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<false/);
  expect(info).toContain('<string>fondays</string>');
  expect(info).not.toMatch(/UIBackgroundModes|LiveActivities/);
});

test('Android has the three widgets, each redrawn every half hour', () => {
  expect(all(read(`${ANDROID}/AndroidManifest.xml`), /"\.widget\.(\w+)"/g)).toEqual(WIDGET_NAMES);
  for (const name of WIDGET_NAMES) {
    const provider = read(`${ANDROID}/res/xml/widgetprovider_${name.toLowerCase()}.xml`);
    expect(provider).toContain('updatePeriodMillis="1800000"');
  }
});

test("Android's permissions, with those of every library, are exactly the intended ones", () => {
  const packages = Object.keys(JSON.parse(read(`${root}/package-lock.json`)).packages);
  const requests = packages
    .map((folder) => path.join(root, folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .concat(`${ANDROID}/AndroidManifest.xml`)
    .flatMap((manifest) => all(read(manifest), /<uses-permission[^>]*>/g));
  const nameIn = (request) => request.match(/android:name="(?:android\.permission\.)?(.*?)"/)[1];
  const removed = requests.filter((request) => request.includes('node="remove"')).map(nameIn);
  const granted = new Set(requests.map(nameIn).filter((name) => !removed.includes(name)));
  expect([...granted].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'RECEIVE_BOOT_COMPLETED',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_CALENDAR',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(requests.findLast((request) => request.includes('WRITE_EXTERNAL'))).toContain(
    'maxSdkVersion="28"',
  );
});

test('Android has room for the records, and takes them and the photos to a new phone', () => {
  expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=1024');
  const rules = all(
    read(`${ANDROID}/AndroidManifest.xml`),
    /(?:dataExtractionRules|fullBackupContent)="@(.*?)"/g,
  );
  const included = rules.map((name) =>
    all(read(`${ANDROID}/res/${name}.xml`), /<include domain="(\w+)"/g).join(),
  );
  expect(included).toEqual(['database,file', 'database,file']);
});
