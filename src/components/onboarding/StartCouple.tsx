import type { ReactNode } from 'react';
import { nameAt, PERSONAL } from '@/domain/journals';
import { PROFILE_ID } from '@/domain/records/kinds';
import { useApp } from '@/state/hooks';
import { useShownJournal } from '@/state/journalHooks';
import { useEntry } from '@/state/recordHooks';
import { startCoupleJournal } from '@/state/setUp';
import { useGoHome } from '@/ui/navigation';
import { CoupleForm } from './CoupleForm';

export function StartCouple(): ReactNode {
  const app = useApp();
  const goHome = useGoHome();
  const ownName = useKnownOwnName();
  if (ownName === undefined) return null;
  return (
    <CoupleForm
      title="The two of you"
      submitLabel="Continue"
      seat="owner"
      initial={{ startDate: '', names: [ownName, ''] }}
      onSubmit={(couple) => startCoupleJournal(app, couple).then(goHome)}
    />
  );
}

/** The user's name in a past journal or in Single mode, else ''. Undefined while it loads. */
function useKnownOwnName(): string | undefined {
  const pastJournal = useShownJournal();
  const profile = useEntry(PERSONAL, 'profile', PROFILE_ID);
  if (pastJournal) return nameAt(pastJournal.couple.data.names, pastJournal.seat);
  return profile.status === 'loading' ? undefined : (profile.entry?.data.displayName ?? '');
}
