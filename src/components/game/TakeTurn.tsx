import { useState, type ReactNode } from 'react';
import { mayAnswer, type Round } from '@/domain/game/round';
import { otherSeat, type Seat } from '@/domain/journals';
import { gameRecordId } from '@/domain/sync/secrecy';
import { draftKey } from '@/state/drafts';
import { useApp, useToday } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { seatTone } from '@/theme/tokens';
import { EmptyState } from '@/ui/EmptyState';
import { LoadState } from '@/ui/LoadState';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { AnswerEditor } from './AnswerEditor';
import { usePlayers } from './usePlayers';
import { useRound } from './useRound';

/** Takes the answer of `seat` and then, on a shared phone, the other's. */
export function TakeTurn({ date, seat }: { date?: string; seat?: Seat }): ReactNode {
  const { round, loading } = useRound(date);
  if (round) return <Turns round={round} first={seat ?? 'owner'} />;
  return (
    <Screen centered>
      <LoadState {...loading} />
    </Screen>
  );
}

function Turns({ round, first }: { round: Round; first: Seat }): ReactNode {
  const { drafts } = useApp();
  const { id: journalId, readOnly } = useJournal();
  const today = useToday();
  const players = usePlayers();
  // A draft is as secret as an answer, so it opens only once its writer says they have the phone.
  const [holder, setHolder] = useState(() => {
    const key = draftKey({ journalId, kind: 'gameAnswer', id: gameRecordId(round.date, first) });
    return drafts.getState()[key] ? undefined : first;
  });
  const able = readOnly ? [] : round.seatsHere.filter((seat) => mayAnswer(round, seat, today));
  const seat = able.includes(first) ? first : able[0];

  if (!seat) {
    return (
      <Screen centered>
        <EmptyState
          icon="mail-open-outline"
          tone="blush"
          title={round.toPlay.length > 0 ? "This round isn't open" : 'The answers are in'}
          message="Nothing in it can be changed now."
          action={{ label: 'Back to the round', onPress: goBack }}
        />
      </Screen>
    );
  }
  if (round.onOnePhone && holder !== seat) {
    const { name } = players[seat];
    const other = players[otherSeat(seat)];
    const isSecond = round.sides[other.seat].submitted;
    return (
      <Screen centered title={isSecond ? 'Waiting' : ''}>
        <EmptyState
          icon="swap-horizontal"
          tone={seatTone[seat]}
          title={`Pass the phone to ${name}`}
          message={`${isSecond ? 'The first answer is sealed' : 'There is a draft here'}. No peeking, ${other.name}.`}
          action={{ label: `I'm ${name}`, onPress: () => setHolder(seat) }}
        />
      </Screen>
    );
  }
  return (
    <AnswerEditor
      key={seat}
      round={round}
      seat={seat}
      onSubmitted={() => able.length === 1 && goBack()}
    />
  );
}
