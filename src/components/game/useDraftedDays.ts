import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Day } from '@/domain/days';
import { getRecordKey } from '@/domain/records/record';
import { useApp } from '@/state/hooks';
import { useJournal } from '@/state/journalHooks';

/** The days for which an answer was begun on this phone and not submitted. */
export function useDraftedDays(): Day[] {
  const prefix = getRecordKey({ journalId: useJournal().id, kind: 'gameAnswer', id: '' });
  return useStore(
    useApp().drafts,
    useShallow((drafts) =>
      Object.entries(drafts).flatMap(([key, draft]) =>
        draft && key.startsWith(prefix) ? draft.id.slice(0, 10) : [],
      ),
    ),
  );
}
