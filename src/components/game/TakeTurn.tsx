import { useState, type ReactNode } from 'react';
import { mayAnswer, type Round } from '@/domain/game/round';
import type { Seat } from '@/domain/journals';
import { getRecordKey } from '@/domain/records/record';
import { gameRecordId } from '@/domain/sync/secrecy';
import { useApp, useToday } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { EmptyState } from '@/ui/EmptyState';
import { LoadState } from '@/ui/LoadState';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { AnswerEditor } from './AnswerEditor';
import { HandOver } from './HandOver';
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
  // A draft is as secret as an answer, so it opens only once its writer says they have the phone.
  const [holder, setHolder] = useState(() => {
    const key = getRecordKey({
      journalId,
      kind: 'gameAnswer',
      id: gameRecordId(round.date, first),
    });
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
          message="Its answers can't be changed now."
          action={{ label: 'Back to the round', onPress: goBack }}
        />
      </Screen>
    );
  }
  if (round.onOnePhone && holder !== seat) {
    return <HandOver round={round} to={seat} onTaken={() => setHolder(seat)} />;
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
