import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { localDay } from '@/domain/days';
import { PERSONAL } from '@/domain/journals';
import { stageOf } from '@/domain/plans';
import type { DataOf } from '@/domain/records/kinds';
import type { Entry } from '@/domain/records/record';
import { useApp, useNow } from '@/state/hooks';
import { useModeJournal } from '@/state/journalHooks';
import { Button } from '@/ui/Button';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { useAttempt } from '@/ui/useAttempt';
import { PersonLink } from '../people/PersonLink';
import { editorRoute } from '../records/kindLooks';
import { RecordDetail } from '../records/RecordDetail';
import { CalendarButton } from './CalendarButton';
import { PlanCard } from './PlanCard';
import { useMemoryOffer } from './useMemoryOffer';

export function PlanDetail({ id }: { id: string }): ReactNode {
  const journal = useModeJournal();
  return (
    <RecordDetail kind="plan" journalId={journal.id} id={id}>
      {(plan) => (
        <>
          <PlanCard plan={plan} />
          {plan.data.personId ? <PersonLink personId={plan.data.personId} /> : null}
          {!journal.readOnly && <NextSteps plan={plan} />}
        </>
      )}
    </RecordDetail>
  );
}

function NextSteps({ plan }: { plan: Entry<'plan'> }): ReactNode {
  const { edits } = useApp();
  const { run } = useAttempt();
  const offerMemory = useMemoryOffer();
  const now = useNow();
  const stage = stageOf(plan.data, now);
  const isSingle = plan.journalId === PERSONAL;
  const { title, startsAt, place, personId, status } = plan.data;
  // A plan that is ticked off early happened today.
  const date = localDay(stage === 'upcoming' ? now : startsAt);

  const setStatus = (next: DataOf<'plan'>['status']) =>
    run(() => edits.save(plan, { status: next }));
  const logDate = () =>
    router.navigate(
      editorRoute('dateLog', { from: plan.id, personId: personId ?? '', date, place }),
    );
  async function markDone(): Promise<void> {
    if ((await setStatus('done')) && !isSingle) await offerMemory({ from: plan.id, title, date });
  }

  const logAction = { label: 'Log this date', icon: 'wine-outline', onPress: logDate } as const;
  const doneAction = { label: 'Mark as done', icon: 'checkmark', onPress: markDone } as const;
  const modeActions = isSingle ? [logAction, doneAction] : [doneAction];
  const finishActions = status === 'planned' ? modeActions : [];
  // Until the plan has passed, the screen's primary button is "Add to calendar".
  const primaryAction = stage === 'passed' ? finishActions[0] : undefined;
  const otherActions = finishActions.filter((action) => action !== primaryAction);
  return (
    <>
      <CalendarButton plan={plan} isUpcoming={stage === 'upcoming'} />
      {primaryAction && <Button {...primaryAction} />}
      <ListGroup>
        {otherActions.map(({ label, ...action }) => (
          <ListRow key={label} title={label} tone="sage" trailing={null} {...action} />
        ))}
        <ListRow
          title={status === 'planned' ? 'Cancel plan' : 'Move back to planned'}
          icon={status === 'planned' ? 'close' : 'arrow-undo-outline'}
          trailing={null}
          onPress={() => setStatus(status === 'planned' ? 'cancelled' : 'planned')}
        />
      </ListGroup>
    </>
  );
}
