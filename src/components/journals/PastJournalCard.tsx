import { useCallback, type ReactNode } from 'react';
import { localDay } from '@/domain/days';
import type { CoupleJournal } from '@/domain/journals';
import { formatCoupleNames } from '@/domain/names';
import { formatEntryCount } from '@/domain/text';
import { canBeBroughtIn } from '@/state/bringIn';
import { useApp } from '@/state/hooks';
import { useHasOpenJournal } from '@/state/journalHooks';
import { useRecordsQuery } from '@/state/queryHooks';
import { useEntry } from '@/state/recordHooks';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { useGoHome } from '@/ui/navigation';
import { useOverlays } from '@/ui/Overlays';
import { useAttempt } from '@/ui/useAttempt';
import { CoupleAvatars } from '../home/CoupleAvatars';
import { openExport } from '../shell/navigationActions';
import { useBringIn } from './useBringIn';

export function PastJournalCard({ journal }: { journal: CoupleJournal }): ReactNode {
  const { id, closedAt } = journal;
  const { account, records, visiting, formats } = useApp();
  const { ask, toast } = useOverlays();
  const { run } = useAttempt();
  const goHome = useGoHome();
  const bringIn = useBringIn();
  const hasOpenJournal = useHasOpenJournal();
  const couple = useEntry(id, 'couple', id).entry?.data;
  const { value: count = 0 } = useRecordsQuery(
    useCallback(
      async () => (await records.all(id)).filter((record) => canBeBroughtIn(record, id)).length,
      [records, id],
    ),
  );

  function visit(): void {
    visiting.setState({ journalId: id });
    goHome();
  }

  const copy = () =>
    bringIn(
      { journalId: id, records: count },
      {
        message: (audience) =>
          `They are copied into your current journal, whoever wrote them, and ${audience}. Game rounds stay behind.`,
      },
    );

  async function remove(): Promise<void> {
    const choice = await ask({
      title: 'Remove your copy?',
      message:
        "This journal and its photos go from this phone and your account, for good. If you shared it, the other person's copy stays.",
      answers: [
        { value: 'export', label: 'Export first', icon: 'download-outline' },
        { value: 'remove', label: 'Remove for good', variant: 'danger' },
      ],
    });
    if (choice === 'export') openExport();
    if (choice !== 'remove') return;
    await account.removePastJournal(id);
    toast('Past journal removed');
  }

  return (
    <ListGroup>
      {couple && closedAt && (
        <ListRow
          title={formatCoupleNames(couple.names)}
          detail={`${formats.shortDay(couple.startDate)} to ${formats.shortDay(localDay(closedAt))}`}
          lines={3}
          leading={<CoupleAvatars names={couple.names} />}
        />
      )}
      {couple && (
        <ListRow
          title="Visit"
          detail={`${formatEntryCount(count)}, read-only`}
          icon="book-outline"
          tone="cream"
          onPress={visit}
        />
      )}
      {hasOpenJournal && count > 0 && (
        <ListRow
          title="Bring into my journal"
          icon="enter-outline"
          tone="sage"
          onPress={() => run(copy)}
        />
      )}
      <ListRow
        title="Remove my copy"
        icon="trash-outline"
        tone="danger"
        onPress={() => run(remove)}
      />
    </ListGroup>
  );
}
