import { useCallback, useMemo, type ReactNode } from 'react';
import { DAYS_KEPT_AFTER_DELETION, getRecordKey } from '@/domain/records/record';
import { counted } from '@/domain/text';
import { useApp } from '@/state/hooks';
import { useModeJournal } from '@/state/journalHooks';
import { useRecordsQuery } from '@/state/queryHooks';
import { listRecentlyDeleted, removeForGood, type DeletedItem } from '@/state/recentlyDeleted';
import { IconButton } from '@/ui/Button';
import { ListScreen } from '@/ui/ListScreen';
import { createSection } from '@/ui/listSections';
import { useOverlays } from '@/ui/Overlays';
import { useAttempt } from '@/ui/useAttempt';
import { useLink } from '../partner/useLink';
import { DeletedCard } from './DeletedCard';

export function RecentlyDeleted(): ReactNode {
  const app = useApp();
  const { id, readOnly } = useModeJournal();
  const remove = useRemoveForGood(id);
  const { value, loading } = useRecordsQuery(
    useCallback(() => listRecentlyDeleted(app, id), [app, id]),
  );
  const items = useMemo(() => {
    const all = value?.map((item) => ({ ...item, id: getRecordKey(item.ref) })) ?? [];
    const causedBy = (cause: DeletedItem['cause']) => all.filter((item) => item.cause === cause);
    return [
      ...createSection('Replaced versions', causedBy('replaced')),
      ...createSection('Deleted', causedBy('deleted')),
    ];
  }, [value]);

  return (
    <ListScreen
      title="Recently deleted"
      buttons={
        !readOnly &&
        value &&
        value.length > 1 && (
          <IconButton label="Remove all" icon="trash-outline" onPress={() => remove(value)} />
        )
      }
      loading={loading}
      items={items}
      renderItem={(item) => (
        <DeletedCard item={item} onRemove={readOnly ? undefined : () => remove([item])} />
      )}
      empty={{
        icon: 'arrow-undo-outline',
        tone: 'sage',
        title: 'Nothing to bring back',
        message: `What you delete waits here for ${DAYS_KEPT_AFTER_DELETION} days. So does the earlier version when two edits cross.`,
      }}
    />
  );
}

function useRemoveForGood(journalId: string): (items: readonly DeletedItem[]) => Promise<void> {
  const app = useApp();
  const { ask } = useOverlays();
  const { run } = useAttempt();
  const link = useLink();
  const isShared = link?.id === journalId && link.linkState === 'linked';
  return async (items) => {
    const isSure = await ask({
      title: `Remove ${items.length > 1 ? counted(items.length, 'item') : 'this'} for good?`,
      message: `${isShared ? 'Neither of you will' : "You won't"} be able to bring back the words or the photos.`,
      answers: [{ value: true, label: 'Remove for good', variant: 'danger' }],
    });
    const refs = items.map(({ ref }) => ref);
    if (isSure) await run(() => removeForGood(app, refs));
  };
}
