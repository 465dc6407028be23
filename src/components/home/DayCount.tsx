import type { ReactNode } from 'react';
import { daysTogether, type Day } from '@/domain/days';
import { spanInWords } from '@/domain/span';
import { formatCount, pluralise } from '@/domain/text';
import { useApp, useToday } from '@/state/hooks';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

interface DayCountProps {
  startDate: Day;
  /** The day on which a past journal's count stopped. */
  endDate?: Day | undefined;
}

export function DayCount({ startDate, endDate }: DayCountProps): ReactNode {
  const { formats } = useApp();
  const today = useToday();
  const dayCount = daysTogether(startDate, endDate ?? today);
  const span = spanInWords(startDate, endDate ?? today);
  return (
    <Column gap="xxs">
      <Text variant={dayCount < 10_000 ? 'counter' : 'longCounter'}>
        {formatCount(dayCount)}
        <Text variant="figure">{` ${pluralise(dayCount, 'day')}`}</Text>
      </Text>
      {span ? <Text variant="strong">{span}</Text> : null}
      <Text variant="caption" soft>
        {endDate
          ? `${formats.day(startDate)} to ${formats.day(endDate)}`
          : `Together since ${formats.day(startDate)}`}
      </Text>
    </Column>
  );
}
