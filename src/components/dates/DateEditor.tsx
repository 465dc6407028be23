import type { ReactNode } from 'react';
import { PERSONAL } from '@/domain/journals';
import { readAmount } from '@/domain/money/reading';
import { amountAsTyped } from '@/domain/money/writing';
import * as field from '@/domain/records/fields';
import { PROFILE_ID } from '@/domain/records/kinds';
import { useApp, useToday } from '@/state/hooks';
import { useEntry } from '@/state/recordHooks';
import { goBack } from '@/ui/navigation';
import { useOverlays } from '@/ui/Overlays';
import { RecordEditor } from '../editor/RecordEditor';
import { omitPersonName } from '../people/personValues';
import { MissingRecord } from '../records/MissingRecord';
import { DateFields, type DateValues } from './DateFields';

/** A date made from a plan starts with that plan's `from` id, person, date and place. */
type DateParams = { id?: string; personId?: string; from?: string; date?: string; place?: string };

export function DateEditor({ id, personId, from, date, place = '' }: DateParams): ReactNode {
  const { edits, services } = useApp();
  const { region } = services.system;
  const { toast } = useOverlays();
  const today = useToday();
  const { entry: profile, ...loading } = useEntry(PERSONAL, 'profile', PROFILE_ID);
  if (loading.status === 'loading') return <MissingRecord kind="dateLog" loading={loading} />;

  const blank: DateValues = {
    personId: personId ?? '',
    personName: '',
    date: field.day.safeParse(date).data ?? today,
    place,
    feeling: null,
    feelingTag: '',
    spent: '',
    currency: profile?.data.currency ?? region.currency,
    notes: '',
    photoIds: [],
  };

  async function finishPlan(planId: string): Promise<void> {
    await edits.revise([{ journalId: PERSONAL, kind: 'plan', id: planId }], (plan) =>
      plan?.deletedAt === null
        ? { data: { ...plan.data, status: 'done' }, deletedAt: null }
        : undefined,
    );
    toast('Added to your dates');
    goBack();
  }

  return (
    <RecordEditor
      kind="dateLog"
      journalId={PERSONAL}
      id={id}
      draftName={from ?? personId}
      toValues={(data): DateValues =>
        data
          ? {
              ...data,
              personName: '',
              feelingTag: data.feelingTag ?? '',
              spent: amountAsTyped(data.spent, region),
            }
          : blank
      }
      toInput={(values, reject) => {
        const { amount, problem } = readAmount(values.spent, values.currency, region);
        if (problem) reject('spent', problem);
        return {
          ...omitPersonName(values, reject),
          feelingTag: values.feelingTag.trim() || null,
          spent: amount,
        };
      }}
      onSaved={from ? () => finishPlan(from) : undefined}
    >
      {(form) => <DateFields form={form} />}
    </RecordEditor>
  );
}
