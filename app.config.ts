import 'tsx/cjs';
import path from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { UNUSED_PERMISSIONS, withStorageOnOldPhonesOnly } from './plugins/androidPermissions';
import { withAlignedWorkManager } from './plugins/withAlignedWorkManager';
import { withAndroidAccentColor } from './plugins/withAndroidAccentColor';
import { withDeviceTransfer, withRoomForRecords } from './plugins/withAndroidStorage';
import { withoutPush } from './plugins/withoutPush';
import { WIDGET_NAMES, WIDGETS } from './src/domain/glance/catalogue';
import { darkTheme, lightTheme } from './src/theme/tokens';

const APP_ID = 'app.fondays.journal';
const HALF_AN_HOUR_MS = 1_800_000;
const HOME_SCREEN = ['systemSmall', 'systemMedium'];
const LOCK_SCREEN = ['accessoryCircular', 'accessoryRectangular', 'accessoryInline'];
const GOLOS = 'node_modules/@expo-google-fonts/golos-text';

const PURPOSES = {
  calendar: 'Fondays adds the plans that you choose to your calendar, and updates them there.',
  camera: 'Fondays uses the camera to take photos for your journal.',
  faceId: 'Fondays uses Face ID to unlock your journal and your vault.',
  photos: 'Fondays adds the photos that you choose to your journal.',
  saveImage: 'Fondays saves a photo or recap to your library when you choose Save Image.',
};

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // The dev entry is a project of its own, one folder down.
  const file = (name: string) => `./${path.relative(projectRoot, path.join(__dirname, name))}`;
  const asset = (name: string) => file(`assets/${name}.png`);

  let config: ExpoConfig = {
    name: 'Fondays',
    slug: 'fondays',
    scheme: 'fondays',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: asset('icon'),
    updates: { enabled: false },
    ios: {
      bundleIdentifier: APP_ID,
      icon: { light: asset('icon'), dark: asset('icon-dark') },
      infoPlist: {
        // The share sheet's Save Image action runs in the app's process and requires this key.
        NSPhotoLibraryAddUsageDescription: PURPOSES.saveImage,
        RCTAsyncStorageExcludeFromBackup: false,
      },
    },
    android: {
      package: APP_ID,
      adaptiveIcon: {
        foregroundImage: asset('adaptive-foreground'),
        backgroundImage: asset('adaptive-background'),
        monochromeImage: asset('adaptive-monochrome'),
      },
      blockedPermissions: UNUSED_PERMISSIONS,
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      // The text is English. By default Android mirrors the layout in a right-to-left locale.
      ['expo-localization', { supportsRTL: false }],
      [
        'expo-splash-screen',
        {
          image: asset('splash'),
          imageWidth: 190,
          backgroundColor: lightTheme.backdrop,
          dark: { image: asset('splash-dark'), backgroundColor: darkTheme.backdrop },
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: PURPOSES.camera,
          photosPermission: PURPOSES.photos,
          microphonePermission: false,
        },
      ],
      ['expo-calendar', { calendarPermission: PURPOSES.calendar, remindersPermission: false }],
      ['expo-local-authentication', { faceIDPermission: PURPOSES.faceId }],
      ['expo-secure-store', { faceIDPermission: PURPOSES.faceId, configureAndroidBackup: false }],
      ['expo-notifications', { icon: asset('notification'), color: lightTheme.tones.blush.text }],
      [
        'expo-widgets',
        {
          bundleIdentifier: `${APP_ID}.widgets`,
          groupIdentifier: `group.${APP_ID}`,
          widgets: WIDGET_NAMES.map((name) => ({
            name,
            displayName: WIDGETS[name].label,
            description: WIDGETS[name].description,
            ios: {
              supportedFamilies:
                name === 'DaysTogether' ? [...HOME_SCREEN, ...LOCK_SCREEN] : HOME_SCREEN,
              contentMarginsDisabled: true,
            },
          })),
        },
      ],
      [
        'react-native-android-widget',
        {
          fonts: ['400Regular', '600SemiBold'].map((cut) =>
            file(`${GOLOS}/${cut}/GolosText_${cut}.ttf`),
          ),
          widgets: WIDGET_NAMES.map((name) => ({
            name,
            ...WIDGETS[name],
            minWidth: '110dp',
            minHeight: '110dp',
            targetCellWidth: 2,
            targetCellHeight: 2,
            resizeMode: 'horizontal',
            previewImage: asset(`widget-${name}`),
            updatePeriodMillis: HALF_AN_HOUR_MS,
          })),
        },
      ],
    ],
  };
  config = withAlignedWorkManager(config);
  config = withAndroidAccentColor(config, {
    light: lightTheme.tones.lilac.text,
    dark: darkTheme.tones.lilac.text,
  });
  config = withRoomForRecords(config);
  config = withDeviceTransfer(config);
  config = withStorageOnOldPhonesOnly(config);
  return withoutPush(config);
}
