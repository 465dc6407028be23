import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Illustration } from '@/ui/Illustration';
import { Column, Row } from '@/ui/layout';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Fetching } from '../account/Fetching';
import { useAccount } from '../account/useAccount';
import { MODE_LOOKS, useEnterMode } from './modes';

export function Welcome(): ReactNode {
  const enterMode = useEnterMode();
  if (useAccount('isFetching')) return <Fetching />;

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
        <Button
          label="Restore a backup"
          variant="quiet"
          compact
          onPress={() => router.navigate('/restore')}
        />
      </Column>
    </Screen>
  );
}
