import type { ReactNode } from 'react';
import { useApp, useToday } from '@/state/hooks';
import { LoadState } from '@/ui/LoadState';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { RoundCard } from './RoundCard';
import { usePlayers } from './usePlayers';
import { useRound } from './useRound';

export function RoundDetail({ date }: { date: string }): ReactNode {
  const { formats } = useApp();
  const today = useToday();
  const { other } = usePlayers();
  const { round, loading } = useRound(date);
  return (
    <Screen title={round ? formats.day(round.date) : ''}>
      <LoadState {...loading} />
      {round && round.date > today && round.state === 'waiting' && !round.onOnePhone && (
        <Notice icon="earth-outline" message={`This day has already begun for ${other.name}.`} />
      )}
      {round && <RoundCard round={round} />}
    </Screen>
  );
}
