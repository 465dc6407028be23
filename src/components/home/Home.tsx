import type { ReactNode } from 'react';
import { useApp, useToday } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { Screen } from '@/ui/Screen';
import { InvitePrompt } from '../account/summaryRows';
import { TodaysQuestion } from '../game/TodaysQuestion';
import { NextPlan } from '../plans/NextPlan';
import { ComingUp } from '../specialDays/ComingUp';
import { Counter } from './Counter';
import { OnThisDay } from './OnThisDay';

export function Home(): ReactNode {
  const { formats } = useApp();
  const today = useToday();
  const { readOnly } = useJournal();
  return (
    <Screen overline={formats.shortWeekday(today)} title="Today" gap="sm">
      <Counter />
      <ComingUp />
      {!readOnly && <NextPlan />}
      {!readOnly && <TodaysQuestion />}
      <OnThisDay />
      <InvitePrompt />
    </Screen>
  );
}
