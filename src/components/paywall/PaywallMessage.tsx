import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Area } from '@/domain/entitlement';
import { useSetting } from '@/state/hooks';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useLink } from '../partner/useLink';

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

/** Why access has ended or, for a user who never had it, what a purchase gives. */
export function PaywallMessage({ area }: { area: Area }): ReactNode {
  const link = useLink();
  const hasPurchasedBefore = useSetting('entitlement').product !== null;
  if (link?.seat === 'partner' && area !== 'single') {
    return (
      <Text soft centered>
        {link.partner} has no active subscription. If they renew, it reaches you once they open
        Fondays. Or get your own, which covers only you.
      </Text>
    );
  }
  if (hasPurchasedBefore) {
    const coveredPeople =
      link?.linkState === 'linked' && area !== 'single' ? `you and ${link.partner}` : 'you';
    return (
      <Text soft centered>
        Your subscription has ended. Renew it, and {coveredPeople} can add new entries again.
      </Text>
    );
  }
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
