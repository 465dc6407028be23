import { useEffect, useEffectEvent } from 'react';
import { counted } from '@/domain/text';
import type { OwnJournalQuestion } from '@/state/account/saved';
import { useApp } from '@/state/hooks';
import { useOverlays } from '@/ui/Overlays';
import { useAttempt } from '@/ui/useAttempt';
import { useAccount } from '../account/useAccount';
import { useLink } from '../partner/useLink';

export const entriesInWords = (count: number): string => counted(count, 'entry', 'entries');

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
    const isWanted = await ask({
      ...wording,
      title: `Bring in ${entriesInWords(records)}?`,
      message: wording.message(audience),
      answers: [{ value: true, label: 'Bring in', variant: 'primary' }],
    });
    if (!isWanted) return false;
    const added = await account.bringInJournal(journalId);
    toast(added > 0 ? `${entriesInWords(added)} brought in` : 'They were all brought in before');
    return true;
  };
}

/** Asks what is to become of a journal that a sign-in or a join has set aside. */
export function useOwnJournalQuestion(): void {
  const { account } = useApp();
  const { toast } = useOverlays();
  const { run } = useAttempt();
  const bringIn = useBringIn();
  const question = useAccount('question');
  const isFetching = useAccount('isFetching');
  // The question names the partner, and a copy must not cross one that is still on its way.
  const isReady = useLink() !== undefined && !isFetching;

  const askAbout = useEffectEvent((own: OwnJournalQuestion) =>
    run(async () => {
      const isBroughtIn = await bringIn(own, {
        message: (audience) =>
          `You had a journal of your own before this one. If you bring its entries in, ${audience}. If not, they stay yours alone.`,
        dismissLabel: 'Keep as a past journal',
      });
      if (isBroughtIn) return;
      await account.keepAsPastJournal();
      toast('Kept in Settings, under Past journals');
    }),
  );
  useEffect(() => {
    if (question && isReady) void askAbout(question);
  }, [question, isReady]);
}
