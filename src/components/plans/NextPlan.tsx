import type { ReactNode } from 'react';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { LoadState } from '@/ui/LoadState';
import { Section } from '@/ui/Section';
import { addAction, KIND_LOOKS } from '../records/kindLooks';
import { PlanRow } from './PlanRow';
import { usePlans } from './usePlans';

export function NextPlan(): ReactNode {
  const { plans, loading } = usePlans();
  const [next] = plans.upcoming;
  return (
    <Section title="Next plan">
      <LoadState {...loading} />
      {next && <PlanRow plan={next} />}
      {!next && loading.status === 'ready' && (
        <ListGroup>
          <ListRow
            title="Plan your next date"
            detail="Something to look forward to"
            icon={KIND_LOOKS.plan.icon}
            tone={KIND_LOOKS.plan.tone}
            onPress={addAction('plan').onPress}
          />
        </ListGroup>
      )}
    </Section>
  );
}
