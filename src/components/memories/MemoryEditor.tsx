import type { ReactNode } from 'react';
import * as field from '@/domain/records/fields';
import { useToday } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { DateField } from '@/ui/DateField';
import { TextField } from '@/ui/TextField';
import { RecordEditor } from '../editor/RecordEditor';
import { PhotosField } from '../photos/PhotosField';

/** A memory made from a plan or a bucket list item starts with that record's `from` id, title and date. */
type MemoryParams = { id?: string; from?: string; title?: string; date?: string };

export function MemoryEditor({ id, from, title = '', date }: MemoryParams): ReactNode {
  const journal = useJournal();
  const today = useToday();
  const startDay = field.day.safeParse(date).data ?? today;
  return (
    <RecordEditor
      kind="memory"
      journalId={journal.id}
      id={id}
      draftName={from}
      toValues={(data) =>
        data ?? { title, date: startDay, note: '', photoIds: [], authorId: journal.seat }
      }
    >
      {(form) => (
        <>
          <TextField label="Title" placeholder="What happened?" {...form.field('title')} />
          <DateField label="Date" {...form.field('date')} />
          <TextField
            label="Note"
            placeholder="The part you want to remember"
            multiline
            {...form.field('note')}
          />
          <PhotosField form={form} />
        </>
      )}
    </RecordEditor>
  );
}
