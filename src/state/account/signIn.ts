import type * as z from 'zod';
import { Problem } from '@/domain/problem';
import { MAX_TITLE } from '@/domain/records/fields';
import {
  type Device,
  type TokenReply,
  email as emailSchema,
  signInCode as signInCodeSchema,
} from '@/domain/sync/protocol';
import { apiProblem, failedWith } from '@/services/backend/backend';
import { queueEverything } from '@/services/sync/resend';
import type { Core } from '../core';
import type { Connection } from './connection';
import { countUnsynced, type Unsynced } from './unsynced';

/** A sign-in that the server has accepted. */
interface Admission extends TokenReply {
  email: string;
  heldInvite: string | null;
}

type EraseDevice = (prepare: (fresh: { account: SignInActions }) => Promise<void>) => Promise<void>;

/** The code was right, but this device holds another account's records. Nothing has changed yet. */
export interface OtherAccount {
  /** The account whose records are here. */
  earlierEmail: string;
  /** What erasing would lose. */
  unsynced: Unsynced;
  /** Pass `app.eraseDevice`. The app that replaces this one is signed in and fetching. */
  eraseAndContinue(eraseDevice: EraseDevice): Promise<void>;
  /** Leaves this device as it was. */
  cancel(): void;
}

export interface SignInActions {
  /** Mails a code. The address and the code are taken as typed. */
  requestCode(email: string): Promise<void>;
  /**
   * Signs in, turns sync on and waits for one try at fetching the account's records; if that
   * fails, `status.isFetching` stays true while it goes on trying. In onboarding, `settings.mode`
   * is set from what the account holds, and stays null for an empty one. Gives null when done.
   */
  signIn(email: string, code: string): Promise<OtherAccount | null>;
  /** Carries a sign-in over to a freshly erased device. Screens use `eraseAndContinue`. */
  admit(admission: Admission): Promise<void>;
  /** Turns sync off and forgets the token, also when offline. Records and queue stay. */
  signOut(): Promise<void>;
  /** Off keeps the sign-in. On needs one: without it, it rejects, so check `isSignedIn` first. */
  setSyncEnabled(enabled: boolean): Promise<void>;
  devices(): Promise<Device[]>;
  /** For another device. This one uses `signOut`. */
  signOutDevice(deviceId: string): Promise<void>;
  /**
   * Deletes the account on the server; follow it with `app.eraseDevice`. With no account, or one
   * already deleted, it just resolves. It rejects as `unreachable` or `signed_out` when only this
   * phone can be wiped.
   */
  deleteAccount(): Promise<void>;
}

export function checked(schema: z.ZodType<string>, typed: string): string {
  const result = schema.safeParse(typed);
  if (!result.success) throw new Problem(result.error.issues[0]?.message);
  return result.data;
}

export function signInActions(core: Core, connection: Connection): SignInActions {
  const { backend, system } = core.services;
  const { saved, call, engine, saveToken, whileStopped } = connection;
  const ignore = () => undefined;

  const admit = ({ token, userId, email, heldInvite }: Admission) =>
    whileStopped(async () => {
      const { user } = saved.getState();
      // The same address under a new id: the server was restored to before the account began.
      if (user && user.id !== userId) {
        await queueEverything(core.records, core.settings.getState().journals);
        await saved.update({ cursor: null });
      }
      await saveToken(token);
      await saved.update({
        user: { id: userId, email },
        session: 'active',
        syncEnabled: true,
        isFetching: true,
        heldInvite,
      });
    });

  return {
    admit,
    requestCode: async (email) => backend.requestCode(checked(emailSchema, email)),
    async signIn(typedEmail, typedCode) {
      const email = checked(emailSchema, typedEmail);
      const code = checked(signInCodeSchema, typedCode);
      const deviceName = [...system.deviceName.trim()].slice(0, MAX_TITLE).join('') || 'Phone';
      const reply = await backend.signIn({ email, code, deviceName });
      const { user, session, heldInvite } = saved.getState();
      const admission = { ...reply, email, heldInvite };
      if (user && user.id !== reply.userId && (user.email !== email || session === 'deleted')) {
        return {
          earlierEmail: user.email,
          unsynced: await countUnsynced(core),
          eraseAndContinue: (eraseDevice) => eraseDevice(({ account }) => account.admit(admission)),
          cancel: () => void backend.session(reply.token).signOut('current').catch(ignore),
        };
      }
      await admit(admission);
      await engine()?.fetchNow().catch(ignore);
      return null;
    },
    signOut: () =>
      whileStopped(async () => {
        await saved.update({ syncEnabled: false });
        await call((session) => session.signOut('current')).catch(ignore);
        await saved.update(({ session }) => ({
          session: session === 'deleted' ? session : 'none',
        }));
        await saveToken(null);
      }),
    async setSyncEnabled(syncEnabled) {
      if (syncEnabled && saved.getState().session !== 'active') throw apiProblem('signed_out');
      await whileStopped(() => saved.update({ syncEnabled }));
    },
    devices: () => call((session) => session.devices()),
    signOutDevice: (deviceId) => call((session) => session.signOut(deviceId)),
    deleteAccount: () =>
      whileStopped(async () => {
        if (!saved.getState().user) return;
        await call((session) => session.deleteAccount()).catch((error: unknown) => {
          if (!failedWith(error, 'account_deleted')) throw error;
        });
        // The wipe that follows must not be held up by a full disk.
        await saved.update({ session: 'none', syncEnabled: false }).catch(ignore);
      }),
  };
}
