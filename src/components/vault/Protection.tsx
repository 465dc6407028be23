import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useVault } from '@/state/vault/hooks';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { VAULT_ICON } from '../lock/icons';

export function Protection(): ReactNode {
  const { isCodeSaved, needsCode, isSyncOn } = useVault();
  return (
    <Screen overline="Vault" title="How it's protected" gap="sm">
      <Section title="Encryption">
        <ListGroup>
          <ListRow
            title="Your vault is end-to-end encrypted"
            detail="Only your devices hold its key. Not even Fondays can open these photos."
            icon="shield-checkmark-outline"
            tone="sage"
          />
          <ListRow
            title="Your other entries are not"
            detail="With cloud sync on, they and their photos are stored in a form that our server can read."
            icon="book-outline"
            tone="cream"
          />
        </ListGroup>
      </Section>
      <Section title="If you lose this phone">
        <ListGroup>
          {!isSyncOn && (
            <ListRow
              title="Cloud sync is off"
              detail="Nothing is uploaded. To keep a copy, turn sync on or include your vault in an export."
              icon="cloud-offline-outline"
              tone="sky"
              onPress={() => router.navigate('/settings/sync')}
            />
          )}
          {needsCode && (
            <ListRow
              {...VAULT_ICON}
              title={isCodeSaved ? 'Enter your other code' : 'Enter your recovery code'}
              detail="It opens photos from other devices"
              onPress={() => router.navigate('/vault/enter-code')}
            />
          )}
          {(isCodeSaved || (isSyncOn && !needsCode)) && (
            <ListRow
              {...VAULT_ICON}
              title={isCodeSaved ? 'Show recovery code' : 'Save a recovery code'}
              detail={
                isCodeSaved ? 'A new device asks for it once' : 'Nothing is uploaded until you do'
              }
              onPress={() => router.navigate('/vault/recovery-code')}
            />
          )}
        </ListGroup>
      </Section>
      <Section title="On this phone">
        <ListGroup>
          <ListRow
            title="PIN, face or fingerprint"
            detail="Shared with the app lock"
            icon="keypad-outline"
            tone="blush"
            onPress={() => router.navigate('/settings/lock')}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
