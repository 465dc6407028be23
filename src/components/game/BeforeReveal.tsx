import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { mayAnswer, type Round } from '@/domain/game/round';
import type { Seat } from '@/domain/journals';
import { useToday } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { Button } from '@/ui/Button';
import { Column, Divider, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { Envelope } from './Envelope';
import { usePlayers } from './usePlayers';

function describe({ state, toPlay, onOnePhone }: Round, partner: string): string {
  if (state === 'revealing') return 'Both answers are in. They open as soon as this phone syncs.';
  if (state === 'open') {
    return onOnePhone
      ? 'Take turns on this phone. Nothing shows until you have both answered.'
      : `Answer for yourself, then guess for ${partner}.`;
  }
  if (onOnePhone) return 'One answer is sealed. Pass the phone over.';
  return toPlay.length > 0
    ? `${partner} has answered. Add yours to open both.`
    : `Both open once ${partner} has answered.`;
}

/** The two envelopes, and what this phone can do about them. */
export function BeforeReveal({ round }: { round: Round }): ReactNode {
  const { readOnly } = useJournal();
  const { me, other } = usePlayers();
  const { state, sides, onOnePhone } = round;
  const own = sides[me.seat].words;
  const isWaiting = !readOnly && state === 'waiting';
  const unanswered = isWaiting && onOnePhone ? 'Waiting' : 'Not answered';
  const buttons = !readOnly && <TurnButtons round={round} />;
  return (
    <>
      <Row align="flex-start">
        {[me, other].map(({ seat, name, tone }) => (
          <Column key={seat} accessible fill align="center" gap="xxs">
            <Envelope tone={tone} sealed={sides[seat].submitted} tilt={seat === me.seat ? -5 : 5} />
            <Text variant="strong" centered numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" soft centered>
              {sides[seat].submitted ? 'Sealed' : unanswered}
            </Text>
          </Column>
        ))}
      </Row>
      {!own && buttons}
      <Column gap="xs" role="status">
        {isWaiting && own && (
          <Text variant="heading" centered>
            Waiting
          </Text>
        )}
        <Text variant={own ? 'body' : 'caption'} soft centered>
          {readOnly ? 'This round was never finished.' : describe(round, other.name)}
        </Text>
      </Column>
      {own && (
        <Column>
          <Divider />
          <OwnWords label="You said" text={own.answer} />
          <OwnWords label="You guessed" text={own.guess} />
        </Column>
      )}
      {own && buttons}
    </>
  );
}

function OwnWords({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <Column accessible gap="xxs">
      <Text variant="small" soft>
        {label}
      </Text>
      <Text>{text}</Text>
    </Column>
  );
}

function TurnButtons({ round }: { round: Round }): ReactNode {
  const players = usePlayers();
  const today = useToday();
  const { date, seatsHere, sides, onOnePhone } = round;
  const [next, after] = seatsHere.filter((seat) => mayAnswer(round, seat, today));
  const play = (seat: Seat) => () =>
    router.navigate({ pathname: '/round/answer', params: { date, seat } });

  if (!next) return null;
  if (sides[next].submitted) {
    return <Button label="Change my answer" variant="secondary" compact onPress={play(next)} />;
  }
  return (
    <Column gap="xs">
      <Button
        label={onOnePhone ? `Answer as ${players[next].name}` : 'Answer'}
        onPress={play(next)}
      />
      {after && (
        <Button
          label={`Let ${players[after].name} go first`}
          variant="quiet"
          compact
          onPress={play(after)}
        />
      )}
    </Column>
  );
}
