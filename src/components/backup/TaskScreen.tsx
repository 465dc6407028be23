import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ProgressBar } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import type { Progress } from './useLongTask';

export function TaskScreen({
  title,
  done,
  total,
  onStop,
}: Progress & { onStop(): void }): ReactNode {
  return (
    <Screen
      onBack={false}
      centered
      footer={<Button label="Stop" variant="quiet" onPress={onStop} />}
    >
      <EmptyState
        icon="archive-outline"
        tone="lilac"
        title={title}
        message="Keep Fondays open. Years of photos can take a few minutes."
      />
      <ProgressBar label={title} done={done} total={total} />
    </Screen>
  );
}
