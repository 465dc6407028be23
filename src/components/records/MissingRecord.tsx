import type { ReactNode } from 'react';
import { rulesOf, type Kind } from '@/domain/records/kinds';
import { DAYS_KEPT_AFTER_DELETION } from '@/domain/records/record';
import type { Loading } from '@/state/recordHooks';
import { EmptyState } from '@/ui/EmptyState';
import { LoadState } from '@/ui/LoadState';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';

/** The screen of a record that is still loading, can't be read, or is gone. */
export function MissingRecord({ kind, loading }: { kind: Kind; loading: Loading }): ReactNode {
  return (
    <Screen centered>
      <LoadState {...loading} />
      {loading.status === 'ready' && (
        <EmptyState
          icon="leaf-outline"
          tone="sage"
          title={`This ${rulesOf(kind).noun} is gone`}
          message={`Deleted entries wait under Recently deleted in Settings for ${DAYS_KEPT_AFTER_DELETION} days.`}
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
    </Screen>
  );
}
