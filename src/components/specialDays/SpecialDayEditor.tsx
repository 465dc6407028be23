import type { ReactNode } from 'react';
import { useToday } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { DateField } from '@/ui/DateField';
import { ListGroup, ToggleRow } from '@/ui/ListRow';
import { TextField } from '@/ui/TextField';
import { RecordEditor } from '../editor/RecordEditor';

export function SpecialDayEditor({ id }: { id?: string }): ReactNode {
  const today = useToday();
  return (
    <RecordEditor
      kind="specialDay"
      journalId={useJournal().id}
      id={id}
      deletable
      toValues={(data) => data ?? { title: '', date: today, repeatsYearly: true }}
    >
      {(form) => (
        <>
          <TextField
            label="Title"
            placeholder="A birthday, a first kiss"
            {...form.field('title')}
          />
          <DateField label="Date" {...form.field('date')} />
          <ListGroup>
            <ToggleRow
              title="Repeats every year"
              icon="repeat-outline"
              {...form.field('repeatsYearly')}
            />
          </ListGroup>
        </>
      )}
    </RecordEditor>
  );
}
