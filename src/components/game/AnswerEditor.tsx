import { useState, type ReactNode } from 'react';
import type { Round } from '@/domain/game/round';
import { otherSeat, type Seat } from '@/domain/journals';
import { gameRecordId } from '@/domain/sync/secrecy';
import { useNow } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { Card } from '@/ui/Card';
import { TextField } from '@/ui/TextField';
import { RecordEditor } from '../editor/RecordEditor';
import { QuestionHeading } from './QuestionHeading';
import { usePlayers } from './usePlayers';

interface AnswerEditorProps {
  round: Round;
  seat: Seat;
  onSubmitted(): unknown;
}

export function AnswerEditor({ round, seat, onSubmitted }: AnswerEditorProps): ReactNode {
  const players = usePlayers();
  const submittedAt = useNow();
  const { date, question, sides, onOnePhone } = round;
  const id = gameRecordId(date, seat);
  const [isChange] = useState(sides[seat].submitted);
  return (
    <RecordEditor
      kind="gameAnswer"
      journalId={useJournal().id}
      id={isChange ? id : undefined}
      newId={id}
      title={onOnePhone ? `${players[seat].name}'s turn` : 'Your turn'}
      saveLabel="Submit"
      toValues={(data) => ({ answer: data?.answer ?? '', guess: data?.guess ?? '' })}
      toInput={(words) => ({ ...words, date, seat, questionId: question.id, submittedAt })}
      onSaved={onSubmitted}
    >
      {(form) => (
        <>
          <Card>
            <QuestionHeading question={question} />
          </Card>
          <TextField
            label="Your answer"
            placeholder="What's true for you?"
            multiline
            {...form.field('answer')}
          />
          <TextField
            label="Your guess"
            placeholder={`What will ${players[otherSeat(seat)].name} say?`}
            hint="Hidden until you have both answered."
            multiline
            {...form.field('guess')}
          />
        </>
      )}
    </RecordEditor>
  );
}
