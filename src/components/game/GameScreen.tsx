import { useMemo, type ReactNode } from 'react';
import {
  daysStillOpen,
  findUnmarkedDays,
  playedRounds,
  scoreOf,
  streakOf,
} from '@/domain/game/history';
import { membershipIn } from '@/domain/sync/standing';
import { counted } from '@/domain/text';
import { useApp, useToday } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { useEntries } from '@/state/recordHooks';
import { ListScreen } from '@/ui/ListScreen';
import { createSection, insertMonthTitles } from '@/ui/listSections';
import { RoundCard } from './RoundCard';
import { RoundRow } from './RoundRow';
import { Scoreboard } from './Scoreboard';
import { useDraftedDays } from './useDraftedDays';
import { useRound } from './useRound';

// The list's two cards. Every other item's id is the date of a round.
const TODAY = { id: 'today' };
const SCORE = { id: 'score' };

export function GameScreen(): ReactNode {
  const { formats } = useApp();
  const journal = useJournal();
  const today = useToday();
  const { round, loading } = useRound();
  const answers = useEntries(journal.id, 'gameAnswer').entries;
  const marks = useEntries(journal.id, 'gameMark').entries;
  const drafted = useDraftedDays();
  const rounds = useMemo(() => playedRounds(answers), [answers]);
  const score = useMemo(() => scoreOf(marks), [marks]);
  const streak = useMemo(() => streakOf(rounds, today), [rounds, today]);

  const items = useMemo(() => {
    const { readOnly } = journal;
    const member = membershipIn(journal);
    const openDays = readOnly
      ? []
      : [
          ...findUnmarkedDays(rounds, marks, member, today),
          ...daysStillOpen(rounds, drafted, member, today),
        ];
    const past = rounds.filter(({ id }) => (readOnly || id !== today) && !openDays.includes(id));
    return [
      ...(readOnly ? [] : [TODAY]),
      ...createSection(
        'Still open',
        openDays.map((id) => ({ id })),
      ),
      ...createSection('So far', marks.length > 0 ? [SCORE] : []),
      ...insertMonthTitles(past, ({ id }) => id, formats),
    ];
  }, [journal, rounds, marks, drafted, today, formats]);

  const hasFinishedRound = rounds.some(({ missing }) => !missing);
  const matches = counted(score.owner.right + score.partner.right, 'match', 'matches');
  return (
    <ListScreen
      overline={hasFinishedRound ? matches : 'A question a day'}
      title="Game"
      loading={loading}
      items={round ? items : []}
      renderItem={(item) => {
        if (item === TODAY) return round && <RoundCard key={today} round={round} />;
        if (item === SCORE) return <Scoreboard score={score} streak={streak} />;
        return <RoundRow date={item.id} />;
      }}
      empty={{
        icon: 'chatbubbles-outline',
        tone: 'lilac',
        title: 'No rounds here',
        message: 'None were played in this journal.',
      }}
    />
  );
}
