import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { openJournalOf } from '@/domain/journals';
import { fold } from '@/domain/text';
import { useApp, useSetting } from '@/state/hooks';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { TextField } from '@/ui/TextField';
import { useAttempt } from '@/ui/useAttempt';
import { openExport, openSignIn } from '../shell/navigationActions';
import { LOCAL_ONLY_MESSAGES, useDeleteAllData } from './useDeleteAllData';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteScreen(): ReactNode {
  const { account, services } = useApp();
  const { system, build } = services;
  const { email, phase, isSignedIn } = useStore(account.status);
  const isOnline = useSyncExternalStore(system.online.subscribe, system.online.getState);
  const journals = useSetting('journals');
  const deleteAllData = useDeleteAllData();
  const { run, busy } = useAttempt();
  const [confirmation, setConfirmation] = useState('');
  const hasAccount = email !== null && phase !== 'accountDeleted';
  const isLinked = openJournalOf(journals)?.linkState === 'linked';
  const wasLinked = journals.some(({ linkState }) => linkState === 'unlinked');

  return (
    <Screen title="Delete all data" gap="sm">
      {hasAccount && !isSignedIn && !busy && (
        <Notice
          tone="cream"
          message={LOCAL_ONLY_MESSAGES.signedOut}
          action={{ label: 'Sign in', onPress: openSignIn }}
        />
      )}
      {isSignedIn && !isOnline && (
        <Notice tone="cream" icon="cloud-offline-outline" message={LOCAL_ONLY_MESSAGES.offline} />
      )}
      <Section title="Gone for good">
        <ListGroup>
          <ListRow
            title="Fondays on this phone"
            detail="Its journals, photos, drafts, vault, PIN, reminders, widgets and calendar events."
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
            detail="One ZIP to keep."
            icon="download-outline"
            tone="sage"
            onPress={openExport}
          />
          <ListRow
            title="Manage subscription"
            detail="A store subscription must be cancelled separately."
            icon="card-outline"
            tone="cream"
            onPress={() => run(() => system.openUrl(build.manageSubscriptionUrl))}
          />
        </ListGroup>
      </Section>
      <Section title="This can't be undone">
        <Card padding="lg">
          <TextField
            label={`Type ${CONFIRMATION_WORD} to confirm`}
            value={confirmation}
            onChange={setConfirmation}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
            returnKeyType="done"
          />
          <Button
            label="Delete all data"
            icon="trash-outline"
            variant="danger"
            disabled={fold(confirmation) !== fold(CONFIRMATION_WORD)}
            busy={busy}
            onPress={() => run(deleteAllData)}
          />
        </Card>
      </Section>
    </Screen>
  );
}
