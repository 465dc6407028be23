import type { ReactNode } from 'react';
import type { Round } from '@/domain/game/round';
import { otherSeat, type Seat } from '@/domain/journals';
import { gameRecordId } from '@/domain/sync/secrecy';
import { useApp } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { Choices } from '@/ui/Choices';
import { useAttempt } from '@/ui/useAttempt';
import { verdictLook } from './looks';
import { usePlayers } from './usePlayers';

const VERDICTS = [true, false].map((value) => ({ value, ...verdictLook(value) }));

/** Where a seat says whether the other's guess matched its answer. */
export function MatchMark({ round, seat }: { round: Round; seat: Seat }): ReactNode {
  const { edits, services } = useApp();
  const journalId = useJournal().id;
  const players = usePlayers();
  const { run } = useAttempt();
  const { date, sides, onOnePhone } = round;
  const opening = onOnePhone ? `${players[seat].name}, did` : 'Did';

  const mark = (matched: boolean) =>
    run(async () => {
      const id = gameRecordId(date, seat);
      await edits.save({ journalId, kind: 'gameMark', id }, { date, seat, matched });
      services.system.haptic(matched ? 'success' : 'selection');
    });

  return (
    <Choices
      label={`${opening} ${players[otherSeat(seat)].name} guess right?`}
      options={VERDICTS}
      value={sides[seat].matched ?? null}
      onChange={mark}
    />
  );
}
