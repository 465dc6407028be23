import type { ReactNode } from 'react';
import type { MonthCount } from '@/domain/stats/chart';
import { useApp } from '@/state/hooks';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

/** Every point of the chart in words, the latest year first. */
export function MonthTable({ months }: { months: readonly MonthCount[] }): ReactNode {
  const { formats } = useApp();
  const years = new Map<string, string[]>();
  for (const { month, count } of months) {
    const year = month.slice(0, 4);
    const words = `${formats.shortMonth(`${month}-01`)}:\u00a0${count}`;
    years.set(year, [...(years.get(year) ?? []), words]);
  }
  return [...years].reverse().map(([year, counts]) => (
    <Column key={year} accessible gap="xxs">
      <Text variant="strong">{year}</Text>
      <Text soft>{counts.join(', ')}</Text>
    </Column>
  ));
}
