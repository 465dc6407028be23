import type { ReactNode } from 'react';
import * as z from 'zod';
import { daysTogether } from '@/domain/days';
import { nameAt, otherSeat, type Seat } from '@/domain/journals';
import * as field from '@/domain/records/fields';
import type { DataOf } from '@/domain/records/kinds';
import { useToday } from '@/state/hooks';
import { DateField } from '@/ui/DateField';
import { Screen } from '@/ui/Screen';
import { TextField } from '@/ui/TextField';
import { SubmitButton } from '../editor/SubmitButton';
import { useFields } from '../editor/useFields';

type CoupleBasics = Pick<DataOf<'couple'>, 'startDate' | 'names'>;

interface CoupleFormProps {
  title: string;
  submitLabel: string;
  seat: Seat;
  initial: CoupleBasics;
  onSubmit(couple: CoupleBasics): Promise<unknown>;
  children?: ReactNode;
}

/** The start date and both names, for set-up and for Settings. */
export function CoupleForm({
  title,
  submitLabel,
  seat,
  initial,
  onSubmit,
  children,
}: CoupleFormProps): ReactNode {
  const today = useToday();
  const form = useFields({
    initial: {
      startDate: initial.startDate,
      own: nameAt(initial.names, seat),
      other: nameAt(initial.names, otherSeat(seat)),
    },
    schema: z.object({
      // A partner further east may have set a day that has not begun here.
      startDate: field.day.refine(
        (day) => day <= today || day === initial.startDate,
        "The start date can't be in the future",
      ),
      own: field.name,
      other: field.name,
    }),
    onSubmit: ({ startDate, own, other }) =>
      onSubmit({ startDate, names: seat === 'owner' ? [own, other] : [other, own] }),
  });
  const { startDate } = form.values;
  const hint = startDate
    ? `That makes today day ${daysTogether(startDate, today).toLocaleString('en')}.`
    : 'The day you count from.';

  return (
    <Screen title={title} gap="lg" footer={<SubmitButton label={submitLabel} form={form} />}>
      {children}
      <DateField label="Start date" max={today} hint={hint} {...form.field('startDate')} />
      <TextField
        label="Your name"
        autoCapitalize="words"
        autoComplete="given-name"
        {...form.field('own')}
      />
      <TextField
        label="Partner's name"
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={form.submit}
        {...form.field('other')}
      />
    </Screen>
  );
}
