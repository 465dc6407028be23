import type { ReactNode } from 'react';
import * as z from 'zod';
import { nameAt, otherSeat, type Seat } from '@/domain/journals';
import * as field from '@/domain/records/fields';
import type { DataOf } from '@/domain/records/kinds';
import { useToday } from '@/state/hooks';
import { DateField } from '@/ui/DateField';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { SubmitButton } from '../editor/SubmitButton';
import { useFields } from '../editor/useFields';
import { CounterCard } from '../home/CounterCard';
import { DayCount } from '../home/DayCount';

type CoupleBasics = Pick<DataOf<'couple'>, 'startDate' | 'names'>;

interface CoupleFormProps {
  title: string;
  submitLabel: string;
  seat: Seat;
  initial: CoupleBasics;
  onSubmit(couple: CoupleBasics): Promise<unknown>;
}

/** The start date and both names under a preview of the counter, for set-up and for Settings. */
export function CoupleForm({
  title,
  submitLabel,
  seat,
  initial,
  onSubmit,
}: CoupleFormProps): ReactNode {
  const today = useToday();
  const orderBySeat = (own: string, other: string): [string, string] =>
    seat === 'owner' ? [own, other] : [other, own];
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
      onSubmit({ startDate, names: orderBySeat(own, other) }),
  });
  const startDate = form.field('startDate');
  const previewNames = orderBySeat(
    form.values.own.trim() || 'Me',
    form.values.other.trim() || 'You',
  );

  return (
    <Screen title={title} gap="lg" footer={<SubmitButton label={submitLabel} form={form} />}>
      <CounterCard names={previewNames}>
        {startDate.value && !startDate.error ? (
          <DayCount startDate={startDate.value} />
        ) : (
          <UnknownDayCount />
        )}
      </CounterCard>
      <DateField label="Start date" max={today} hint="It counts as day 1." {...startDate} />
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

function UnknownDayCount(): ReactNode {
  return (
    <>
      <Text aria-hidden variant="counter">
        ?<Text variant="figure"> days</Text>
      </Text>
      <Text variant="caption" soft>
        When did it all begin?
      </Text>
    </>
  );
}
