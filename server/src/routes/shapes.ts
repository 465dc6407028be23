import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { describeIssue } from '@/domain/sync/checkChange';
import { errorReply } from '@/domain/sync/protocol';
import { Refusal } from '../lib/refusal';
import type { Resources } from '../lib/resources';

export type Routes = FastifyPluginAsyncZod<{ resources: Resources }>;

const failure = errorReply.meta({ id: 'Failure' });

export function answers<Schema>(schema: Schema): { 200: Schema; default: typeof failure } {
  return { 200: schema, default: failure };
}

export const answersNothing = { 204: z.undefined().describe('Done.'), default: failure };

/** A validator for Fastify whose refusal names the field and what is wrong with it. */
export function checkWith(
  schema: z.ZodType,
): (sent: unknown) => { value: unknown } | { error: Refusal } {
  return (sent) => {
    const { data, error } = schema.safeParse(sent);
    if (!error) return { value: data };
    return { error: new Refusal('invalid_request', { message: describeIssue(error) }) };
  };
}
