import type { ReactNode } from 'react';
import { useApp } from '@/state/hooks';
import { startCoupleJournal } from '@/state/setUp';
import { Illustration } from '@/ui/Illustration';
import { useGoHome } from '@/ui/navigation';
import { CoupleForm } from './CoupleForm';

export function StartCouple(): ReactNode {
  const app = useApp();
  const goHome = useGoHome();
  return (
    <CoupleForm
      title="The two of you"
      submitLabel="Continue"
      seat="owner"
      initial={{ startDate: '', names: ['', ''] }}
      onSubmit={(couple) => startCoupleJournal(app, couple).then(goHome)}
    >
      <Illustration icon="heart-outline" tone="blush" />
    </CoupleForm>
  );
}
