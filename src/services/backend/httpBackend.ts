import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type * as z from 'zod';
import {
  couple,
  devicesReply,
  inviteReply,
  pullReply,
  pushReply,
  tokenReply,
} from '@/domain/sync/protocol';
import type { Backend, BackendSession } from './backend';
import { ANSWER_TIMEOUT_MS, request } from './httpRequest';
import { emptyReply, photoReply } from './replySchemas';

// Enough for a full page of records, or the largest photo, on a weak mobile signal.
const PULL_TIMEOUT_MS = 45_000;
const PHOTO_TIMEOUT_MS = 180_000;
const WEAK_SIGNAL_BYTES_PER_MS = 4;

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
      return (await send({ ...config, timeout: Math.ceil(timeout) }, pushReply)).results;
    },
    pull: (since, wait, signal) =>
      send(
        {
          url: '/sync/pull',
          params: { since, wait },
          timeout: PULL_TIMEOUT_MS,
          ...(signal && { signal }),
        },
        pullReply,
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
        emptyReply,
      ),
    download: ({ id, size }) =>
      send(
        {
          url: `/media/${id}`,
          params: { size },
          responseType: 'arraybuffer',
          timeout: PHOTO_TIMEOUT_MS,
        },
        photoReply,
      ),

    invite: (coupleId, entitlement) =>
      post('/couples/invite', { coupleId, entitlement }, inviteReply),
    cancelInvite: (coupleId) => post('/couples/cancel-invite', { coupleId }, couple),
    accept: (code) => post('/couples/accept', { code }, couple),
    reportEntitlement: (coupleId, entitlement) =>
      post('/couples/entitlement', { coupleId, entitlement }, couple),
    unlink: (coupleId) => post('/couples/unlink', { coupleId }, couple),
    leave: (coupleId) => post('/couples/leave', { coupleId }, emptyReply),

    devices: () => send({ url: '/devices' }, devicesReply).then(({ devices }) => devices),
    signOut: (deviceId) => send({ method: 'delete', url: `/devices/${deviceId}` }, emptyReply),
    deleteAccount: () => send({ method: 'delete', url: '/account' }, emptyReply),
  };
}

/** The API at the client's `baseURL`. Without one, every call fails as unreachable. */
export function createHttpBackend(http: AxiosInstance): Backend {
  return {
    requestCode: (email) =>
      request(http, { method: 'post', url: '/auth/code', data: { email } }, emptyReply),
    signIn: (data) => request(http, { method: 'post', url: '/auth/token', data }, tokenReply),
    session: (token) => createSession(http, token),
  };
}
