import { nameAt, otherSeat, type Seat } from '@/domain/journals';
import { shortenName } from '@/domain/names';
import { useJournal } from '@/state/journalHooks';
import { seatTone, type Tone } from '@/theme/tokens';

export interface Player {
  seat: Seat;
  name: string;
  tone: Tone;
}

/** The two players by seat, and as this phone's user and their partner. */
export function usePlayers(): Record<Seat | 'me' | 'other', Player> {
  const { seat: mine, couple } = useJournal();
  const at = (seat: Seat) => ({
    seat,
    name: shortenName(nameAt(couple.data.names, seat)),
    tone: seatTone[seat],
  });
  return { owner: at('owner'), partner: at('partner'), me: at(mine), other: at(otherSeat(mine)) };
}
