import type { Entitlement } from '@/domain/entitlement';
import { Problem } from '@/domain/problem';
import { API_ERRORS, type ApiErrorCode } from '@/domain/sync/errors';
import type {
  Change,
  ChangeResult,
  Couple,
  Device,
  Invite,
  MediaRef,
  PullReply,
  TokenReply,
  TokenRequest,
  UploadQuery,
} from '@/domain/sync/protocol';

/** How every call to the backend fails. `unreachable` means that no readable answer came. */
export class CloudProblem extends Problem {
  constructor(
    readonly code: ApiErrorCode | 'unreachable',
    message: string,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

export function apiProblem(code: ApiErrorCode): CloudProblem {
  return new CloudProblem(code, API_ERRORS[code][1]);
}

export function unreachable(retryAfterMs = 0): CloudProblem {
  const message = "Can't reach the server. Check your connection and try again.";
  return new CloudProblem('unreachable', message, retryAfterMs);
}

export function failedWith(
  error: unknown,
  ...codes: CloudProblem['code'][]
): error is CloudProblem {
  return error instanceof CloudProblem && codes.includes(error.code);
}

export interface Backend {
  /** `POST /auth/code` */
  requestCode(email: string): Promise<void>;
  /** `POST /auth/token` */
  signIn(request: TokenRequest): Promise<TokenReply>;
  session(token: string): BackendSession;
}

/** The calls that need a token. */
export interface BackendSession {
  /** `POST /sync/push` */
  push(changes: Change[]): Promise<ChangeResult[]>;
  /** `GET /sync/pull` */
  pull(since: string | null, waitSeconds: number, signal?: AbortSignal): Promise<PullReply>;

  /** `POST /media`, with the bytes as the body */
  upload(photo: UploadQuery, bytes: Uint8Array): Promise<void>;
  /** `GET /media/:id` */
  download(photo: MediaRef): Promise<Uint8Array>;

  /** `POST /couples/invite`. Ends any earlier invite. */
  invite(coupleId: string, entitlement: Entitlement): Promise<Invite>;
  /** `POST /couples/cancel-invite` */
  cancelInvite(coupleId: string): Promise<Couple>;
  /** `POST /couples/accept`. Closes a journal that the caller had open on their own. */
  accept(code: string): Promise<Couple>;
  /** `POST /couples/entitlement` */
  reportEntitlement(coupleId: string, entitlement: Entitlement): Promise<Couple>;
  /** `POST /couples/unlink`. Also closes a journal that never had a partner. */
  unlink(coupleId: string): Promise<Couple>;
  /** `POST /couples/leave`. Gives up the caller's copy of a closed journal. */
  leave(coupleId: string): Promise<void>;

  /** `GET /devices` */
  devices(): Promise<Device[]>;
  /** `DELETE /devices/:id`. The id `current` stands for the caller. */
  signOut(deviceId: string): Promise<void>;
  /** `DELETE /account` */
  deleteAccount(): Promise<void>;
}
