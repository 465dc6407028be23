import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { openJournalOf, PERSONAL, type CoupleJournal } from '@/domain/journals';
import type { Entry } from '@/domain/records/record';
import { useApp, useSetting } from './hooks';
import { useEntry } from './recordHooks';

interface ShownJournal extends CoupleJournal {
  couple: Entry<'couple'>;
  /** A past journal: its screens offer nothing that adds, edits or deletes. */
  readOnly: boolean;
}

/** The couple journal that Couple mode shows: one being visited, the open one, or else the last. */
export function useShownJournal(): ShownJournal | undefined {
  const journals = useSetting('journals');
  const visitedId = useStore(useApp().visiting, ({ journalId }) => journalId);
  const journal =
    journals.find(({ id }) => id === visitedId) ?? openJournalOf(journals) ?? journals.at(-1);
  const { entry: couple } = useEntry(journal?.id ?? '', 'couple', journal?.id);
  return useMemo(
    () => journal && couple && { ...journal, couple, readOnly: journal.closedAt !== null },
    [journal, couple],
  );
}

export const JournalContext = createContext<ShownJournal | undefined>(undefined);

/** For the screens of Couple mode, which are mounted only while there is a journal to show. */
export function useJournal(): ShownJournal {
  const journal = useContext(JournalContext);
  if (!journal) throw new Error('useJournal was called outside Couple mode.');
  return journal;
}

/** For screens that both modes share: the journal of the mode that is on. */
export function useModeJournal(): { id: string; readOnly: boolean } {
  const shown = useShownJournal();
  const isSingle = useSetting('mode') === 'single';
  return isSingle ? { id: PERSONAL, readOnly: false } : (shown ?? { id: '', readOnly: true });
}

export function useCanEdit(journalId: string): boolean {
  const { settings, edits } = useApp();
  return useStore(settings, () => edits.canEdit(journalId));
}

export function useHasOpenJournal(): boolean {
  const id = openJournalOf(useSetting('journals'))?.id ?? '';
  return useEntry(id, 'couple', id).entry !== undefined;
}
