import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/state/hooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Illustration } from '@/ui/Illustration';
import { Column, Row } from '@/ui/layout';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { Spinner } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { MODE_LOOKS, useEnterMode } from './modes';

export function Welcome(): ReactNode {
  const enterMode = useEnterMode();
  const isFetching = useStore(useApp().account.status, (status) => status.isFetching);
  if (isFetching) {
    return (
      <Screen onBack={false} centered>
        <EmptyState
          icon="cloud-download-outline"
          tone="sky"
          title="Fetching your journal"
          message="It opens as soon as it is here."
        />
        <Spinner />
      </Screen>
    );
  }

  const footer = (
    <Row justify="space-between" wrap gap="none">
      <Button label="I have an invite" variant="quiet" onPress={() => router.navigate('/join')} />
      <Button label="Sign in" variant="quiet" onPress={() => router.navigate('/sign-in')} />
    </Row>
  );
  return (
    <Screen onBack={false} gap="xxl" centered footer={footer}>
      <Illustration icon="heart-outline" tone="blush" />
      <Column gap="sm">
        <Text variant="overline" soft centered>
          Fondays
        </Text>
        <Text role="heading" variant="title" centered>
          {"Keep the days\nyou're fond of"}
        </Text>
        <Text soft centered>
          A journal that lives on your phone.
        </Text>
      </Column>
      <Column>
        {MODE_LOOKS.map(({ mode, ...look }) => (
          <ListGroup key={mode}>
            <ListRow {...look} onPress={() => enterMode(mode)} />
          </ListGroup>
        ))}
        <Text variant="caption" soft centered>
          You can switch later and keep both.
        </Text>
      </Column>
    </Screen>
  );
}
