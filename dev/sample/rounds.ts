import { localMoment, toInstant, type Day } from '@/domain/days';
import { SEATS } from '@/domain/journals';
import { gameRecordId } from '@/domain/sync/secrecy';
import type { SeedRecord } from './seed';

type Turn = { answer: string; guess: string; matched?: boolean };

/** The records of one round of the game, from the owner's turn and then the partner's. */
export function roundRecords(date: Day, questionId: string, turns: Turn[]): SeedRecord[] {
  const submittedAt = toInstant(localMoment(date));
  return SEATS.flatMap((seat, index): SeedRecord[] => {
    if (!turns[index]) return [];
    const { matched, ...words } = turns[index];
    const id = gameRecordId(date, seat);
    const data = { date, seat, questionId, submittedAt, ...words };
    const answer = { kind: 'gameAnswer', id, data } as const;
    const mark = { kind: 'gameMark', id, data: { date, seat, matched } } as const;
    return matched === undefined ? [answer] : [answer, mark];
  });
}
