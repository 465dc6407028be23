import { openJournalOf, type CoupleJournal } from '@/domain/journals';
import { Problem } from '@/domain/problem';
import { inviteCode, type Couple, type Invite } from '@/domain/sync/protocol';
import { failedWith, unreachable } from '@/services/backend/backend';
import type { SyncEngine } from '@/services/sync/engine';
import type { Core } from '../core';
import type { Connection } from './connection';
import { entitlementToReport } from './entitlementReport';
import { followCouple } from './following';
import { checked } from './signIn';
import { linkBlockerOf } from './status';

/** The state of the link is that of the open journal in `settings.journals`. */
export interface LinkActions {
  /** Sends what is queued, then makes an invite to the open journal. It ends any earlier one. */
  invite(): Promise<Invite>;
  cancelInvite(): Promise<void>;
  /** Keeps a code in `status.heldInvite` while the user signs in. Null lets it go. */
  holdInvite(code: string | null): Promise<void>;
  /**
   * Accepts an invite, as typed, waits for one try at fetching the journal, and turns to Couple
   * mode. The user's own journal becomes a past one and, if it has records, `status.question` asks
   * about them. The held invite is let go once the server has said yes or no.
   */
  join(code: string): Promise<void>;
  /** Sends what is queued, then makes the open journal a past one for both. */
  unlink(): Promise<void>;
}

export function linkActions(core: Core, connection: Connection): LinkActions {
  const { settings, visiting } = core;
  const { saved, call, engine } = connection;
  const ignore = () => undefined;

  function runningEngine(): SyncEngine {
    const blocker = linkBlockerOf(saved.getState());
    const running = engine();
    if (!running) throw blocker ? new Problem(blocker) : unreachable();
    return running;
  }

  function openJournal(): CoupleJournal {
    const journal = openJournalOf(settings.getState().journals);
    if (!journal) throw new Problem('Start a couple journal first.');
    return journal;
  }

  function takeIn(couple: Couple): Promise<void> {
    const apply = () => followCouple(core, saved, couple);
    return engine()?.takeIn(apply) ?? apply();
  }

  async function accept(code: string): Promise<void> {
    const before = openJournalOf(settings.getState().journals);
    try {
      await takeIn(await call((session) => session.accept(code)));
    } catch (error) {
      if (failedWith(error, 'invite_invalid', 'own_invite', 'already_linked')) {
        await saved.update({ heldInvite: null });
      }
      // An invite works once, so if only the reply was lost, a pull is the way to find out.
      if (failedWith(error, 'unreachable')) await engine()?.fetchNow();
      const after = openJournalOf(settings.getState().journals);
      if (after?.seat !== 'partner' || after.id === before?.id) throw error;
    }
  }

  return {
    async invite() {
      await runningEngine().syncNow();
      const { id, entitlement: reported } = openJournal();
      const entitlement = (await entitlementToReport(core, saved)) ?? reported;
      // The request ends the previous invite even if its reply is lost.
      await saved.update({ sentInvite: null });
      const sentInvite = await call((session) => session.invite(id, entitlement));
      await saved.update({ sentInvite });
      await engine()?.fetchNow().catch(ignore);
      return sentInvite;
    },
    async cancelInvite() {
      await takeIn(await call((session) => session.cancelInvite(openJournal().id)));
      await saved.update({ sentInvite: null });
    },
    holdInvite: (heldInvite) => saved.update({ heldInvite }),
    async join(typed) {
      const code = checked(inviteCode, typed);
      // Joining closes the user's own journal on the server, so its last edits go first.
      await runningEngine().syncNow();
      await accept(code);
      await saved.update({ heldInvite: null, isFetching: true });
      await engine()?.fetchNow().catch(ignore);
      visiting.setState({ journalId: null });
      await settings.update(({ mode }) => ({ mode: mode && 'couple', offerPending: false }));
    },
    async unlink() {
      const { id } = openJournal();
      await engine()?.syncNow().catch(ignore);
      await takeIn(await call((session) => session.unlink(id)));
    },
  };
}
