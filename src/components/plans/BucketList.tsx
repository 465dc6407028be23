import { useMemo, type ReactNode } from 'react';
import { splitBucketList } from '@/domain/plans';
import { formatCount } from '@/domain/text';
import { useJournal } from '@/state/journalHooks';
import { useEntries } from '@/state/recordHooks';
import { Card } from '@/ui/Card';
import { ListScreen } from '@/ui/ListScreen';
import { createSection } from '@/ui/listSections';
import { ProgressBar } from '@/ui/Progress';
import { Text } from '@/ui/Text';
import { addAction, KIND_LOOKS } from '../records/kindLooks';
import { BucketRow } from './BucketRow';

export function BucketList({ toolbar }: { toolbar: ReactNode }): ReactNode {
  const { id, readOnly } = useJournal();
  const { entries, ...loading } = useEntries(id, 'bucketItem');
  const { items, doneCount } = useMemo(() => {
    const { place, activity, done } = splitBucketList(entries);
    return {
      items: [
        ...createSection('Places to go', place),
        ...createSection('Things to do', activity),
        ...createSection('Done', done),
      ],
      doneCount: done.length,
    };
  }, [entries]);
  return (
    <ListScreen
      overline="One day"
      title="Plans"
      toolbar={toolbar}
      action={readOnly ? undefined : { ...addAction('bucketItem'), label: 'Add to bucket list' }}
      loading={loading}
      items={items}
      renderItem={(item) => <BucketRow item={item} />}
      lead={
        <Card>
          <Text variant="heading">
            {formatCount(doneCount)} of {formatCount(entries.length)}
            <Text soft> ticked off together</Text>
          </Text>
          <ProgressBar label="Bucket list progress" done={doneCount} total={entries.length} />
        </Card>
      }
      empty={{
        ...KIND_LOOKS.bucketItem,
        title: readOnly ? 'No bucket list here' : 'Start your bucket list',
        message: 'Places to go and things to do together, one day.',
      }}
    />
  );
}
