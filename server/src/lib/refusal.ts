import { API_ERRORS, type ApiErrorCode } from '@/domain/sync/errors';
import { counted } from '@/domain/text';
import { MEGABYTE } from '@/domain/units';

/** Thrown to answer a request with one of the API's errors. */
export class Refusal extends Error {
  readonly status: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    readonly code: ApiErrorCode,
    details: { message?: string; retryAfterSeconds?: number; cause?: unknown } = {},
  ) {
    const [status, usualMessage] = API_ERRORS[code];
    super(details.message ?? usualMessage, { cause: details.cause });
    this.status = status;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export function tooLarge(what: string, limitBytes: number): Refusal {
  const limit = limitBytes < MEGABYTE ? `${limitBytes / 1024} KB` : `${limitBytes / MEGABYTE} MB`;
  return new Refusal('too_large', { message: `${what} can be at most ${limit}.` });
}

export function tooMany(limit: string, retryAfterSeconds: number): Refusal {
  const wait = counted(Math.ceil(retryAfterSeconds / 60), 'minute');
  const message = `That's more than ${limit}. Try again in ${wait}.`;
  return new Refusal('too_many_requests', { message, retryAfterSeconds });
}
