// One request to the API. Only the API's own shapes are believed: a hotel's sign-in page or a
// proxy's error page counts as no answer, so it can neither empty the queue nor sign anyone out.
import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import type * as z from 'zod';
import { API_ERRORS, type ApiErrorCode } from '@/domain/sync/errors';
import { errorReply } from '@/domain/sync/protocol';
import { apiProblem, CloudProblem, unreachable } from './backend';

export const ANSWER_TIMEOUT_MS = 15_000;

function errorIn(body: unknown): z.output<typeof errorReply>['error'] | undefined {
  try {
    // A photo's refusal arrives as bytes, as the photo would have.
    const isBytes = body instanceof ArrayBuffer || body instanceof Uint8Array;
    return errorReply.parse(isBytes ? JSON.parse(new TextDecoder().decode(body)) : body).error;
  } catch {
    return undefined;
  }
}

function problemIn({ data, headers, status }: AxiosResponse): CloudProblem {
  const retryAfterMs = Number(headers['retry-after']) * 1000 || 0;
  const error = errorIn(data);
  if (error) return new CloudProblem(error.code as ApiErrorCode, error.message, retryAfterMs);
  return status === API_ERRORS.too_large[0] ? apiProblem('too_large') : unreachable(retryAfterMs);
}

export async function request<Reply>(
  http: AxiosInstance,
  config: AxiosRequestConfig,
  reply: z.ZodType<Reply>,
): Promise<Reply> {
  if (!http.defaults.baseURL) throw unreachable();
  const response = await http
    .request({ timeout: ANSWER_TIMEOUT_MS, validateStatus: null, ...config })
    .catch(() => Promise.reject(unreachable()));
  if (response.status < 200 || response.status >= 300) throw problemIn(response);
  const checked = reply.safeParse(response.status === 204 ? {} : response.data);
  if (!checked.success) throw unreachable();
  return checked.data;
}
