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
  async function complete(): Promise<void> {
    if ((await setStatus('done')) && !isSingle) await offerMemory({ from: plan.id, title, date });
  }

  const completingComesFirst = stage === 'passed' && !isSingle;
  return (
    <>
      <CalendarButton plan={plan} isUpcoming={stage === 'upcoming'} />
      {completingComesFirst && <Button label="Mark as done" icon="checkmark" onPress={complete} />}
      {stage === 'passed' && isSingle && (
        <Button label="Log this date" icon="wine-outline" onPress={logDate} />
      )}
      <ListGroup>
        {status === 'planned' && !completingComesFirst && (
          <ListRow
            title="Mark as done"
            icon="checkmark"
            tone="sage"
            trailing={null}
            onPress={complete}
          />
        )}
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
