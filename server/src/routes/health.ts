import * as z from 'zod';
import { answers, type Routes } from './shapes';

export const healthRoutes: Routes = async (api, { resources }) => {
  api.route({
    method: 'GET',
    url: '/health',
    schema: {
      summary: 'Check that the server reaches its database',
      security: [],
      response: answers(z.object({ status: z.literal('ok') })),
    },
    async handler() {
      await resources.db.query('select');
      return { status: 'ok' as const };
    },
  });
};
