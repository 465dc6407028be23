import cors from '@fastify/cors';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import type { ZodType } from 'zod';
import { MINUTE_MS } from '@/domain/days';
import { answerFailure, loggedError } from './lib/failures';
import { addGate } from './lib/gate';
import type { Resources } from './lib/resources';
import { accountRoutes } from './routes/account';
import { coupleRoutes } from './routes/couples';
import { healthRoutes } from './routes/health';
import { invitePageRoutes } from './routes/invitePage';
import { mediaRoutes } from './routes/media';
import { checkWith } from './routes/shapes';
import { syncRoutes } from './routes/sync';
import type { Settings } from './settings';

const ROUTES = [
  accountRoutes,
  syncRoutes,
  coupleRoutes,
  mediaRoutes,
  invitePageRoutes,
  healthRoutes,
];

export function createApi(settings: Settings): FastifyInstance {
  return fastify({
    logger: { level: settings.LOG_LEVEL, serializers: { err: loggedError } },
    // Fastify's own lines quote the address, which may hold an invite code.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    bodyLimit: 16 * 1024,
    requestTimeout: 10 * MINUTE_MS,
    // Refusing the body would let one odd change block the rest of its push.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    return503OnClosing: false,
    frameworkErrors: answerFailure,
  });
}

export async function addRoutes(api: FastifyInstance, resources: Resources): Promise<void> {
  api.setValidatorCompiler<ZodType>(({ schema }) => checkWith(schema));
  // Replies are typed by their schemas, so they need no second check on the way out.
  api.setSerializerCompiler(() => JSON.stringify);
  api.setErrorHandler(answerFailure);
  // By default Fastify rejects a DELETE that has a JSON `content-type` and an empty body.
  api.addHttpMethod('DELETE', { hasBody: false, overrideExisting: true });
  // Any origin may ask: there are no cookies, so a page gets nothing without a token of its own.
  await api.register(cors, {
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 24 * 60 * 60,
  });
  await addGate(api, resources);
  for (const routes of ROUTES) await api.register(routes, { resources });
}
