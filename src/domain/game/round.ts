// A round is never stored. It is put together from one answer and one mark for each seat.
import type { Day } from '../days';
import { otherSeat, SEATS, type Seat } from '../journals';
import type { DataOf } from '../records/kinds';
import { gameRecordId, holdsSeatOf, type Membership } from '../sync/secrecy';
import { questionById, questionFor, type Question } from './questions';

type BySeat<Value> = Record<Seat, Value | undefined>;

/** `revealing`: both have submitted, and the other's words have yet to reach this phone. */
type RoundState = 'open' | 'waiting' | 'revealing' | 'revealed';

interface Side {
  submitted: boolean;
  /** Absent unless this phone may show them. */
  words: { answer: string; guess: string } | undefined;
  /** This seat's verdict on the other's guess at its answer. */
  matched: boolean | undefined;
}

export interface Round {
  date: Day;
  question: Question;
  state: RoundState;
  sides: Record<Seat, Side>;
  /** The seats that play on this phone, its user's first. */
  seatsHere: Seat[];
  /** Those of them that have yet to answer. */
  toPlay: Seat[];
  onOnePhone: boolean;
}

interface RoundParts {
  coupleId: string;
  date: Day;
  member: Membership;
  answers: BySeat<DataOf<'gameAnswer'>>;
  marks: BySeat<DataOf<'gameMark'>>;
}

/** The round as this member may see it. What has to stay hidden is left out, not flagged. */
export function assembleRound({ coupleId, date, member, answers, marks }: RoundParts): Round {
  const given = SEATS.flatMap((seat) => answers[seat] ?? []);
  const bothIn = given.every(({ answer }) => answer) ? 'revealed' : 'revealing';
  const state = (['open', 'waiting'] as const)[given.length] ?? bothIn;
  const onOnePhone = !member.partnerSeatTaken;
  const seatsHere = [member.seat, otherSeat(member.seat)].filter((seat) =>
    holdsSeatOf(gameRecordId(date, seat), member),
  );

  function sideOf(seat: Seat): Side {
    const { answer, guess } = answers[seat] ?? {};
    const mayShow = state === 'revealed' || (!onOnePhone && seat === member.seat);
    return {
      submitted: answers[seat] !== undefined,
      words: mayShow && answer && guess ? { answer, guess } : undefined,
      matched: marks[seat]?.matched,
    };
  }

  return {
    date,
    question: given[0] ? questionById(given[0].questionId) : questionFor(coupleId, date),
    state,
    sides: { owner: sideOf('owner'), partner: sideOf('partner') },
    seatsHere,
    toPlay: seatsHere.filter((seat) => !answers[seat]),
    onOnePhone,
  };
}

/**
 * Whether a seat may give or change its answer here. A day that has not come yet is open only once a
 * partner who is already in it has played, and only an answer on show can be changed.
 */
export function mayAnswer(round: Round, seat: Seat, today: Day): boolean {
  if (round.toPlay.includes(seat)) return round.state === 'waiting' || round.date <= today;
  return round.state === 'waiting' && round.sides[seat].words !== undefined;
}

export function matchesIn({ sides }: Round): number {
  return SEATS.filter((seat) => sides[seat].matched).length;
}

/** Whether someone on this phone has a guess to mark. */
export function awaitsMark({ state, seatsHere, sides }: Round): boolean {
  return state === 'revealed' && seatsHere.some((seat) => sides[seat].matched === undefined);
}
