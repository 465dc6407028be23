import type { ReactNode } from 'react';
import { daysTogether } from '@/domain/days';
import { nameAt } from '@/domain/journals';
import type { Entry } from '@/domain/records/record';
import { formatCount } from '@/domain/text';
import { useApp } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { seatTone } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Column, Divider, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { Avatar } from '@/ui/tiles';
import { Gallery } from '../photos/Gallery';
import { RecordDetail } from '../records/RecordDetail';

export function MemoryDetail({ id }: { id: string }): ReactNode {
  return (
    <RecordDetail kind="memory" journalId={useJournal().id} id={id}>
      {(memory) => (
        <>
          <Gallery record={memory} part="cover" />
          <Story memory={memory} />
          <Gallery record={memory} part="others" />
        </>
      )}
    </RecordDetail>
  );
}

function Story({ memory }: { memory: Entry<'memory'> }): ReactNode {
  const { formats } = useApp();
  const { names, startDate } = useJournal().couple.data;
  const { title, date, note, authorId } = memory.data;
  const author = nameAt(names, authorId);
  return (
    <Card gap="lg">
      <Column gap="xs">
        <Text variant="overline" soft>
          {formats.day(date)}
        </Text>
        <Text role="heading" aria-level={2} variant="figure" selectable>
          {title}
        </Text>
      </Column>
      {note ? <Text selectable>{note}</Text> : null}
      <Divider />
      <Row gap="sm">
        <Avatar name={author} tone={seatTone[authorId]} size="small" />
        <Column fill>
          <Text variant="caption" soft numberOfLines={2}>
            Added by {author}
          </Text>
        </Column>
        {date >= startDate && <Chip label={`Day ${formatCount(daysTogether(startDate, date))}`} />}
      </Row>
    </Card>
  );
}
