import { useCallback, useMemo, type ReactNode } from 'react';
import { DAYS_KEPT_AFTER_DELETION } from '@/domain/records/record';
import { counted } from '@/domain/text';
import { keyOf } from '@/services/sync/outbox';
import { useApp } from '@/state/hooks';
import { useModeJournal } from '@/state/journalHooks';
import {
  bringBack,
  listRecentlyDeleted,
  removeForGood,
  type DeletedItem,
} from '@/state/recentlyDeleted';
import { Button, IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Row } from '@/ui/layout';
import { ListScreen, titled } from '@/ui/ListScreen';
import { useOverlays } from '@/ui/Overlays';
import { Text } from '@/ui/Text';
import { useAttempt } from '@/ui/useAttempt';
import { useFromRecords } from '../account/useFetched';
import { useLink } from '../partner/useLink';
import { RecordExcerpt } from './RecordExcerpt';

const LAST_DAYS = 3;

export function RecentlyDeleted(): ReactNode {
  const app = useApp();
  const { id, readOnly } = useModeJournal();
  const remove = useRemoveForGood(id);
  const { value, failure, refresh } = useFromRecords(
    useCallback(() => listRecentlyDeleted(app, id), [app, id]),
  );
  const items = useMemo(() => {
    const all = value?.map((item) => ({ ...item, id: keyOf(item.ref) })) ?? [];
    const causedBy = (cause: DeletedItem['cause']) => all.filter((item) => item.cause === cause);
    return [
      ...titled('Replaced versions', causedBy('replaced')),
      ...titled('Deleted', causedBy('deleted')),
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
      loading={{ status: failure ? 'failed' : value ? 'ready' : 'loading', retry: refresh }}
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

interface DeletedCardProps {
  item: DeletedItem;
  /** Absent in a past journal, where nothing can be changed. */
  onRemove: (() => unknown) | undefined;
}

function DeletedCard({ item, onRemove }: DeletedCardProps): ReactNode {
  const app = useApp();
  const { toast } = useOverlays();
  const { run } = useAttempt();
  const { ref, kind, data, daysLeft } = item;
  const isReplaced = item.cause === 'replaced';
  const restore = () =>
    run(async () => {
      await bringBack(app, ref);
      toast(isReplaced ? 'Brought back. The other version is kept here.' : 'Brought back');
    });
  return (
    <Card padding="lg">
      <RecordExcerpt kind={kind} data={data} inFull={isReplaced} />
      {isReplaced && (
        <Text variant="caption" soft>
          Two edits crossed, and the other one took the place of this.
        </Text>
      )}
      <Row justify="space-between" wrap gap="sm">
        <Chip
          label={`${counted(daysLeft, 'day')} left`}
          tone={daysLeft <= LAST_DAYS ? 'danger' : 'neutral'}
        />
        {onRemove && (
          <Row gap="sm">
            <Button label="Bring back" variant="secondary" compact onPress={restore} />
            <IconButton
              label="Remove for good"
              icon="trash-outline"
              variant="danger"
              onPress={onRemove}
            />
          </Row>
        )}
      </Row>
    </Card>
  );
}
