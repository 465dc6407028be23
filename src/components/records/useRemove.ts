import { getRecordKey, type RecordRef } from '@/domain/records/record';
import { useApp } from '@/state/hooks';
import { useOverlays } from '@/ui/Overlays';
import { useAttempt } from '@/ui/useAttempt';

/** Gives a function that deletes records, says so with an Undo, and gives whether it worked. */
export function useRemove(): (records: readonly RecordRef[], message: string) => Promise<boolean> {
  const { edits, drafts } = useApp();
  const { toast } = useOverlays();
  const { run } = useAttempt();
  return (records, message) =>
    run(async () => {
      await edits.remove(records);
      toast(message, { label: 'Undo', onPress: () => run(() => edits.undoRemove(records)) });
      await drafts.update(
        Object.fromEntries(records.map((record) => [getRecordKey(record), undefined])),
      );
    });
}
