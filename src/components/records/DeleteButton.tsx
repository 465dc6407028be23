import type { ReactNode } from 'react';
import { rulesOf, type Kind } from '@/domain/records/kinds';
import type { RecordRef } from '@/domain/records/record';
import { capitalised } from '@/domain/text';
import { IconButton } from '@/ui/Button';
import { goBack } from '@/ui/navigation';
import { useRemove } from './useRemove';

/** Deletes the record on screen and goes back. It doesn't ask, because Undo follows. */
export function DeleteButton({ record }: { record: RecordRef & { kind: Kind } }): ReactNode {
  const remove = useRemove();
  async function removeAndLeave(): Promise<void> {
    if (await remove([record], `${capitalised(rulesOf(record.kind).noun)} deleted`)) goBack();
  }
  return <IconButton label="Delete" icon="trash-outline" onPress={removeAndLeave} />;
}
