import type { ReactNode } from 'react';
import type { DataOf } from '@/domain/records/kinds';
import { useNow, useToday } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { useEntry } from '@/state/recordHooks';
import { Choices } from '@/ui/Choices';
import { ListGroup, ToggleRow } from '@/ui/ListRow';
import { goBack } from '@/ui/navigation';
import { TextField } from '@/ui/TextField';
import { RecordEditor } from '../editor/RecordEditor';
import { BUCKET_CATEGORIES } from './bucketCategories';
import { useMemoryOffer } from './useMemoryOffer';

const NEW_ITEM: DataOf<'bucketItem'> = { title: '', kind: 'place', done: false, doneAt: null };

export function BucketItemEditor({ id }: { id?: string }): ReactNode {
  const journalId = useJournal().id;
  const now = useNow();
  const today = useToday();
  const offerMemory = useMemoryOffer();
  const wasDone = useEntry(journalId, 'bucketItem', id).entry?.data.done;
  return (
    <RecordEditor
      kind="bucketItem"
      journalId={journalId}
      id={id}
      title={id ? 'Edit item' : 'New item'}
      deletable
      toValues={(data) => data ?? NEW_ITEM}
      toInput={(item) => ({ ...item, doneAt: item.done ? (item.doneAt ?? now) : null })}
      onSaved={(from, { title, done }) => {
        goBack();
        if (done && !wasDone) void offerMemory({ from, title, date: today });
      }}
    >
      {(form) => (
        <>
          <TextField
            label="Title"
            placeholder="Somewhere to go, something to try"
            autoFocus={!id}
            {...form.field('title')}
          />
          <Choices
            label="Category"
            options={Object.values(BUCKET_CATEGORIES)}
            {...form.field('kind')}
          />
          <ListGroup>
            <ToggleRow title="Done" icon="checkmark" tone="sage" {...form.field('done')} />
          </ListGroup>
        </>
      )}
    </RecordEditor>
  );
}
