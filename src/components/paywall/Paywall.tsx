import type { ReactNode } from 'react';
import type { Area } from '@/domain/entitlement';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { ListGroup } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Spinner } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useIsShortScreen } from '@/ui/useIsShortScreen';
import { ScenicPhotos } from '../onboarding/ScenicPhotos';
import { useLegalLinks } from '../settings/useLegalLinks';
import { PaywallMessage } from './PaywallMessage';
import { ProductRow } from './ProductRow';
import { useStorefront } from './useStorefront';

interface PaywallProps {
  area: Area;
  onDismiss(): unknown;
  onUnlocked?: () => unknown;
  /** An alternative to buying, shown under the products. */
  children?: ReactNode;
}

export function Paywall({ area, onDismiss, onUnlocked, children }: PaywallProps): ReactNode {
  const { products, busy, outcome, buy, restore, retry } = useStorefront(onUnlocked);
  const isShortScreen = useIsShortScreen();
  const footer = (
    <Row justify="space-between" wrap gap="none">
      <Button label="Restore" variant="quiet" disabled={busy} onPress={restore} />
      <Button label="Not now" variant="quiet" onPress={onDismiss} />
    </Row>
  );

  return (
    <Screen onBack={false} gap="lg" centered footer={footer}>
      <Column>
        {!isShortScreen && <ScenicPhotos scale={1} />}
        <Text role="heading" variant="title" centered>
          Unlock Fondays
        </Text>
        <PaywallMessage area={area} />
      </Column>
      {outcome ? <Notice tone="cream" message={outcome} /> : null}
      <Column gap="xs">
        {products === undefined && <Spinner label="Asking the store for prices" />}
        {products === 'unreachable' && (
          <Notice
            tone="danger"
            message="Can't reach the store"
            action={{ label: 'Retry', onPress: retry }}
          />
        )}
        {Array.isArray(products) && (
          <ListGroup>
            {products.map((product) => (
              <ProductRow
                key={product.id}
                product={product}
                onPress={() => busy || buy(product.id)}
              />
            ))}
          </ListGroup>
        )}
        {children}
      </Column>
      <LegalNotice />
    </Screen>
  );
}

function LegalNotice(): ReactNode {
  const legalLinks = useLegalLinks();
  return (
    <Column gap="none">
      <Text variant="caption" soft centered>
        Subscriptions renew until you cancel them in the store. What you have saved is always yours
        to read, edit and export.
      </Text>
      <Row justify="center" wrap gap="none">
        {legalLinks.map((link) => (
          <Button key={link.label} {...link} variant="quiet" compact />
        ))}
      </Row>
    </Column>
  );
}
