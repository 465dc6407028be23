import type { ReactNode } from 'react';
import { Problem } from '@/domain/problem';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';

/** Shown when the app can't open or a screen breaks. It needs nothing of the app to draw. */
export function FailureScreen({ error, retry }: { error: Error; retry(): unknown }): ReactNode {
  return (
    <Column role="main" fill justify="center" padding="xl">
      <EmptyState
        icon="bandage-outline"
        tone="cream"
        title="Something went wrong"
        message={error instanceof Problem ? error.message : 'Nothing in your journal was changed.'}
        action={{ label: 'Try again', onPress: retry }}
      />
    </Column>
  );
}
