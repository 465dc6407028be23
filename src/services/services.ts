import type { Backend } from './backend/backend';
import type { Billing } from './billing';
import type { Calendar } from './device/calendar';
import type { Camera } from './device/camera';
import type { DateTimeInput } from './device/dateTimeInput';
import type { Documents } from './device/documents';
import type { Glance } from './device/glance';
import type { Graphics } from './device/graphics';
import type { Cryptography, OwnerCheck, ScreenGuard } from './device/security';
import type { FileStorage, KeyValueStorage, SecretStorage } from './device/storage';
import type { System } from './device/system';

interface BuildSettings {
  version: string;
  termsUrl: string | undefined;
  privacyUrl: string | undefined;
  manageSubscriptionUrl: string;
}

/** All that the app needs from the world. An entry point builds these and hands them in. */
export interface Services {
  backend: Backend;
  billing: Billing;
  build: BuildSettings;
  calendar: Calendar;
  camera: Camera;
  crypto: Cryptography;
  DateTimeInput: DateTimeInput;
  documents: Documents;
  files: FileStorage;
  glance: Glance;
  graphics: Graphics;
  ownerCheck: OwnerCheck;
  screenGuard: ScreenGuard;
  secrets: SecretStorage;
  storage: KeyValueStorage;
  system: System;
}
