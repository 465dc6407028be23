import { useMemo, type ReactNode } from 'react';
import type { Feeling } from '@/domain/feelings';
import { PERSONAL } from '@/domain/journals';
import type { DataOf } from '@/domain/records/kinds';
import { useEntries } from '@/state/recordHooks';
import { DateField } from '@/ui/DateField';
import { TextField } from '@/ui/TextField';
import type { Fields } from '../editor/useFields';
import { PersonField } from '../people/PersonField';
import { PhotosField } from '../photos/PhotosField';
import { CurrencyField } from './CurrencyField';
import { FeelingField } from './FeelingField';
import { SuggestingField } from './SuggestingField';

/** `spent` is the amount as typed. */
export interface DateValues extends Omit<DataOf<'dateLog'>, 'feeling' | 'feelingTag'> {
  feeling: Feeling | null;
  feelingTag: string;
}

const FIRST_TAGS = ['Butterflies', 'Relaxed', 'No spark', 'Playful', 'Curious', 'Nervous'];

export function DateFields({ form }: { form: Fields<DateValues> }): ReactNode {
  const { entries } = useEntries(PERSONAL, 'dateLog');
  const earlier = useMemo(
    () => ({
      places: entries.map(({ data }) => data.place),
      tags: entries.map(({ data }) => data.feelingTag ?? '').concat(FIRST_TAGS),
    }),
    [entries],
  );
  return (
    <>
      <PersonField label="With" beforeSubmit={form.beforeSubmit} {...form.field('personId')} />
      <DateField label="Date" {...form.field('date')} />
      <SuggestingField
        label="Place"
        placeholder="Where did you go?"
        earlier={earlier.places}
        {...form.field('place')}
      />
      <FeelingField label="Feeling" {...form.field('feeling')} />
      <SuggestingField
        label="Emotion tag"
        placeholder="A word for it, if you like"
        earlier={earlier.tags}
        {...form.field('feelingTag')}
      />
      <TextField
        label="Amount spent"
        placeholder="0"
        inputMode="decimal"
        {...form.field('spent')}
      />
      <CurrencyField {...form.field('currency')} />
      <TextField label="Notes" placeholder="How did it go?" multiline {...form.field('notes')} />
      <PhotosField form={form} />
    </>
  );
}
