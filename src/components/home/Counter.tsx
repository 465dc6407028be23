import type { ReactNode } from 'react';
import { daysTogether, localDay } from '@/domain/days';
import { nameAt, SEATS } from '@/domain/journals';
import { spanInWords } from '@/domain/span';
import { comingOccasions } from '@/domain/specialDays';
import { useApp, useToday } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { seatTone } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Confetti } from '@/ui/Confetti';
import { Column, Row } from '@/ui/layout';
import { Photo } from '@/ui/Photo';
import { Text } from '@/ui/Text';
import { AvatarPair } from '@/ui/tiles';
import { CoverButton } from './CoverButton';

export function Counter(): ReactNode {
  const { formats } = useApp();
  const today = useToday();
  const { couple, closedAt, readOnly } = useJournal();
  const { startDate, names, photoIds } = couple.data;
  const [coverId] = photoIds;
  // A past journal's count stops on the day it closed.
  const lastDay = closedAt ? localDay(closedAt) : today;
  const days = daysTogether(startDate, lastDay);
  const span = spanInWords(startDate, lastDay);
  const milestone =
    !readOnly && comingOccasions(startDate, [], today).find(({ daysAway }) => daysAway === 0);

  return (
    <Card hero padding="sm" gap="none">
      {coverId ? <Photo id={coverId} size="full" ratio={2.1} label="Cover photo" inHero /> : null}
      <Column padding="md" gap="sm">
        <Row gap="sm">
          <AvatarPair
            people={SEATS.map((seat) => ({ name: nameAt(names, seat), tone: seatTone[seat] }))}
          />
          <Column fill>
            <Text variant="strong">{names.join(' & ')}</Text>
          </Column>
          {!readOnly && <CoverButton />}
        </Row>
        <Text variant={days < 10_000 ? 'counter' : 'longCounter'}>
          {days.toLocaleString('en')}
          <Text variant="figure">{days === 1 ? ' day' : ' days'}</Text>
        </Text>
        <Column gap="xxs">
          {span ? <Text variant="strong">{span}</Text> : null}
          <Text variant="caption" soft>
            {closedAt
              ? `${formats.day(startDate)} to ${formats.day(lastDay)}`
              : `Together since ${formats.day(startDate)}`}
          </Text>
        </Column>
        {milestone && (
          <Row>
            <Chip
              icon="sparkles"
              tone="blush"
              label={
                milestone.source === 'anniversary' ? 'Happy anniversary' : 'A day to celebrate'
              }
            />
          </Row>
        )}
      </Column>
      {milestone && <Confetti />}
    </Card>
  );
}
