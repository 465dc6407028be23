// The rows of Settings that say how things stand.
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Area } from '@/domain/entitlement';
import { listPastJournals, PERSONAL } from '@/domain/journals';
import { formatCoupleNames } from '@/domain/names';
import { PROFILE_ID } from '@/domain/records/kinds';
import { counted } from '@/domain/text';
import { useApp, useEntitlement, useSetting } from '@/state/hooks';
import { useShownJournal } from '@/state/journalHooks';
import { useEntry } from '@/state/recordHooks';
import { ListRow } from '@/ui/ListRow';
import { planName } from '../paywall/products';

export function CoupleRow(): ReactNode {
  const { formats } = useApp();
  const journal = useShownJournal();
  if (!journal) return null;
  const { names, startDate } = journal.couple.data;
  return (
    <ListRow
      title="Names and start date"
      detail={`${formatCoupleNames(names)} · ${formats.shortDay(startDate)}`}
      lines={2}
      icon="heart-outline"
      tone="blush"
      onPress={journal.readOnly ? undefined : () => router.navigate('/two-of-you')}
    />
  );
}

export function PastJournalsRow(): ReactNode {
  const count = listPastJournals(useSetting('journals')).length;
  return (
    <ListRow
      title="Past journals"
      detail={count > 0 ? counted(count, 'journal') : 'None'}
      icon="albums-outline"
      tone="cream"
      onPress={() => router.navigate('/settings/past-journals')}
    />
  );
}

export function ProfileRow(): ReactNode {
  const profile = useEntry(PERSONAL, 'profile', PROFILE_ID).entry?.data;
  return (
    <ListRow
      title="Name and currency"
      detail={profile && `${profile.displayName} · ${profile.currency}`}
      lines={2}
      icon="person-outline"
      tone="lilac"
      onPress={() => router.navigate('/settings/profile')}
    />
  );
}

export function SubscriptionRow({ area }: { area: Area }): ReactNode {
  return (
    <ListRow
      title="Subscription"
      detail={planName(useEntitlement(area))}
      icon="sparkles-outline"
      tone="cream"
      onPress={() => router.navigate('/settings/subscription')}
    />
  );
}
