import { formatEntryCount } from '@/domain/text';
import type { OwnJournalQuestion } from '@/state/account/saved';
import { useApp } from '@/state/hooks';
import { useOverlays } from '@/ui/Overlays';
import { useLink } from '../partner/useLink';

interface Wording {
  message(audience: string): string;
  dismissLabel?: string;
}

/** Gives a function that asks, copies a past journal into the open one, and gives the answer. */
export function useBringIn(): (from: OwnJournalQuestion, wording: Wording) => Promise<boolean> {
  const { account } = useApp();
  const { ask, toast } = useOverlays();
  const link = useLink();
  const audience =
    link?.linkState === 'linked'
      ? `${link.partner} will see them, photos included`
      : 'a partner who joins will see them, photos included';

  return async ({ journalId, records }, wording) => {
    const isConfirmed = await ask({
      ...wording,
      title: `Bring in ${formatEntryCount(records)}?`,
      message: wording.message(audience),
      answers: [{ value: true, label: 'Bring in', variant: 'primary' }],
    });
    if (!isConfirmed) return false;
    const added = await account.bringInJournal(journalId);
    toast(added > 0 ? `${formatEntryCount(added)} brought in` : 'They were all brought in before');
    return true;
  };
}
