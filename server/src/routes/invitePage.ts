// Where an invite link lands. It never asks the database, so it cannot tell a real code from a guess.
import helmet from '@fastify/helmet';
import * as z from 'zod';
import { inviteCode } from '@/domain/sync/protocol';
import { brokenLinkPage, invitePage, PAGE_STYLE } from '../lib/inviteHtml';
import { fingerprint } from '../lib/secrets';
import type { Routes } from './shapes';

export const invitePageRoutes: Routes = async (api) => {
  await api.register(helmet, {
    // Whoever ends TLS decides this for the domain.
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: [`'sha256-${fingerprint(PAGE_STYLE).toString('base64')}'`],
        frameAncestors: ["'none'"],
      },
    },
  });

  api.route({
    method: 'GET',
    url: '/invite/:code',
    schema: {
      summary: 'A web page that shows an invite code and opens the app',
      security: [],
      params: z.object({ code: z.string() }),
    },
    async handler({ params }, reply) {
      const { data: code } = inviteCode.safeParse(params.code);
      reply.type('text/html; charset=utf-8').status(code ? 200 : 404);
      return code ? invitePage(code) : brokenLinkPage();
    },
  });
};
