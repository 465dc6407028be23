import type { ReactNode } from 'react';
import { PERSONAL } from '@/domain/journals';
import type { DataOf } from '@/domain/records/kinds';
import { PickerField } from '@/ui/PickerField';
import { TextField } from '@/ui/TextField';
import { RecordEditor } from '../editor/RecordEditor';
import { PhotosField } from '../photos/PhotosField';
import { STATUS_OPTIONS } from './statuses';

export function PersonEditor({ id, name = '' }: { id?: string; name?: string }): ReactNode {
  const blank: DataOf<'person'> = { name, metVia: '', status: 'seeing', notes: '', photoIds: [] };
  return (
    <RecordEditor kind="person" journalId={PERSONAL} id={id} toValues={(data) => data ?? blank}>
      {(form) => (
        <>
          <TextField
            label="Name or nickname"
            autoCapitalize="words"
            autoComplete="off"
            autoFocus={!id}
            {...form.field('name')}
          />
          <TextField
            label="Where you met"
            placeholder="An app, a party, the queue for coffee"
            {...form.field('metVia')}
          />
          <PickerField label="Status" options={STATUS_OPTIONS} {...form.field('status')} />
          <TextField
            label="Notes"
            placeholder="What they love, what made you laugh"
            multiline
            {...form.field('notes')}
          />
          <PhotosField form={form} />
        </>
      )}
    </RecordEditor>
  );
}
