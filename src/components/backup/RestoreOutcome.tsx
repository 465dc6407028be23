import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { counted } from '@/domain/text';
import type { RestorePlan } from '@/state/backup/restorePlan';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { useGoHome } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';

function whatCameBack({ counts, vault }: RestorePlan): string {
  const photos = counts.photos + vault.length;
  const parts = [
    counts.records > 0 && counted(counts.records, 'record'),
    photos > 0 && counted(photos, 'photo'),
  ].filter(Boolean);
  return parts.length > 0 ? `${parts.join(' and ')} came back.` : 'Your journal is back.';
}

export function RestoreOutcome({ plan }: { plan: RestorePlan }): ReactNode {
  const footer = <Button label="Open your journal" onPress={useGoHome()} />;
  const words = plan.changesNothing
    ? { title: 'Nothing to restore', message: 'Everything in this backup is already here.' }
    : { title: 'Restored', message: whatCameBack(plan) };
  return (
    <Screen onBack={false} centered footer={footer}>
      <EmptyState icon="checkmark" tone="sage" {...words} />
      {plan.destinations.some(({ becomesPast }) => becomesPast) && (
        <ListGroup>
          <ListRow
            title="Past journals"
            detail="Read the restored journal there, or bring its records into an open one"
            icon="albums-outline"
            tone="cream"
            onPress={() => router.replace('/settings/past-journals')}
          />
        </ListGroup>
      )}
    </Screen>
  );
}
