import { nameAt, openJournalOf, otherSeat, type CoupleJournal } from '@/domain/journals';
import { shortenName } from '@/domain/names';
import type { Invite } from '@/domain/sync/protocol';
import { useNow, useSetting } from '@/state/hooks';
import { useEntry } from '@/state/recordHooks';
import { useAccount } from '../account/useAccount';

export interface Link extends CoupleJournal {
  names: [string, string];
  /** The other person's name, shortened to fit a sentence. */
  partner: string;
  /** The invite made on this device, while it can be used. */
  invite: Invite | null;
  hasExpired: boolean;
}

/** How the open journal is linked, whichever journal is on screen. */
export function useLink(): Link | undefined {
  const journal = openJournalOf(useSetting('journals'));
  const names = useEntry(journal?.id ?? '', 'couple', journal?.id).entry?.data.names;
  const sent = useAccount('sentInvite');
  const serverNow = Date.parse(useNow()) + useSetting('clockOffsetMs');
  if (!journal || !names) return undefined;
  const hasExpired = sent !== null && Date.parse(sent.expiresAt) <= serverNow;
  const partner = shortenName(nameAt(names, otherSeat(journal.seat)));
  return { ...journal, names, partner, invite: hasExpired ? null : sent, hasExpired };
}
