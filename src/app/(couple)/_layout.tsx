import type { ReactNode } from 'react';
import { JournalContext, useShownJournal } from '@/state/journalHooks';
import { PlainStack } from '@/ui/navigation';

export default function CoupleLayout(): ReactNode {
  const journal = useShownJournal();
  return (
    journal && (
      <JournalContext value={journal}>
        <PlainStack />
      </JournalContext>
    )
  );
}
