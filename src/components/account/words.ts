import { daysBetween, localDay, localTime, type Instant } from '@/domain/days';
import { countdown } from '@/domain/formats';
import { API_ERRORS } from '@/domain/sync/errors';
import { counted } from '@/domain/text';
import type { SyncPhase } from '@/state/account/status';
import type { Unsynced } from '@/state/account/unsynced';
import { useApp, useToday } from '@/state/hooks';
import type { Tone } from '@/theme/tokens';
import type { IconName } from '@/ui/Icon';
import { useAccount } from './useAccount';

export const SIGN_IN_MESSAGE = API_ERRORS.signed_out[1];

interface SyncLook {
  title: string;
  icon: IconName;
  tone: Tone;
}

export const PHASE_LOOKS: Record<SyncPhase, SyncLook> = {
  off: { title: 'Sync is off', icon: 'phone-portrait-outline', tone: 'sky' },
  signedOut: { title: 'Signed out', icon: 'person-circle-outline', tone: 'cream' },
  accountDeleted: { title: 'Account deleted', icon: 'alert-circle-outline', tone: 'cream' },
  offline: { title: 'Waiting to connect', icon: 'cloud-offline-outline', tone: 'sky' },
  syncing: { title: 'Syncing…', icon: 'sync-outline', tone: 'lilac' },
  synced: { title: 'Up to date', icon: 'cloud-done-outline', tone: 'sage' },
};

/** How sync stands, in a few words. It is never "Up to date" while something was refused. */
export function useSyncLook(): SyncLook {
  const phase = useAccount('phase');
  const photos = useAccount('photos').refused.reduce((sum, { count }) => sum + count, 0);
  const refused = unsyncedInWords({ edits: useAccount('refused').length, photos });
  return refused && phase === 'synced'
    ? { title: `${refused} couldn't sync`, icon: 'alert-circle-outline', tone: 'cream' }
    : PHASE_LOOKS[phase];
}

/** "3 changes and 1 photo", or nothing. */
export function unsyncedInWords({ edits, photos }: Unsynced): string {
  return [edits > 0 && counted(edits, 'change'), photos > 0 && counted(photos, 'photo')]
    .filter(Boolean)
    .join(' and ');
}

/** Gives a function that words a moment: "today at 19:30", or with its date when further off. */
export function useMomentInWords(): (moment: Instant) => string {
  const { formats } = useApp();
  const today = useToday();
  return (moment) => {
    const daysAway = daysBetween(today, localDay(moment));
    return Math.abs(daysAway) > 1
      ? formats.moment(moment)
      : `${countdown(daysAway)} at ${formats.time(localTime(moment))}`;
  };
}
