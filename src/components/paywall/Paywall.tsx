import type { ReactNode } from 'react';
import type { Area } from '@/domain/entitlement';
import { openJournalOf } from '@/domain/journals';
import type { Product } from '@/services/billing';
import { useSetting } from '@/state/hooks';
import { Button } from '@/ui/Button';
import { Illustration } from '@/ui/Illustration';
import { Column, Row } from '@/ui/layout';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Spinner } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useLegalLinks } from '../settings/useLegalLinks';
import { PRODUCT_WORDS } from './products';
import { useStorefront } from './useStorefront';

const PITCH: Record<Area, string> = {
  couple: 'Memories, plans, trips and the daily game. The partner you invite joins free.',
  single: 'People, dates and plans, with your stats and recaps. All of it private.',
  vault: 'A vault for your private photos, and everything else in your journal.',
};

interface PaywallProps {
  area: Area;
  onDismiss(): unknown;
  onUnlocked?: () => unknown;
}

export function Paywall({ area, onDismiss, onUnlocked }: PaywallProps): ReactNode {
  const { products, busy, outcome, buy, restore, retry } = useStorefront(onUnlocked);
  const isInvited = openJournalOf(useSetting('journals'))?.seat === 'partner' && area !== 'single';
  const legalLinks = useLegalLinks();
  const footer = (
    <Row justify="space-between" wrap gap="none">
      <Button label="Restore" variant="quiet" disabled={busy} onPress={restore} />
      <Button label="Not now" variant="quiet" onPress={onDismiss} />
    </Row>
  );

  return (
    <Screen onBack={false} gap="lg" centered footer={footer}>
      <Illustration icon="sparkles-outline" tone="lilac" />
      <Column gap="sm">
        <Text role="heading" variant="title" centered>
          Unlock Fondays
        </Text>
        <Text soft centered>
          {PITCH[area]}
        </Text>
      </Column>
      {isInvited && (
        <Notice message="Your partner's plan isn't active. If they renew, it reaches you once they open Fondays." />
      )}
      {outcome ? <Notice tone="cream" message={outcome} /> : null}
      {products === undefined && <Spinner label="Asking the store for prices" />}
      {products === 'unreachable' && (
        <Notice
          tone="danger"
          message="Can't reach the store"
          action={{ label: 'Retry', onPress: retry }}
        />
      )}
      {Array.isArray(products) && (
        <Column gap="sm">
          {products.map((product) => (
            <Offer key={product.id} product={product} onPress={() => busy || buy(product.id)} />
          ))}
        </Column>
      )}
      <Text variant="caption" soft centered>
        Subscriptions renew until you cancel them in the store. With or without one, everything you
        have saved stays yours to read and export.
      </Text>
      {legalLinks.length > 0 && (
        <Row justify="center" wrap gap="none">
          {legalLinks.map((link) => (
            <Button key={link.label} {...link} variant="quiet" compact />
          ))}
        </Row>
      )}
    </Screen>
  );
}

function Offer({ product, onPress }: { product: Product; onPress(): unknown }): ReactNode {
  const { name, terms, per, icon, tone } = PRODUCT_WORDS[product.id];
  const price = (
    <Column gap="none" align="flex-end">
      <Text variant="heading">{product.price}</Text>
      <Text variant="small" soft>
        {per}
      </Text>
    </Column>
  );
  return (
    <ListGroup>
      <ListRow
        title={name}
        detail={terms}
        icon={icon}
        tone={tone}
        trailing={price}
        onPress={onPress}
      />
    </ListGroup>
  );
}
