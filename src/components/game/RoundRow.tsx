import { router, type Href } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { daysBetween, type Day } from '@/domain/days';
import { countdown } from '@/domain/formats';
import { questionFor } from '@/domain/game/questions';
import { capitalised } from '@/domain/text';
import { useApp, useToday } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { LoadState } from '@/ui/LoadState';
import { Text } from '@/ui/Text';
import { CATEGORY_LOOKS, standingLook } from './looks';
import { useRound } from './useRound';

/** A round's question and where it stands. Today's leads to the Game tab, any other to its own screen. */
export const RoundRow = memo(function RoundRow({ date }: { date: Day }): ReactNode {
  const { formats } = useApp();
  const { id: coupleId, readOnly } = useJournal();
  const daysAway = daysBetween(useToday(), date);
  const { round, loading } = useRound(date);
  if (loading.status === 'failed') return <LoadState {...loading} />;

  // The question depends on the date alone, so it renders while the answers are still loading.
  const question = round?.question ?? questionFor(coupleId, date);
  const isLive = daysAway === 0 && !readOnly;
  const route: Href = isLive ? '/game' : { pathname: '/round/[date]', params: { date } };
  const category = CATEGORY_LOOKS[question.category];
  const statusChip = round ? standingLook(round, readOnly) : { label: '…' };
  const day =
    Math.abs(daysAway) <= 1 ? capitalised(countdown(daysAway)) : formats.shortWeekday(date);
  return (
    <Card
      padding="lg"
      gap="sm"
      label={`${day}, ${statusChip.label}, ${question.text}`}
      onPress={() => router.navigate(route)}
    >
      <Row wrap gap="sm" justify="space-between">
        <Row gap="sm">
          <Icon name={category.icon} tone={category.tone} />
          <Text variant="label" soft>
            {isLive ? category.label : day}
          </Text>
        </Row>
        <Chip {...statusChip} />
      </Row>
      <Text variant={isLive ? 'heading' : 'strong'}>{question.text}</Text>
    </Card>
  );
});
