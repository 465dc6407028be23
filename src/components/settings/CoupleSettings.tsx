import { useState, type ReactNode } from 'react';
import { changedFields } from '@/domain/records/changes';
import { useApp } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';
import { goBack } from '@/ui/navigation';
import { CoupleForm } from '../onboarding/CoupleForm';

export function CoupleSettings(): ReactNode {
  const { edits } = useApp();
  const { couple, seat } = useJournal();
  const [base] = useState(couple.data);
  return (
    <CoupleForm
      title="The two of you"
      submitLabel="Save"
      seat={seat}
      initial={base}
      onSubmit={(basics) => edits.save(couple, changedFields(base, basics), base).then(goBack)}
    />
  );
}
