import { plusDays, type Day } from '../days';
import { otherSeat, SEATS, type Seat } from '../journals';
import type { DataOf } from '../records/kinds';
import { gameRecordId, holdsSeatOf, type Membership } from '../sync/secrecy';

/** More would push the past rounds out of reach. Older ones stay answerable among those. */
const OPEN_DAYS_IN_VIEW = 3;

/** A round that somebody has played. */
interface PlayedRound {
  /** Its date. */
  id: Day;
  /** The seat that has yet to answer. */
  missing: Seat | null;
}

/** Takes answers latest first, and gives their rounds in that order. */
export function playedRounds(answers: readonly { data: DataOf<'gameAnswer'> }[]): PlayedRound[] {
  const rounds: PlayedRound[] = [];
  let last: PlayedRound | undefined;
  for (const { data } of answers) {
    if (last?.id === data.date) last.missing = null;
    else rounds.push((last = { id: data.date, missing: otherSeat(data.seat) }));
  }
  return rounds;
}

/** The latest days but today, earlier or later, whose rounds wait for an answer from this phone. */
export function daysStillOpen(
  rounds: readonly PlayedRound[],
  draftedDays: readonly Day[],
  member: Membership,
  today: Day,
): Day[] {
  const waiting = rounds
    .filter(({ id, missing }) => missing && holdsSeatOf(gameRecordId(id, missing), member))
    .map(({ id }) => id);
  const begun = draftedDays.filter((day) => !rounds.some(({ id }) => id === day));
  const days = [...new Set([...waiting, ...begun])].filter((day) => day !== today);
  return days.sort().reverse().slice(0, OPEN_DAYS_IN_VIEW);
}

/** The dates of recent revealed rounds, except `today`, that lack a mark from a seat of `member`. */
export function findUnmarkedDays(
  rounds: readonly PlayedRound[],
  marks: readonly { data: DataOf<'gameMark'> }[],
  member: Membership,
  today: Day,
): Day[] {
  const isMarkDue = (date: Day, seat: Seat) =>
    holdsSeatOf(gameRecordId(date, seat), member) &&
    !marks.some(({ data }) => data.date === date && data.seat === seat);
  return rounds
    .slice(0, OPEN_DAYS_IN_VIEW)
    .filter(({ id, missing }) => id !== today && !missing)
    .map(({ id }) => id)
    .filter((date) => SEATS.some((seat) => isMarkDue(date, seat)));
}

/** The days in a row that both have played. Today's round can add to it, but not yet break it. */
export function streakOf(rounds: readonly PlayedRound[], today: Day): number {
  let streak = 0;
  let needed = plusDays(today, -1);
  for (const { id, missing } of rounds) {
    if (missing || id > today) continue;
    if (id < needed) break;
    streak++;
    needed = plusDays(id, -1);
  }
  return streak;
}

export interface Tally {
  right: number;
  marked: number;
}

/** How each seat's guesses have fared. A mark is given by one seat and counts for the other. */
export function scoreOf(marks: readonly { data: DataOf<'gameMark'> }[]): Record<Seat, Tally> {
  const score = { owner: { right: 0, marked: 0 }, partner: { right: 0, marked: 0 } };
  for (const { data } of marks) {
    const tally = score[otherSeat(data.seat)];
    tally.marked++;
    if (data.matched) tally.right++;
  }
  return score;
}
