// What every request passes before its body is read. A route needs a token unless its schema says
// `security: []`, so the API reference and the check cannot differ.
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { identify, type Caller } from './devices';
import { Refusal, tooMany } from './refusal';
import type { Resources } from './resources';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that needs a token. */
    caller: Caller;
  }
}

/** The caller's address or, for IPv6, the block that one subscriber gets. */
export function networkOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

export async function addGate(api: FastifyInstance, { db, settings }: Resources): Promise<void> {
  await api.register(rateLimit, { global: false });
  const count = api.createRateLimit({
    max: settings.REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.caller?.userId ?? networkOf(request),
  });

  async function checkRate(request: FastifyRequest): Promise<void> {
    const rate = await count(request);
    if (!rate.isAllowed && rate.isExceeded) {
      throw tooMany(`${rate.max} requests a minute`, rate.ttlInSeconds);
    }
  }

  api.decorateRequest('caller');
  api.addHook('onRequest', async (request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    try {
      if (request.is404) throw new Refusal('not_found');
      if (request.routeOptions.schema?.security?.length === 0) return;
      const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      if (!token) throw new Refusal('signed_out');
      request.caller = await identify(db, token);
    } finally {
      // Turned-away requests count too, against their address.
      await checkRate(request);
    }
  });
}
