import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import type { Round, Side } from '@/domain/game/round';
import { otherSeat, type Seat } from '@/domain/journals';
import { useJournal } from '@/state/journalHooks';
import { radius, space } from '@/theme/tokens';
import { themedStyles, useTheme } from '@/theme/useTheme';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { useEntrance } from '@/ui/motion';
import { Text } from '@/ui/Text';
import { verdictLook } from './looks';
import { MatchMark } from './MatchMark';
import { usePlayers } from './usePlayers';

const TURN_MS = 520;
const STAGGER_MS = 240;

/** Both answers side by side, each over the other's guess at it. */
export function Reveal({ round }: { round: Round }): ReactNode {
  const { readOnly } = useJournal();
  const { me, other } = usePlayers();
  const isOtherMarking = !round.onOnePhone && round.sides[other.seat].matched === undefined;
  return (
    <>
      <Row gap="sm" align="stretch">
        {[me, other].map(({ seat }, index) => (
          <AnswerCard key={seat} seat={seat} {...round.sides[seat]} place={index + 1} />
        ))}
      </Row>
      {!readOnly && (
        <Column gap="lg">
          {round.seatsHere.map((seat) => (
            <MatchMark key={seat} round={round} seat={seat} />
          ))}
          {isOtherMarking && (
            <Text variant="caption" soft>
              {other.name} has yet to mark your guess.
            </Text>
          )}
        </Column>
      )}
    </>
  );
}

/** Turns face up as it appears. */
function AnswerCard(props: Side & { seat: Seat; place: number }): ReactNode {
  const { seat, words, matched, place } = props;
  const styles = useStyles();
  const players = usePlayers();
  const { name, tone } = players[seat];
  const backgroundColor = useTheme().tones[tone].fill;
  const turn = useEntrance(TURN_MS, place * STAGGER_MS);
  const rotateY = turn.interpolate({ inputRange: [0, 1], outputRange: ['90deg', '0deg'] });
  const transform = [{ perspective: 800 }, { rotateY }];
  const verdict = verdictLook(matched);
  return (
    <Animated.View accessible style={[styles.card, { backgroundColor, opacity: turn, transform }]}>
      <Column gap="xs" padding="sm" style={styles.answer}>
        <Text variant="small" tone={tone}>
          {name} said
        </Text>
        <Text variant="strong">{words?.answer}</Text>
      </Column>
      <Column gap="xs" padding="sm" style={styles.guess}>
        <Text variant="small" soft>
          {players[otherSeat(seat)].name} guessed
        </Text>
        <Text variant="label">{words?.guess}</Text>
        <Row gap="xs">
          <Icon name={verdict.icon} size="small" tone={verdict.tone} />
          <Text variant="small" tone={verdict.tone}>
            {verdict.label}
          </Text>
        </Row>
      </Column>
    </Animated.View>
  );
}

const useStyles = themedStyles((theme) => ({
  card: { flex: 1, padding: space.xs, borderRadius: radius.photo },
  answer: { flexGrow: 1, minHeight: 88 },
  guess: { borderRadius: radius.field, backgroundColor: theme.floating },
}));
