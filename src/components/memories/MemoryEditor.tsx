import type { ReactNode } from 'react';
import * as field from '@/domain/records/fields';
import type { DataOf } from '@/domain/records/kinds';
import { useApp, useToday } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { DateField } from '@/ui/DateField';
import { goBack } from '@/ui/navigation';
import { useOverlays } from '@/ui/Overlays';
import { TextField } from '@/ui/TextField';
import { RecordEditor } from '../editor/RecordEditor';
import type { Fields } from '../editor/useFields';
import { PhotosField } from '../photos/PhotosField';
import { usePhotoDate } from './usePhotoDate';

/** A memory made from a plan or a bucket list item starts with that record's `from` id, title and date. */
type MemoryParams = { id?: string; from?: string; title?: string; date?: string };

export function MemoryEditor({ id, from, title = '', date }: MemoryParams): ReactNode {
  const { formats } = useApp();
  const { toast } = useOverlays();
  const journal = useJournal();
  const today = useToday();
  const startDay = field.day.safeParse(date).data ?? today;

  function closeEditor(_id: string, memory: DataOf<'memory'>): void {
    // The grid is sorted by date, so a new memory of an earlier day may land out of view.
    if (!id && memory.date < today) toast(`Saved under ${formats.day(memory.date)}`);
    goBack();
  }

  return (
    <RecordEditor
      kind="memory"
      journalId={journal.id}
      id={id}
      draftName={from}
      onSaved={closeEditor}
      toValues={(data) =>
        data ?? { title, date: startDay, note: '', photoIds: [], authorId: journal.seat }
      }
    >
      {(form) => <MemoryFields form={form} canUsePhotoDate={!id && !from} />}
    </RecordEditor>
  );
}

interface MemoryFieldsProps {
  form: Fields<DataOf<'memory'>>;
  canUsePhotoDate: boolean;
}

function MemoryFields({ form, canUsePhotoDate }: MemoryFieldsProps): ReactNode {
  const { dateField, applyCaptureDay } = usePhotoDate(form, canUsePhotoDate);
  return (
    <>
      <TextField label="Title" placeholder="What happened?" {...form.field('title')} />
      <DateField label="Date" {...dateField} />
      <TextField
        label="Note"
        placeholder="The part you want to remember"
        multiline
        {...form.field('note')}
      />
      <PhotosField form={form} onCaptureDay={applyCaptureDay} />
    </>
  );
}
