import { useMemo, type ReactNode } from 'react';
import { PLAN_STAGES } from '@/domain/plans';
import { formatCount } from '@/domain/text';
import { useModeJournal } from '@/state/journalHooks';
import { ListScreen } from '@/ui/ListScreen';
import { createSection } from '@/ui/listSections';
import { addAction, KIND_LOOKS } from '../records/kindLooks';
import { PlanCard } from './PlanCard';
import { PlanRow } from './PlanRow';
import { STAGE_LOOKS } from './stageLooks';
import { usePlans } from './usePlans';

/** The planned dates of either mode. */
export function PlanList({ toolbar }: { toolbar?: ReactNode }): ReactNode {
  const { readOnly } = useModeJournal();
  const { plans, loading } = usePlans();
  const items = useMemo(
    () => PLAN_STAGES.flatMap((stage) => createSection(STAGE_LOOKS[stage].label, plans[stage])),
    [plans],
  );
  const upcomingCount = plans.upcoming.length;
  return (
    <ListScreen
      overline={upcomingCount > 0 ? `${formatCount(upcomingCount)} coming up` : "What's next"}
      title="Plans"
      toolbar={toolbar}
      action={readOnly ? undefined : addAction('plan')}
      loading={loading}
      items={items}
      renderItem={(plan) =>
        plan === plans.upcoming[0] ? <PlanCard plan={plan} preview /> : <PlanRow plan={plan} />
      }
      empty={{
        ...KIND_LOOKS.plan,
        title: readOnly ? 'No plans here' : 'Plan your next date',
        message: readOnly
          ? 'None were added to this journal.'
          : 'Pick a day and a place, then enjoy counting down to it.',
      }}
    />
  );
}
