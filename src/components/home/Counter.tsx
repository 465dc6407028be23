import type { ReactNode } from 'react';
import { View } from 'react-native';
import { comingOccasions } from '@/domain/specialDays';
import { useToday } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { space } from '@/theme/tokens';
import { Chip } from '@/ui/Chip';
import { Confetti } from '@/ui/Confetti';
import { Row } from '@/ui/layout';
import { CounterCard } from './CounterCard';
import { CoverButton } from './CoverButton';
import { DayCount } from './DayCount';

/** The open journal's count, with a celebration on a milestone. */
export function Counter(): ReactNode {
  const today = useToday();
  const { startDate, names, photoIds } = useJournal().couple.data;
  const milestone = comingOccasions(startDate, [], today).find(({ daysAway }) => daysAway === 0);
  const greeting = milestone?.source === 'anniversary' ? 'Happy anniversary' : 'A day to celebrate';
  return (
    <View>
      <CounterCard names={names} coverId={photoIds[0]} coverButton={<CoverButton />}>
        <DayCount startDate={startDate} />
        {milestone && (
          <Row style={{ paddingTop: space.xs }}>
            <Chip icon="sparkles" tone="blush" label={greeting} />
          </Row>
        )}
      </CounterCard>
      {milestone && <Confetti />}
    </View>
  );
}
