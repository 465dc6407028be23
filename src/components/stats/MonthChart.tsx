import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMonthIndex, type Day } from '@/domain/days';
import { axisTop, labelStep, type MonthCount } from '@/domain/stats/chart';
import { rangeName } from '@/domain/stats/range';
import { counted, formatCount } from '@/domain/text';
import { useApp } from '@/state/hooks';
import { useTheme } from '@/theme/useTheme';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { Drawing, type Compose } from '../drawing/Drawing';
import { MonthTable } from './MonthTable';
import { PLOT } from './plot';

type Months = { months: readonly MonthCount[] };

interface MonthChartProps extends Months {
  /** Months after this day are not plotted. */
  lastDay: Day;
}

export function MonthChart({ months, lastDay }: MonthChartProps): ReactNode {
  const [asText, setAsText] = useState(false);
  // Future months stay on the axis, but plotting them as zero would look like a decline.
  const points = useMemo(() => months.filter(({ month }) => month <= lastDay), [months, lastDay]);
  const toggle = {
    label: asText ? 'Show chart' : 'Show as text',
    onPress: () => setAsText(!asText),
  };
  return (
    <Section title="Dates per month" action={toggle}>
      <Card gap="lg">
        {asText ? <MonthTable months={points} /> : <LineChart months={months} points={points} />}
      </Card>
    </Section>
  );
}

interface LineChartProps extends Months {
  /** The leading part of `months` that is plotted. */
  points: readonly MonthCount[];
}

function LineChart({ months, points }: LineChartProps): ReactNode {
  const { formats } = useApp();
  const theme = useTheme();
  const top = axisTop(points);
  const monthCount = months.length;
  const compose = useCallback<Compose>(
    ({ artwork, width }) => {
      const counts = points.map(({ count }) => count);
      return artwork.lineScene({ counts, monthCount, top, width, theme });
    },
    [points, monthCount, top, theme],
  );
  const busiest = points.reduce((most, month) => (month.count >= most.count ? month : most));
  const peak = `Busiest: ${rangeName(busiest.month, formats)}, ${counted(busiest.count, 'date')}`;
  return (
    <Column gap="xs">
      <AxisLabel text="Dates" />
      <Row align="flex-start" gap="sm">
        <Column justify="space-between" align="flex-end" style={styles.plot}>
          {[top, top / 2, 0].map((count) => (
            <AxisLabel key={count} text={formatCount(count)} />
          ))}
        </Column>
        <Column fill gap="none">
          <Drawing
            label={`Line chart of dates over ${counted(points.length, 'month')}. ${peak}`}
            compose={compose}
            style={styles.plot}
          />
          <TimeAxis months={months} />
        </Column>
      </Row>
      <Text variant="caption" soft>
        {peak}
      </Text>
    </Column>
  );
}

function TimeAxis({ months }: Months): ReactNode {
  const { formats } = useApp();
  const step = labelStep(months.length);
  const ticks = months
    .map(({ month }, index) => ({ month, share: index / (months.length - 1) }))
    .filter(({ month }) => getMonthIndex(month) % step === 0);
  return (
    <View style={styles.timeAxis}>
      {ticks.map(({ month, share }, index) => (
        <View key={month} style={[styles.tick, { left: `${100 * share}%` }]}>
          {step < 12 && <AxisLabel text={formats.shortMonth(`${month}-01`)} />}
          {(index === 0 || month.endsWith('-01')) && <AxisLabel text={month.slice(0, 4)} />}
        </View>
      ))}
    </View>
  );
}

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <Text aria-hidden variant="small" soft maxFontSizeMultiplier={1.15}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT.height },
  timeAxis: { height: 38, marginHorizontal: PLOT.inset },
  tick: { position: 'absolute', width: 40, marginLeft: -20, alignItems: 'center' },
});
