import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WIDGET_NAMES } from '../../../src/domain/glance/catalogue';

const INFO_PLIST = 'ios/Fondays/Info.plist';
const WIDGET_TARGET = 'ios/ExpoWidgetsTarget';
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const repositoryRoot = path.resolve(__dirname, '../../..');
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'fondays-native-'));

const readText = (name) => readFileSync(path.resolve(projectDirectory, name), 'utf8');

/** Returns the first capture group of each match of `pattern` in the file `name`. */
const findCaptures = (name, pattern) =>
  Array.from(readText(name).matchAll(pattern), (match) => match[1]);

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins', 'src']) {
    cpSync(path.join(repositoryRoot, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(repositoryRoot, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  const expoScript = path.join(repositoryRoot, 'dev/expo.ts');
  execFileSync('npx', ['tsx', expoScript, 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'pipe',
  });
});
afterAll(() => rmSync(projectDirectory, { recursive: true, force: true }));

describe('the iOS project', () => {
  const HOME_SCREEN_FAMILIES = ['systemSmall', 'systemMedium'];
  const LOCK_SCREEN_FAMILIES = ['accessoryCircular', 'accessoryRectangular', 'accessoryInline'];

  test.each(WIDGET_NAMES)('registers the %s widget', (name) => {
    expect(readText(`${WIDGET_TARGET}/index.swift`)).toContain(`${name}()`);
  });

  test.each([
    ['DaysTogether', [...HOME_SCREEN_FAMILIES, ...LOCK_SCREEN_FAMILIES]],
    ['NextPlan', HOME_SCREEN_FAMILIES],
    ['NextSpecialDay', HOME_SCREEN_FAMILIES],
  ])('offers %s as %j', (name, expectedFamilies) => {
    const families = findCaptures(`${WIDGET_TARGET}/${name}.swift`, /\.((?:system|accessory)\w+)/g);
    expect(families).toEqual(expectedFamilies);
  });

  test.each(['Fondays', 'ExpoWidgetsTarget'])('entitles %s to the app group only', (target) => {
    const entitlements = findCaptures(
      `ios/${target}/${target}.entitlements`,
      /<(?:key|string)>(.*?)</g,
    );
    expect(entitlements).toEqual([
      'com.apple.security.application-groups',
      'group.app.fondays.journal',
    ]);
  });

  test('declares exactly the intended permissions', () => {
    expect(findCaptures(INFO_PLIST, /NS(\w+)UsageDescription/g).sort()).toEqual([
      'Calendars',
      'CalendarsFullAccess',
      'Camera',
      'FaceID',
      'PhotoLibrary',
      'PhotoLibraryAdd',
    ]);
  });

  test("keeps no library's default purpose string", () => {
    const purposes = findCaptures(INFO_PLIST, /UsageDescription<\/key>\s*<string>(\S+)/g);
    expect(new Set(purposes)).toEqual(new Set(['Fondays']));
  });

  test('includes AsyncStorage in device backups', () => {
    expect(readText(INFO_PLIST)).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<false/);
  });

  test('registers the URL scheme', () => {
    expect(readText(INFO_PLIST)).toContain('<string>fondays</string>');
  });

  test('declares no background mode or Live Activity', () => {
    expect(readText(INFO_PLIST)).not.toMatch(/UIBackgroundModes|LiveActivities/);
  });
});

describe('the Android project', () => {
  const PERMISSION_TAG = /(<uses-permission[^>]*>)/g;
  const getPermissionName = (tag) => tag.match(/android:name="(?:android\.permission\.)?(.*?)"/)[1];

  function listLibraryManifests() {
    const { packages } = JSON.parse(readText(path.join(repositoryRoot, 'package-lock.json')));
    return Object.keys(packages)
      .map((directory) =>
        path.join(repositoryRoot, directory, 'android/src/main/AndroidManifest.xml'),
      )
      .filter(existsSync);
  }

  test('registers the three widgets', () => {
    expect(findCaptures(ANDROID_MANIFEST, /"\.widget\.(\w+)"/g)).toEqual(WIDGET_NAMES);
  });

  test.each(WIDGET_NAMES)('redraws %s every 30 minutes', (name) => {
    const provider = readText(`${ANDROID_RESOURCES}/xml/widgetprovider_${name.toLowerCase()}.xml`);
    expect(provider).toContain('updatePeriodMillis="1800000"');
  });

  test("requests exactly the intended permissions, counting the libraries' manifests", () => {
    const manifests = [...listLibraryManifests(), ANDROID_MANIFEST];
    const tags = manifests.flatMap((manifest) => findCaptures(manifest, PERMISSION_TAG));
    const removed = tags.filter((tag) => tag.includes('node="remove"')).map(getPermissionName);
    const requested = tags.map(getPermissionName).filter((name) => !removed.includes(name));
    expect([...new Set(requested)].sort()).toEqual([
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
  });

  test('requests WRITE_EXTERNAL_STORAGE up to Android 9 only', () => {
    const tags = findCaptures(ANDROID_MANIFEST, PERMISSION_TAG);
    const storageTag = tags.find((tag) => getPermissionName(tag) === 'WRITE_EXTERNAL_STORAGE');
    expect(storageTag).toContain('maxSdkVersion="28"');
  });

  test('registers the URL scheme', () => {
    expect(readText(ANDROID_MANIFEST)).toContain('android:scheme="fondays"');
  });

  test('keeps the English layout left-to-right in a right-to-left locale', () => {
    const strings = readText(`${ANDROID_RESOURCES}/values/strings.xml`);
    expect(strings).toMatch(/"ExpoLocalization_supportsRTL"[^>]*>false</);
  });

  test("pins work-runtime-ktx to the widget library's WorkManager version", () => {
    const libraryGradle = 'node_modules/react-native-android-widget/android/build.gradle';
    const [version] = findCaptures(libraryGradle, /work-runtime:([\d.]+)/g);
    expect(readText('android/app/build.gradle')).toContain(`work-runtime-ktx:${version}`);
  });

  test('sets the accent colour of system dialogs', () => {
    expect(readText(`${ANDROID_RESOURCES}/values/styles.xml`)).toContain('@color/colorAccent');
    expect(readText(`${ANDROID_RESOURCES}/values/colors.xml`)).toContain('"colorAccent"');
    expect(readText(`${ANDROID_RESOURCES}/values-night/colors.xml`)).toContain('"colorAccent"');
  });

  test("raises AsyncStorage's size limit", () => {
    expect(readText('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=1024');
  });

  test.each(['dataExtractionRules', 'fullBackupContent'])(
    'includes the database and photo files in its %s',
    (attribute) => {
      const [resource] = findCaptures(ANDROID_MANIFEST, new RegExp(`${attribute}="@(.*?)"`, 'g'));
      const domains = findCaptures(
        `${ANDROID_RESOURCES}/${resource}.xml`,
        /<include domain="(\w+)"/g,
      );
      expect(domains).toEqual(['database', 'file']);
    },
  );
});
