import * as z from 'zod';
import { recordId } from '@/domain/records/fields';
import { codeRequest, devicesReply, tokenReply, tokenRequest } from '@/domain/sync/protocol';
import { listDevices, signOut } from '../lib/devices';
import { networkOf } from '../lib/gate';
import { deleteAccount } from '../lib/leaving';
import { mailCode, signIn } from '../lib/signIn';
import { answers, answersNothing, type Routes } from './shapes';

export const accountRoutes: Routes = async (api, { resources }) => {
  api.route({
    method: 'POST',
    url: '/auth/code',
    schema: {
      summary: 'Mail a sign-in code',
      security: [],
      body: codeRequest,
      response: answersNothing,
    },
    async handler(request, reply) {
      await mailCode(resources, request.body.email, networkOf(request));
      return reply.status(204).send();
    },
  });

  api.route({
    method: 'POST',
    url: '/auth/token',
    schema: {
      summary: 'Trade the code for a token, creating the account if it is new',
      security: [],
      body: tokenRequest,
      response: answers(tokenReply),
    },
    handler: (request) => signIn(resources, request.body, networkOf(request)),
  });

  api.route({
    method: 'GET',
    url: '/devices',
    schema: { summary: 'List the signed-in devices', response: answers(devicesReply) },
    handler: async ({ caller }) => ({ devices: await listDevices(resources.db, caller) }),
  });

  api.route({
    method: 'DELETE',
    url: '/devices/:id',
    schema: {
      summary: 'Sign a device out',
      params: z.object({ id: recordId.describe('A device, or `current` for the caller.') }),
      response: answersNothing,
    },
    async handler({ caller, params: { id } }, reply) {
      await signOut(resources, caller.userId, id === 'current' ? caller.deviceId : id);
      return reply.status(204).send();
    },
  });

  api.route({
    method: 'DELETE',
    url: '/account',
    schema: {
      summary: "Delete the account, leaving only a partner's read-only copy",
      response: answersNothing,
    },
    async handler({ caller }, reply) {
      await deleteAccount(resources, caller.userId);
      return reply.status(204).send();
    },
  });
};
