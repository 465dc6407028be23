// Every failure leaves as `{error: {code, message}}`, and is logged without what the user sent.
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal, tooLarge } from './refusal';

function asRefusal(error: Error & Partial<FastifyError>, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return tooLarge('This request', request.routeOptions.bodyLimit);
  if (error.code?.startsWith('FST_ERR_CTP')) {
    const message = 'The body must be JSON, sent as application/json.';
    return new Refusal('invalid_request', { message });
  }
  const isCallersFault = (error.statusCode ?? 500) < 500 || request.raw.errored === error;
  return isCallersFault
    ? new Refusal('invalid_request')
    : new Refusal('internal', { cause: error });
}

export function answerFailure(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, cause, retryAfterSeconds } = asRefusal(error, request);
  // The route's pattern stands in for the address, which may hold an invite code.
  const entry = { method: request.method, route: request.routeOptions.url, status, code };
  if (cause) request.log.error({ ...entry, err: cause }, 'Request failed');
  else request.log.info(entry, 'Request refused');

  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  // Hanging up on a caller who is still sending would keep this answer from them.
  request.raw.resume();
  reply.removeHeader('connection').status(status).type('application/json');
  reply.send(JSON.stringify({ error: { code, message } }));
}

/** A database error's other fields quote the row that it met. */
export function loggedError(error: FastifyError): {
  type: string;
  code: string;
  message: string;
  stack: string;
} {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack ?? '' };
}
