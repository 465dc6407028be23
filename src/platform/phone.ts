import axios from 'axios';
import { nativeApplicationVersion } from 'expo-application';
import { Platform } from 'react-native';
import { createHttpBackend } from '@/services/backend/httpBackend';
import type { Billing } from '@/services/billing';
import type { Services } from '@/services/services';
import { answerAndroidRedraws } from '@/widgets/androidWidgets';
import { calendar } from './calendar';
import { createCamera } from './camera';
import { cryptography } from './cryptography';
import { DateTimeInput } from './DateTimeInput';
import { documents } from './documents';
import { glance } from './glance';
import { ownerCheck, screenGuard } from './security';
import { files, secrets, storage } from './storage';
import { createSystem } from './system';
import { sweepLeftovers, temporaryFiles } from './temporaryFiles';
import { reloadOnTimeZoneChange } from './timeZone';

/** Call it once, as the entry point loads: Android also runs that, with no screen, to draw a widget. */
export function startPhone(billing: Billing): Services {
  if (Platform.OS === 'android') answerAndroidRedraws();
  sweepLeftovers();
  reloadOnTimeZoneChange();
  return {
    backend: createHttpBackend(axios.create({ baseURL: process.env.EXPO_PUBLIC_API_URL ?? '' })),
    billing,
    build: {
      version: nativeApplicationVersion ?? '',
      termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
      privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
      manageSubscriptionUrl:
        Platform.OS === 'ios'
          ? 'https://apps.apple.com/account/subscriptions'
          : 'https://play.google.com/store/account/subscriptions',
    },
    calendar,
    camera: createCamera(temporaryFiles),
    crypto: cryptography,
    DateTimeInput,
    documents,
    files,
    glance,
    // Skia is built into the app, and falls back to the phone's fonts.
    graphics: { prepare: async () => ({ fallbackFontUris: [] }) },
    ownerCheck,
    screenGuard,
    secrets,
    storage,
    system: createSystem(),
  };
}
