import type { ReactNode } from 'react';
import type { DataOf } from '@/domain/records/kinds';
import { counted } from '@/domain/text';
import { useApp } from '@/state/hooks';
import { bringBack, type DeletedItem } from '@/state/recentlyDeleted';
import { useEntry } from '@/state/recordHooks';
import { Button, IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout';
import { useOverlays } from '@/ui/Overlays';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useAttempt } from '@/ui/useAttempt';
import { RecordExcerpt } from './RecordExcerpt';

const LAST_DAYS = 3;

interface DeletedCardProps {
  item: DeletedItem;
  /** Absent in a past journal, where nothing can be changed. */
  onRemove: (() => unknown) | undefined;
}

export function DeletedCard({ item, onRemove }: DeletedCardProps): ReactNode {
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
      <Row justify="space-between" gap="sm">
        <Text variant="caption" soft tone={daysLeft <= LAST_DAYS ? 'danger' : undefined}>
          {counted(daysLeft, 'day')} left
        </Text>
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
      {isReplaced && <Successor item={item} />}
    </Card>
  );
}

/** The version that stands in a replaced one's place, to compare it with. */
function Successor({ item }: { item: DeletedItem }): ReactNode {
  const { journalId, kind, id } = item.ref;
  const replaced = useApp().records.collection(journalId, kind).get(id)?.data;
  const { entry } = useEntry(
    journalId,
    item.kind,
    (replaced as DataOf<'replaced'> | null)?.recordId,
  );
  return (
    entry && (
      <Section title="Replaced by">
        <RecordExcerpt kind={item.kind} data={entry.data} inFull />
      </Section>
    )
  );
}
