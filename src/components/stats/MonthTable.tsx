import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { MonthCount } from '@/domain/stats/chart';
import { counted } from '@/domain/text';
import { useApp } from '@/state/hooks';
import { space } from '@/theme/tokens';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

/** The chart's text equivalent: a grid of months for each year, the latest year first. */
export function MonthTable({ months }: { months: readonly MonthCount[] }): ReactNode {
  const years = [...new Set(months.map(({ month }) => month.slice(0, 4)))].reverse();
  return years.map((year) => (
    <Column key={year} gap="none">
      <Text variant="strong">{year}</Text>
      <Row role="list" wrap gap="none">
        {months
          .filter(({ month }) => month.startsWith(year))
          .map((monthCount) => (
            <MonthCell key={monthCount.month} {...monthCount} />
          ))}
      </Row>
    </Column>
  ));
}

function MonthCell({ month, count }: MonthCount): ReactNode {
  const { formats } = useApp();
  const firstDay = `${month}-01`;
  return (
    <Column
      accessible
      role="listitem"
      aria-label={`${formats.month(firstDay)}, ${counted(count, 'date')}`}
      gap="none"
      style={styles.cell}
    >
      <Text variant="small" soft maxFontSizeMultiplier={1.3}>
        {formats.shortMonth(firstDay)}
      </Text>
      <Text variant="strong" soft={count === 0} maxFontSizeMultiplier={1.3}>
        {count}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ cell: { minWidth: '16.6%', paddingTop: space.sm } });
