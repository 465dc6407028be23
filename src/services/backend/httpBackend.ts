import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import * as z from 'zod';
import { hasSignature, JPEG_SIGNATURE, SEALED_SIGNATURE } from '@/domain/photos';
import * as api from '@/domain/sync/protocol';
import type { Backend, BackendSession } from './backend';
import { ANSWER_TIMEOUT_MS, request } from './httpRequest';

// Enough for a full page of records, or the largest photo, on a weak mobile signal.
const PULL_TIMEOUT_MS = 45_000;
const PHOTO_TIMEOUT_MS = 180_000;
const WEAK_SIGNAL_BYTES_PER_MS = 4;

const done = z.object({}).transform(() => undefined);

const photoBytes = z
  .custom<ArrayBuffer>()
  .transform((body) => new Uint8Array(body))
  .refine((bytes) => hasSignature(bytes, JPEG_SIGNATURE) || hasSignature(bytes, SEALED_SIGNATURE));

function createSession(http: AxiosInstance, token: string): BackendSession {
  function send<Reply>(config: AxiosRequestConfig, reply: z.ZodType<Reply>): Promise<Reply> {
    const headers = { ...config.headers, Authorization: `Bearer ${token}` };
    return request(http, { ...config, headers }, reply);
  }
  const post = <Reply>(url: string, data: object, reply: z.ZodType<Reply>) =>
    send({ method: 'post', url, data }, reply);

  return {
    async push(changes) {
      const timeout = ANSWER_TIMEOUT_MS + JSON.stringify(changes).length / WEAK_SIGNAL_BYTES_PER_MS;
      const config = { method: 'post', url: '/sync/push', data: { changes } };
      return (await send({ ...config, timeout: Math.ceil(timeout) }, api.pushReply)).results;
    },
    pull: (since, wait, signal) =>
      send(
        {
          url: '/sync/pull',
          params: { since, wait },
          timeout: PULL_TIMEOUT_MS,
          ...(signal && { signal }),
        },
        api.pullReply,
      ),

    upload: (photo, bytes) =>
      send(
        {
          method: 'post',
          url: '/media',
          params: photo,
          // Given a view, axios would send the whole buffer behind it.
          data: new Uint8Array(bytes).buffer,
          headers: { 'Content-Type': 'application/octet-stream' },
          timeout: PHOTO_TIMEOUT_MS,
        },
        done,
      ),
    download: ({ id, size }) =>
      send(
        {
          url: `/media/${id}`,
          params: { size },
          responseType: 'arraybuffer',
          timeout: PHOTO_TIMEOUT_MS,
        },
        photoBytes,
      ),

    invite: (coupleId, entitlement) =>
      post('/couples/invite', { coupleId, entitlement }, api.inviteReply),
    cancelInvite: (coupleId) => post('/couples/cancel-invite', { coupleId }, api.couple),
    accept: (code) => post('/couples/accept', { code }, api.couple),
    reportEntitlement: (coupleId, entitlement) =>
      post('/couples/entitlement', { coupleId, entitlement }, api.couple),
    unlink: (coupleId) => post('/couples/unlink', { coupleId }, api.couple),
    leave: (coupleId) => post('/couples/leave', { coupleId }, done),

    devices: () => send({ url: '/devices' }, api.devicesReply).then(({ devices }) => devices),
    signOut: (deviceId) => send({ method: 'delete', url: `/devices/${deviceId}` }, done),
    deleteAccount: () => send({ method: 'delete', url: '/account' }, done),
  };
}

/** The API at the client's `baseURL`. Without one, every call fails as unreachable. */
export function createHttpBackend(http: AxiosInstance): Backend {
  return {
    requestCode: (email) =>
      request(http, { method: 'post', url: '/auth/code', data: { email } }, done),
    signIn: (data) => request(http, { method: 'post', url: '/auth/token', data }, api.tokenReply),
    session: (token) => createSession(http, token),
  };
}
