import type { ReactNode } from 'react';
import type { Round } from '@/domain/game/round';
import { otherSeat, type Seat } from '@/domain/journals';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Appear } from '@/ui/motion';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Envelope } from './Envelope';
import { usePlayers } from './usePlayers';

interface HandOverProps {
  round: Round;
  to: Seat;
  onTaken(): void;
}

/** What a shared phone shows while it changes hands. */
export function HandOver({ round, to, onTaken }: HandOverProps): ReactNode {
  const players = usePlayers();
  const [taker, giver] = [players[to], players[otherSeat(to)]];
  const sealed = round.sides[giver.seat].submitted;
  return (
    <Screen centered gap="xxl" title={sealed ? 'Waiting' : ''}>
      <Column align="center" gap="sm">
        <Appear>
          <Envelope large tone={(sealed ? giver : taker).tone} sealed={sealed} tilt={-5} />
        </Appear>
        <Text role="heading" aria-level={2} variant="figure" centered>
          Pass the phone to {taker.name}
        </Text>
        <Text soft centered>
          {sealed ? 'The first answer is sealed.' : 'Their draft is inside.'}
          {`\nNo peeking, ${giver.name}.`}
        </Text>
      </Column>
      {/* Not in the footer, where a second tap on Submit would land on it. */}
      <Column gap="xs">
        <Button label={`I'm ${taker.name}`} onPress={onTaken} />
        <Button label="Finish later" variant="quiet" onPress={goBack} />
      </Column>
    </Screen>
  );
}
