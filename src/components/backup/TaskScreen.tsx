import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ProgressBar } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import { VaultGate } from '../vault/VaultGate';
import type { TaskProgress } from './useLongTask';

interface TaskScreenProps extends TaskProgress {
  onStop(): void;
}

export function TaskScreen({ title, needsVault, done, total, onStop }: TaskScreenProps): ReactNode {
  const screen = (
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
  return needsVault ? <VaultGate onBack={onStop}>{screen}</VaultGate> : screen;
}
