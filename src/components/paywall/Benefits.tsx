import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Area } from '@/domain/entitlement';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

const BENEFITS: Record<Area, string[]> = {
  couple: [
    'Memories, plans and trips',
    'A new question for two, every day',
    'The partner you invite joins free',
  ],
  single: [
    'A private log of people and dates',
    'Plans, stats and recaps to share',
    'Couple mode and the vault too',
  ],
  vault: ['A locked vault for private photos', 'Everything in Couple and Single mode'],
};

export function Benefits({ area }: { area: Area }): ReactNode {
  return (
    <Column gap="sm" style={styles.list}>
      {BENEFITS[area].map((benefit) => (
        <Row key={benefit} gap="sm">
          <Icon name="checkmark-circle" tone="lilac" />
          <Text variant="label">{benefit}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ list: { alignSelf: 'center', maxWidth: '100%' } });
