import type { ReactNode } from 'react';
import { awaitsMark, matchesIn, type Round } from '@/domain/game/round';
import { useJournal } from '@/state/journalHooks';
import { Card } from '@/ui/Card';
import { Confetti } from '@/ui/Confetti';
import { BeforeReveal } from './BeforeReveal';
import { QuestionHeading } from './QuestionHeading';
import { Reveal } from './Reveal';

/** One round in full, at whatever point it has reached. */
export function RoundCard({ round }: { round: Round }): ReactNode {
  const { readOnly } = useJournal();
  return (
    <Card hero gap="xl">
      <QuestionHeading question={round.question} />
      {round.state === 'revealed' ? <Reveal round={round} /> : <BeforeReveal round={round} />}
      {/* One burst for the reveal, and another when both guesses turn out right. */}
      {awaitsMark(round) && !readOnly && <Confetti />}
      {matchesIn(round) === 2 && !readOnly && <Confetti />}
    </Card>
  );
}
