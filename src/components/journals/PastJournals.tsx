import type { ReactNode } from 'react';
import { listPastJournals } from '@/domain/journals';
import { useSetting } from '@/state/hooks';
import { useHasOpenJournal } from '@/state/journalHooks';
import { ListScreen } from '@/ui/ListScreen';
import { START_NEW_JOURNAL } from '../shell/navigationActions';
import { PastJournalCard } from './PastJournalCard';

export function PastJournals(): ReactNode {
  const past = listPastJournals(useSetting('journals'));
  return (
    <ListScreen
      title="Past journals"
      action={useHasOpenJournal() ? undefined : START_NEW_JOURNAL}
      items={past.reverse()}
      renderItem={(journal) => <PastJournalCard journal={journal} />}
      empty={{
        icon: 'albums-outline',
        tone: 'cream',
        title: 'No past journals',
        message:
          'If you ever unlink or join another journal, the one you had is kept here to read.',
      }}
    />
  );
}
