import type { ReactNode } from 'react';
import { localDay } from '@/domain/days';
import { useApp, useToday } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { IconButton } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { TodaysQuestion } from '../game/TodaysQuestion';
import { InvitePrompt } from '../partner/InvitePrompt';
import { NextPlan } from '../plans/NextPlan';
import { openPartnerLink } from '../shell/navigationActions';
import { ComingUp } from '../specialDays/ComingUp';
import { Counter } from './Counter';
import { OnThisDay } from './OnThisDay';
import { PastJournalHome } from './PastJournalHome';

export function Home(): ReactNode {
  const { formats } = useApp();
  const today = useToday();
  const { closedAt, linkState } = useJournal();
  if (closedAt) return <PastJournalHome endDate={localDay(closedAt)} />;

  const isLinked = linkState === 'linked';
  const inviteButton = !isLinked && (
    <IconButton label="Invite your partner" icon="person-add-outline" onPress={openPartnerLink} />
  );
  return (
    <Screen overline={formats.shortWeekday(today)} title="Today" gap="sm" buttons={inviteButton}>
      <Counter />
      <ComingUp />
      <NextPlan />
      <TodaysQuestion />
      <OnThisDay />
      {!isLinked && <InvitePrompt />}
    </Screen>
  );
}
