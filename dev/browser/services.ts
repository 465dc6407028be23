import axios, { AxiosError } from 'axios';
import { cryptography } from '@/platform/cryptography';
import { createHttpBackend } from '@/services/backend/httpBackend';
import type { Services } from '@/services/services';
import { version } from '../../package.json';
import { createSandboxStore } from '../sandboxStore';
import { calendar } from './calendar';
import { camera } from './camera';
import { controls } from './controls';
import { DateTimeInput } from './DateTimeInput';
import { documents } from './documents';
import { glance } from './glance';
import { graphics } from './graphics';
import { ownerCheck, screenGuard } from './security';
import { files, secrets, storage } from './storage';
import { system } from './system';

const http = axios.create({
  baseURL: controls.getState().apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8787',
});

function unlessOffline<T>(passing: T): T {
  if (controls.getState().offline) throw new AxiosError('Offline', AxiosError.ERR_NETWORK);
  return passing;
}
http.interceptors.request.use(unlessOffline);
http.interceptors.response.use(unlessOffline);

export const browserServices: Services = {
  backend: createHttpBackend(http),
  billing: createSandboxStore(controls),
  build: {
    version,
    termsUrl: 'https://fondays.example/terms',
    privacyUrl: 'https://fondays.example/privacy',
    manageSubscriptionUrl: 'https://store.example/subscriptions',
  },
  calendar,
  camera,
  crypto: cryptography,
  DateTimeInput,
  documents,
  files,
  glance,
  graphics,
  ownerCheck,
  screenGuard,
  secrets,
  storage,
  system,
};
