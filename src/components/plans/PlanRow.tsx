import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { daysBetween, yearOf } from '@/domain/days';
import { countdown } from '@/domain/formats';
import { shownStart, stageOf, UNTITLED_PLAN } from '@/domain/plans';
import type { Entry } from '@/domain/records/record';
import { capitalised } from '@/domain/text';
import { useApp, useNow, useToday } from '@/state/hooks';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { DayTile } from '@/ui/tiles';
import { usePersonName } from '../people/usePersonName';
import { recordRoute } from '../records/kindLooks';
import { STAGE_LOOKS } from './stageLooks';

interface PlanRowProps {
  plan: Entry<'plan'>;
  /** For a screen that is already about the person. */
  withoutPerson?: boolean;
}

export const PlanRow = memo(function PlanRow({ plan, withoutPerson }: PlanRowProps): ReactNode {
  const { formats } = useApp();
  const today = useToday();
  const stage = stageOf(plan.data, useNow());
  const { title, startsAt, place, personId } = plan.data;
  const { date, time } = shownStart(startsAt);
  const name = usePersonName(personId);
  const named = title === UNTITLED_PLAN ? name : `${name} · ${title}`;
  const when =
    stage === 'upcoming'
      ? capitalised(countdown(daysBetween(today, date)))
      : formats[yearOf(date) === yearOf(today) ? 'shortWeekday' : 'shortDay'](date);
  const outcome = withoutPerson && stage !== 'upcoming' && STAGE_LOOKS[stage].label;
  return (
    <ListGroup>
      <ListRow
        title={personId && !withoutPerson ? named : title}
        detail={[outcome, `${when} at ${formats.time(time)}`, place].filter(Boolean).join(' · ')}
        leading={<DayTile day={date} tone={STAGE_LOOKS[stage].tone} />}
        lines={2}
        onPress={() => router.navigate(recordRoute(plan))}
      />
    </ListGroup>
  );
});
