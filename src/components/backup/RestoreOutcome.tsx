import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { counted, formatEntryCount } from '@/domain/text';
import { isEmptyPlan, type RestorePlan } from '@/state/backup/restorePlan';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { useGoHome } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';

function describeCounts({ entryCount, photoCount, vault }: RestorePlan): string {
  const totalPhotoCount = photoCount + vault.length;
  const parts = [
    entryCount > 0 && formatEntryCount(entryCount),
    totalPhotoCount > 0 && counted(totalPhotoCount, 'photo'),
  ].filter(Boolean);
  return parts.length > 0 ? `${parts.join(' and ')} came back.` : 'Your journal is back.';
}

export function RestoreOutcome({ plan }: { plan: RestorePlan }): ReactNode {
  const footer = <Button label="Open your journal" onPress={useGoHome()} />;
  const summary = isEmptyPlan(plan)
    ? { title: 'Nothing to restore', message: 'Everything in this backup is already here.' }
    : { title: 'Restored', message: describeCounts(plan) };
  return (
    <Screen onBack={false} centered footer={footer}>
      <EmptyState icon="checkmark" tone="sage" {...summary} />
      {plan.coupleJournals.some(({ becomesPast }) => becomesPast) && (
        <ListGroup>
          <ListRow
            title="Past journals"
            detail="Read the restored journal there, or bring its entries into an open one"
            icon="albums-outline"
            tone="cream"
            onPress={() => router.replace('/settings/past-journals')}
          />
        </ListGroup>
      )}
    </Screen>
  );
}
