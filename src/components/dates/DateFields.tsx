import { useMemo, type ReactNode } from 'react';
import type { Feeling } from '@/domain/feelings';
import { PERSONAL } from '@/domain/journals';
import { formatMoney } from '@/domain/money/writing';
import type { DataOf } from '@/domain/records/kinds';
import { useApp } from '@/state/hooks';
import { useEntries } from '@/state/recordHooks';
import { DateField } from '@/ui/DateField';
import { TextField } from '@/ui/TextField';
import type { Fields } from '../editor/useFields';
import { PersonField } from '../people/PersonField';
import type { PersonValues } from '../people/personValues';
import { PhotosField } from '../photos/PhotosField';
import { CurrencyField } from './CurrencyField';
import { FeelingField } from './FeelingField';
import { SuggestingField } from './SuggestingField';

/** `spent` is the amount as typed. */
export interface DateValues
  extends Omit<DataOf<'dateLog'>, 'feeling' | 'feelingTag'>, PersonValues {
  feeling: Feeling | null;
  feelingTag: string;
}

const DEFAULT_TAGS = ['Butterflies', 'Relaxed', 'No spark', 'Playful', 'Curious', 'Nervous'];
/** Suggestions come from this many of the latest dates, which bounds the work of a keystroke. */
const RECENT_DATE_COUNT = 500;

export function DateFields({ form }: { form: Fields<DateValues> }): ReactNode {
  const { locale } = useApp().services.system.region;
  const { entries } = useEntries(PERSONAL, 'dateLog');
  const recentValues = useMemo(() => {
    const recentDates = entries.slice(0, RECENT_DATE_COUNT);
    return {
      places: recentDates.map(({ data }) => data.place),
      tags: recentDates.map(({ data }) => data.feelingTag ?? '').concat(DEFAULT_TAGS),
    };
  }, [entries]);
  return (
    <>
      <PersonField form={form} />
      <DateField label="Date" {...form.field('date')} />
      <SuggestingField
        label="Place"
        placeholder="Where did you go?"
        earlier={recentValues.places}
        {...form.field('place')}
      />
      <FeelingField label="Feeling" {...form.field('feeling')} />
      <SuggestingField
        label="Emotion tag"
        placeholder="A word for it, if you like"
        earlier={recentValues.tags}
        {...form.field('feelingTag')}
      />
      <TextField
        label="Amount spent"
        placeholder={formatMoney({ amount: '0', currency: form.values.currency }, locale)}
        inputMode="decimal"
        {...form.field('spent')}
      />
      <CurrencyField {...form.field('currency')} />
      <TextField label="Notes" placeholder="How did it go?" multiline {...form.field('notes')} />
      <PhotosField form={form} />
    </>
  );
}
