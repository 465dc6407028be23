import type { ReactNode } from 'react';
import { localDay } from '@/domain/days';
import { useApp, useEntitlement, useSetting } from '@/state/hooks';
import { EmptyState } from '@/ui/EmptyState';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { useAttempt } from '@/ui/useAttempt';
import { Paywall } from '../paywall/Paywall';
import { planName } from '../paywall/products';
import { LegalLinks } from './LegalLinks';

export function Subscription(): ReactNode {
  const { services, formats } = useApp();
  const area = useSetting('mode') ?? 'couple';
  const entitlement = useEntitlement(area);
  const { run } = useAttempt();
  if (!entitlement.active) return <Paywall area={area} onDismiss={goBack} />;

  const { product, expiresAt } = entitlement;
  const manage = {
    label: 'Manage subscription',
    onPress: () => run(() => services.system.openUrl(services.build.manageSubscriptionUrl)),
  };
  const terms =
    product === 'shared'
      ? {
          message:
            'It covers Couple mode and the vault while you are linked and their plan is active.',
        }
      : expiresAt
        ? {
            message: `Paid until ${formats.day(localDay(expiresAt))}. Change or cancel it in the store.`,
            action: manage,
          }
        : { message: 'Fondays is yours for good. Thank you.' };
  return (
    <Screen title="Subscription" centered>
      <EmptyState icon="sparkles-outline" tone="cream" title={planName(entitlement)} {...terms} />
      <LegalLinks />
    </Screen>
  );
}
