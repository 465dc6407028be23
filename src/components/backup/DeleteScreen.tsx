import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { openJournalOf } from '@/domain/journals';
import { fold } from '@/domain/text';
import { failedWith } from '@/services/backend/backend';
import { useApp, useSetting } from '@/state/hooks';
import { Button } from '@/ui/Button';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { useOverlays } from '@/ui/Overlays';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { TextField } from '@/ui/TextField';
import { useAttempt } from '@/ui/useAttempt';
import { openExport, openSignIn } from '../account/places';

const WORD = 'DELETE';

const ONLY_THIS_PHONE = {
  offline: "Fondays can't reach the server, so only this phone can be wiped.",
  signedOut: "You're signed out, so only this phone can be wiped.",
};

const signIn = { label: 'Sign in', onPress: openSignIn };

function useDeleteAll(): () => Promise<void> {
  const { account, eraseDevice } = useApp();
  const { ask } = useOverlays();
  return async () => {
    try {
      await account.deleteAccount();
    } catch (error) {
      if (!failedWith(error, 'unreachable', 'signed_out')) throw error;
      const isSignedOut = error.code === 'signed_out';
      const answer = await ask({
        title: 'Wipe only this phone?',
        message: `${ONLY_THIS_PHONE[isSignedOut ? 'signedOut' : 'offline']} Your account, its cloud copy and any partner link would stay until you sign in and delete them.`,
        answers: [
          ...(isSignedOut ? [{ value: 'signIn', label: signIn.label }] : []),
          { value: 'wipe', label: 'Wipe this phone', variant: 'danger' },
        ],
      });
      if (answer === 'signIn') signIn.onPress();
      if (answer !== 'wipe') return;
    }
    await eraseDevice();
  };
}

export function DeleteScreen(): ReactNode {
  const { account, services } = useApp();
  const { system, build } = services;
  const { email, phase, isSignedIn } = useStore(account.status);
  const isOnline = useSyncExternalStore(system.online.subscribe, system.online.getState);
  const journals = useSetting('journals');
  const deleteAll = useDeleteAll();
  const { run, busy } = useAttempt();
  const [typed, setTyped] = useState('');
  const hasAccount = email !== null && phase !== 'accountDeleted';
  const isLinked = openJournalOf(journals)?.linkState === 'linked';
  const wasLinked = journals.some(({ linkState }) => linkState === 'unlinked');

  const footer = (
    <>
      <TextField
        label={`Type ${WORD} to confirm`}
        hint="A store subscription must be cancelled separately."
        value={typed}
        onChange={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      <Button
        label="Delete all data"
        icon="trash-outline"
        variant="danger"
        disabled={fold(typed) !== fold(WORD)}
        busy={busy}
        onPress={() => run(deleteAll)}
      />
    </>
  );
  return (
    <Screen title="Delete all data" gap="sm" footer={footer}>
      {hasAccount && !isSignedIn && (
        <Notice tone="cream" message={ONLY_THIS_PHONE.signedOut} action={signIn} />
      )}
      {isSignedIn && !isOnline && (
        <Notice tone="cream" icon="cloud-offline-outline" message={ONLY_THIS_PHONE.offline} />
      )}
      <Section title="Gone for good">
        <ListGroup>
          <ListRow
            title="Everything on this phone"
            detail="Journals, photos, drafts, the vault, your PIN, reminders and widgets. This can't be undone."
            icon="phone-portrait-outline"
            tone="blush"
          />
          {hasAccount && (
            <ListRow
              title="Your account"
              detail={`${email} and its cloud copy. Your other devices are signed out, and offer to erase theirs.`}
              icon="cloud-outline"
              tone="sky"
            />
          )}
          {hasAccount && (isLinked || wasLinked) && (
            <ListRow
              title={isLinked ? 'Your partner link' : 'Your past journals'}
              detail="A partner keeps a read-only copy of the journal you shared."
              icon="link-outline"
              tone="lilac"
            />
          )}
        </ListGroup>
      </Section>
      <Section title="Before you go">
        <ListGroup>
          <ListRow
            title="Export a copy"
            detail="Keep your journals in one ZIP"
            icon="download-outline"
            tone="sage"
            onPress={openExport}
          />
          <ListRow
            title="Manage subscription"
            detail="Cancel it in the store"
            icon="card-outline"
            tone="cream"
            onPress={() => run(() => system.openUrl(build.manageSubscriptionUrl))}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
