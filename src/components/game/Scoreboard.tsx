import type { ReactNode } from 'react';
import type { Tally } from '@/domain/game/history';
import type { Seat } from '@/domain/journals';
import { counted, formatCount } from '@/domain/text';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/Progress';
import { Text } from '@/ui/Text';
import { Avatar } from '@/ui/tiles';
import { usePlayers } from './usePlayers';

interface ScoreboardProps {
  score: Record<Seat, Tally>;
  streak: number;
}

export function Scoreboard({ score, streak }: ScoreboardProps): ReactNode {
  const { me, other } = usePlayers();
  return (
    <Card gap="lg">
      <Row wrap gap="sm" justify="space-between">
        <Text role="heading" aria-level={2} variant="heading">
          Right guesses
        </Text>
        {streak > 1 && (
          <Chip icon="flame" tone="cream" label={`${counted(streak, 'day')} in a row`} />
        )}
      </Row>
      {[me, other].map(({ seat, name, tone }) => {
        const { right, marked } = score[seat];
        return (
          <Row key={seat}>
            <Avatar name={name} tone={tone} size="small" />
            <Column fill gap="xs">
              <Row>
                <Column fill>
                  <Text variant="label" numberOfLines={1}>
                    {name}
                  </Text>
                </Column>
                <Text variant="caption" soft>
                  {marked > 0
                    ? `${formatCount(right)} of ${formatCount(marked)}`
                    : 'None marked yet'}
                </Text>
              </Row>
              <ProgressBar
                label={`Right guesses by ${name}`}
                done={right}
                total={marked}
                tone={tone}
              />
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}
