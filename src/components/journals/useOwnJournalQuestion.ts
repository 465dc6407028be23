import { useEffect, useEffectEvent } from 'react';
import type { OwnJournalQuestion } from '@/state/account/saved';
import { useApp } from '@/state/hooks';
import { useOverlays } from '@/ui/Overlays';
import { useAttempt } from '@/ui/useAttempt';
import { useAccount } from '../account/useAccount';
import { useLink } from '../partner/useLink';
import { useBringIn } from './useBringIn';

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
