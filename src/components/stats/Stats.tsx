import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { datesPerMonth } from '@/domain/stats/chart';
import { ALL_TIME } from '@/domain/stats/range';
import { LoadState } from '@/ui/LoadState';
import { Screen } from '@/ui/Screen';
import { EmptyRange } from './EmptyRange';
import { MonthChart } from './MonthChart';
import { RangePicker } from './RangePicker';
import { Overview, SpendingSection, TopPlaces } from './sections';
import { useSummary } from './useSummary';

export function Stats(): ReactNode {
  const [range, setRange] = useState(ALL_TIME);
  const { summary, dates, bounds, loading } = useSummary(range);
  const months = useMemo(() => datesPerMonth(dates, range, bounds), [dates, range, bounds]);
  const hasFigures = summary.dates > 0;
  const canChooseRange = dates.length > 0 || range !== ALL_TIME;
  const openRecap = () => router.navigate({ pathname: '/recap', params: { range } });
  return (
    <Screen
      overline="Looking back"
      title="Stats"
      gap="sm"
      toolbar={canChooseRange && <RangePicker range={range} bounds={bounds} onChange={setRange} />}
      centered={!hasFigures}
    >
      <LoadState {...loading} />
      {hasFigures ? (
        <>
          <Overview {...summary} onRecap={openRecap} />
          <MonthChart months={months} lastDay={bounds[1]} />
          <SpendingSection {...summary} />
          <TopPlaces {...summary} />
        </>
      ) : (
        loading.status === 'ready' && <EmptyRange range={range} onChange={setRange} />
      )}
    </Screen>
  );
}
