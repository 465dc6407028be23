import { useState, type ReactNode } from 'react';
import { MAX_TRIP_PHOTOS } from '@/domain/records/fields';
import { counted } from '@/domain/text';
import { tripLength } from '@/domain/trips';
import { useToday } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { DateField } from '@/ui/DateField';
import { TextField } from '@/ui/TextField';
import { RecordEditor } from '../editor/RecordEditor';
import type { Fields } from '../editor/useFields';
import { PhotosField } from '../photos/PhotosField';
import { PlacesField } from './PlacesField';
import { tripInput, tripValues, type TripValues } from './tripForm';

export function TripEditor({ id }: { id?: string }): ReactNode {
  const today = useToday();
  return (
    <RecordEditor
      kind="trip"
      journalId={useJournal().id}
      id={id}
      toValues={(trip) => tripValues(trip, today)}
      toInput={tripInput}
    >
      {(form) => (
        <>
          <TextField
            label="Title"
            placeholder="Where did you go?"
            autoFocus={!id}
            {...form.field('title')}
          />
          <TripDates form={form} isNew={!id} />
          <PlacesField form={form} />
          <PhotosField form={form} max={MAX_TRIP_PHOTOS} />
        </>
      )}
    </RecordEditor>
  );
}

function TripDates({ form, isNew }: { form: Fields<TripValues>; isNew: boolean }): ReactNode {
  const [start, end] = [form.field('startDate'), form.field('endDate')];
  // A new trip's end follows its start until it is set, so its picker opens on the right month.
  const [endFollows, setEndFollows] = useState(isNew && start.value === end.value);
  const length = tripLength(form.values);
  return (
    <>
      <DateField
        label="Start date"
        {...start}
        onChange={(day) => {
          start.onChange(day);
          if (endFollows) end.onChange(day);
        }}
      />
      <DateField
        label="End date"
        hint={length > 0 ? counted(length, 'day') : undefined}
        {...end}
        onChange={(day) => {
          setEndFollows(false);
          end.onChange(day);
        }}
      />
    </>
  );
}
