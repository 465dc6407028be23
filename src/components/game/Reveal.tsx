import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import type { Round } from '@/domain/game/round';
import { otherSeat } from '@/domain/journals';
import { useJournal } from '@/state/journalHooks';
import { radius, space } from '@/theme/tokens';
import { themedStyles, useTheme } from '@/theme/useTheme';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Appear, useEntrance } from '@/ui/motion';
import { Text } from '@/ui/Text';
import { verdictLook } from './looks';
import { MatchMark } from './MatchMark';
import { usePlayers, type Player } from './usePlayers';

const TURN_MS = 480;
const STAGGER_MS = 200;
/** An answer of up to this many characters is set in bold. */
const SHORT_ANSWER = 60;

/** Both answers side by side, each over the other's guess at it. */
export function Reveal({ round }: { round: Round }): ReactNode {
  const { readOnly } = useJournal();
  const { me, other } = usePlayers();
  return (
    <>
      <Column gap="xs">
        <Row gap="sm" align="stretch">
          <Answer round={round} by={me} delay={STAGGER_MS} />
          <Answer round={round} by={other} delay={2 * STAGGER_MS} />
        </Row>
        <Row gap="sm" align="stretch">
          <Guess round={round} by={other} delay={3 * STAGGER_MS} />
          <Guess round={round} by={me} delay={4 * STAGGER_MS} />
        </Row>
      </Column>
      {!readOnly &&
        round.seatsHere.map((seat) => <MatchMark key={seat} round={round} seat={seat} />)}
    </>
  );
}

interface TileProps {
  round: Round;
  by: Player;
  delay: number;
}

/** Turns face up as it appears. */
function Answer({ round, by, delay }: TileProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[by.tone].fill;
  const turn = useEntrance(TURN_MS, delay);
  const rotateY = turn.interpolate({ inputRange: [0, 1], outputRange: ['90deg', '0deg'] });
  const transform = [{ perspective: 800 }, { rotateY }];
  const answer = round.sides[by.seat].words?.answer ?? '';
  return (
    <Animated.View
      accessible
      style={[styles.tile, styles.answer, { backgroundColor, opacity: turn, transform }]}
    >
      <Text variant="small" tone={by.tone}>
        {by.name} said
      </Text>
      <Text variant={answer.length > SHORT_ANSWER ? 'label' : 'strong'}>{answer}</Text>
    </Animated.View>
  );
}

function Guess({ round, by, delay }: TileProps): ReactNode {
  const styles = useStyles();
  const verdict = verdictLook(round.sides[otherSeat(by.seat)].matched);
  return (
    <Appear accessible delay={delay} rise={-space.md} style={[styles.tile, styles.guess]}>
      <Text variant="small" tone={by.tone}>
        {by.name} guessed
      </Text>
      <Text variant="label" style={styles.guessed}>
        {round.sides[by.seat].words?.guess}
      </Text>
      <Row gap="xs">
        <Icon name={verdict.icon} size="small" tone={verdict.tone} />
        <Text variant="small" tone={verdict.tone}>
          {verdict.label}
        </Text>
      </Row>
    </Appear>
  );
}

const useStyles = themedStyles((theme) => ({
  tile: { flex: 1, gap: space.xs, padding: space.md, borderRadius: radius.photo },
  answer: { minHeight: 100, borderBottomLeftRadius: space.sm, borderBottomRightRadius: space.sm },
  guess: {
    borderTopLeftRadius: space.sm,
    borderTopRightRadius: space.sm,
    backgroundColor: theme.control,
  },
  guessed: { flexGrow: 1, paddingBottom: space.xs },
}));
