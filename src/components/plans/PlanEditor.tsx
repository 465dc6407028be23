import type { ReactNode } from 'react';
import { plusDays } from '@/domain/days';
import { PERSONAL } from '@/domain/journals';
import { readStart, shownStart, UNTITLED_PLAN } from '@/domain/plans';
import type { DataOf } from '@/domain/records/kinds';
import { useToday } from '@/state/hooks';
import { useModeJournal } from '@/state/journalHooks';
import { DateField } from '@/ui/DateField';
import { TextField } from '@/ui/TextField';
import { RecordEditor } from '../editor/RecordEditor';
import type { ToInput } from '../editor/useFields';
import { PersonField } from '../people/PersonField';
import { omitPersonName } from '../people/personValues';

const USUAL_TIME = '19:00';

export function PlanEditor({ id, personId = '' }: { id?: string; personId?: string }): ReactNode {
  const journalId = useModeJournal().id;
  const isSingle = journalId === PERSONAL;
  const tomorrow = plusDays(useToday(), 1);
  const fallbackTitle = isSingle ? UNTITLED_PLAN : '';

  function toValues(data: DataOf<'plan'> | undefined) {
    const shown = data && shownStart(data.startsAt);
    return {
      title: data && data.title !== fallbackTitle ? data.title : '',
      personId: data?.personId ?? personId,
      personName: '',
      date: shown?.date ?? tomorrow,
      time: shown?.time ?? USUAL_TIME,
      shown,
      place: data?.place ?? '',
      note: data?.note ?? '',
      status: data?.status,
    };
  }

  const toInput: ToInput<ReturnType<typeof toValues>> = (values, reject) => {
    const { date, time, shown, ...plan } = omitPersonName(values, reject);
    const start = readStart({ date, time }, shown);
    if (typeof start !== 'string') reject(start.field, start.problem);
    if (isSingle && !plan.personId) reject('personId', "Choose who it's with");
    return {
      ...plan,
      title: plan.title.trim() || fallbackTitle,
      personId: isSingle ? plan.personId : null,
      startsAt: start,
    };
  };

  return (
    <RecordEditor
      kind="plan"
      journalId={journalId}
      id={id}
      draftName={personId || undefined}
      toValues={toValues}
      toInput={toInput}
    >
      {(form) => (
        <>
          {isSingle ? (
            <PersonField form={form} />
          ) : (
            <TextField
              label="Title"
              placeholder="What's the plan?"
              autoFocus={!id}
              {...form.field('title')}
            />
          )}
          <DateField label="Date" {...form.field('date')} />
          <DateField label="Time" mode="time" {...form.field('time')} />
          <TextField label="Place" placeholder="Where to?" {...form.field('place')} />
          {isSingle && (
            <TextField
              label="Title"
              placeholder={UNTITLED_PLAN}
              hint="Optional. Your calendar shows this, not their name."
              {...form.field('title')}
            />
          )}
          <TextField
            label="Note"
            placeholder="Anything to book or bring"
            multiline
            {...form.field('note')}
          />
        </>
      )}
    </RecordEditor>
  );
}
