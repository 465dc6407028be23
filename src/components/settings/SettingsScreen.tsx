import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApp, useSetting } from '@/state/hooks';
import { Column } from '@/ui/layout';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import { PartnerRow, SyncRow } from '../account/summaryRows';
import { LockRow } from '../lock/LockRow';
import { MODE_LOOKS, useEnterMode } from '../onboarding/modes';
import { CoupleRow, ProfileRow, SubscriptionRow } from './summaryRows';

const open = (page: string) => () => router.navigate(`/settings/${page}`);
const MODES = MODE_LOOKS.map(({ mode, title }) => ({ value: mode, label: title }));

export function SettingsScreen(): ReactNode {
  const { build } = useApp().services;
  const mode = useSetting('mode') ?? 'couple';
  return (
    <Screen title="Settings" gap="sm">
      <Section title="Mode">
        <Segmented label="Mode" options={MODES} value={mode} onChange={useEnterMode()} />
        <ListGroup>
          {mode === 'couple' ? <CoupleRow /> : <ProfileRow />}
          {mode === 'couple' && <PartnerRow />}
          {mode === 'couple' && (
            <ListRow
              title="Past journals"
              icon="albums-outline"
              tone="cream"
              onPress={open('past-journals')}
            />
          )}
        </ListGroup>
      </Section>
      <Section title="Account">
        <ListGroup>
          <SubscriptionRow area={mode} />
          <SyncRow />
        </ListGroup>
      </Section>
      <Section title="Private">
        <ListGroup>
          <LockRow />
          <ListRow
            title="Vault"
            icon="key-outline"
            tone="lilac"
            onPress={() => router.navigate('/vault')}
          />
          <ListRow
            title="Reminders and widgets"
            icon="notifications-outline"
            tone="cream"
            onPress={open('reminders')}
          />
        </ListGroup>
      </Section>
      <Section title="Your data">
        <ListGroup>
          <ListRow title="Export and restore" icon="download-outline" onPress={open('backup')} />
          <ListRow
            title="Recently deleted"
            icon="arrow-undo-outline"
            onPress={open('recently-deleted')}
          />
          <ListRow title="Privacy" icon="shield-checkmark-outline" onPress={open('privacy')} />
          <ListRow title="About" icon="information-circle-outline" onPress={open('about')} />
          <ListRow
            title="Delete all data"
            icon="trash-outline"
            tone="danger"
            onPress={open('delete')}
          />
        </ListGroup>
      </Section>
      <Column padding="md">
        <Text variant="caption" soft centered>
          Fondays {build.version}
        </Text>
      </Column>
    </Screen>
  );
}
