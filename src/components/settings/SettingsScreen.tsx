import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApp, useSetting } from '@/state/hooks';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import { PartnerRow, SyncRow } from '../account/summaryRows';
import { VAULT_ICON } from '../lock/icons';
import { LockRow } from '../lock/LockRow';
import { MODE_LOOKS, useEnterMode } from '../onboarding/modes';
import { CoupleRow, PastJournalsRow, ProfileRow, SubscriptionRow } from './summaryRows';

const openPage = (page: string) => router.navigate(`/settings/${page}`);
const MODES = MODE_LOOKS.map(({ mode, title }) => ({ value: mode, label: title }));

export function SettingsScreen(): ReactNode {
  const { build } = useApp().services;
  const mode = useSetting('mode') ?? 'couple';
  return (
    <Screen title="Settings" gap="sm">
      <Section title="Mode">
        <Segmented label="Mode" options={MODES} value={mode} onChange={useEnterMode()} />
        <Text variant="caption" soft centered>
          Nothing is lost when you switch.
        </Text>
        <ListGroup>
          {mode === 'couple' ? <CoupleRow /> : <ProfileRow />}
          {mode === 'couple' && <PartnerRow />}
          {mode === 'couple' && <PastJournalsRow />}
        </ListGroup>
      </Section>
      <Section title="Account">
        <ListGroup>
          <SubscriptionRow area={mode} />
          <SyncRow />
        </ListGroup>
      </Section>
      <Section title="On this phone">
        <ListGroup>
          <LockRow />
          <ListRow
            title="Vault"
            detail="Photos only you can open"
            {...VAULT_ICON}
            onPress={() => router.navigate('/vault')}
          />
          <ListRow
            title="Reminders and widgets"
            icon="notifications-outline"
            tone="cream"
            onPress={() => openPage('reminders')}
          />
        </ListGroup>
      </Section>
      <Section title="Your data">
        <ListGroup>
          <ListRow
            title="Export and restore"
            icon="download-outline"
            onPress={() => openPage('backup')}
          />
          <ListRow
            title="Recently deleted"
            icon="arrow-undo-outline"
            onPress={() => openPage('recently-deleted')}
          />
          <ListRow
            title="Delete all data"
            icon="trash-outline"
            tone="danger"
            onPress={() => openPage('delete')}
          />
        </ListGroup>
      </Section>
      <Section title="Fondays">
        <ListGroup>
          <ListRow
            title="Privacy"
            detail="What is kept where"
            icon="shield-checkmark-outline"
            onPress={() => openPage('privacy')}
          />
          <ListRow
            title="About"
            detail={`Version ${build.version}, terms and licences`}
            icon="information-circle-outline"
            onPress={() => openPage('about')}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
