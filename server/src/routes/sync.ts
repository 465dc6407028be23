import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import * as z from 'zod';
import { change, LIMITS, pullQuery, pullReply, pushReply } from '@/domain/sync/protocol';
import { readCursor } from '../lib/cursor';
import { pull } from '../lib/pull';
import { push } from '../lib/push';
import { Refusal } from '../lib/refusal';
import { answers, checkWith, type Routes } from './shapes';

export const syncRoutes: Routes = async (api, { resources }) => {
  await api.register(compress, {
    globalDecompression: false,
    encodings: ['br', 'gzip'],
    // Compression is most of a full pull's CPU time, and higher levels save few bytes.
    zlibOptions: { chunkSize: 64 * 1024, level: 5 },
    brotliOptions: {
      chunkSize: 64 * 1024,
      params: { [constants.BROTLI_PARAM_QUALITY]: 2, [constants.BROTLI_PARAM_LGWIN]: 16 },
    },
  });

  api.route({
    method: 'POST',
    url: '/sync/push',
    bodyLimit: LIMITS.pushBytes,
    schema: {
      summary: 'Send changes',
      description: 'Safe to repeat. Each change gets its own result, in order.',
      body: z.object({ changes: z.array(change).max(LIMITS.changesPerPush) }),
      response: answers(pushReply),
    },
    // Each change is checked on its own later, so that a bad one never blocks the others.
    validatorCompiler: () => checkWith(z.object({ changes: z.array(z.unknown()) })),
    async handler({ caller, body: { changes } }) {
      if (changes.length > LIMITS.changesPerPush) {
        const message = `A push can hold at most ${LIMITS.changesPerPush} changes.`;
        throw new Refusal('too_large', { message });
      }
      return { results: await push(resources, caller, changes) };
    },
  });

  api.route<{ Reply: string; Querystring: z.output<typeof pullQuery> }>({
    method: 'GET',
    url: '/sync/pull',
    schema: {
      summary: 'Fetch what changed since a cursor',
      description: 'With no news, it waits for some for up to `wait` seconds.',
      querystring: pullQuery,
      response: answers(pullReply),
    },
    async handler({ caller, query: { since, wait } }, reply) {
      const query = { since: since ? readCursor(since) : undefined, wait };
      const json = await pull(resources, caller, query, reply.raw);
      return reply.type('application/json').send(json);
    },
  });
};
