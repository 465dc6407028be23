import {
  acceptRequest,
  couple,
  coupleRequest,
  entitlementReport,
  inviteReply,
} from '@/domain/sync/protocol';
import { accept, cancelInvite, invite, reportEntitlement, unlink } from '../lib/couples';
import { leave } from '../lib/leaving';
import { answers, answersNothing, type Routes } from './shapes';

export const coupleRoutes: Routes = async (api, { resources }) => {
  api.route({
    method: 'POST',
    url: '/couples/invite',
    schema: {
      summary: 'Make an invite, ending any earlier one',
      body: entitlementReport,
      response: answers(inviteReply),
    },
    handler: ({ caller, body }) =>
      invite(resources, caller.userId, body.coupleId, body.entitlement),
  });

  api.route({
    method: 'POST',
    url: '/couples/cancel-invite',
    schema: { summary: 'End the invite', body: coupleRequest, response: answers(couple) },
    handler: ({ caller, body }) => cancelInvite(resources, caller.userId, body.coupleId),
  });

  api.route({
    method: 'POST',
    url: '/couples/accept',
    schema: {
      summary: "Take the partner's seat, closing a journal that the caller had open alone",
      body: acceptRequest,
      response: answers(couple),
    },
    handler: ({ caller, body }) => accept(resources, caller.userId, body.code),
  });

  api.route({
    method: 'POST',
    url: '/couples/entitlement',
    schema: {
      summary: "Report the owner's subscription",
      body: entitlementReport,
      response: answers(couple),
    },
    handler: ({ caller, body }) =>
      reportEntitlement(resources, caller.userId, body.coupleId, body.entitlement),
  });

  api.route({
    method: 'POST',
    url: '/couples/unlink',
    schema: {
      summary: 'Close the journal, which both keep read-only',
      body: coupleRequest,
      response: answers(couple),
    },
    handler: ({ caller, body }) => unlink(resources, caller.userId, body.coupleId),
  });

  api.route({
    method: 'POST',
    url: '/couples/leave',
    schema: {
      summary: "Give up the caller's copy of a closed journal",
      body: coupleRequest,
      response: answersNothing,
    },
    async handler({ caller, body }, reply) {
      await leave(resources, caller.userId, body.coupleId);
      return reply.status(204).send();
    },
  });
};
