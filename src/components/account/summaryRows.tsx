// The ways in to sync and linking, each saying how things stand.
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '@/ui/ListRow';
import { useLink } from '../partner/useLink';
import { openPartnerLink } from '../shell/navigationActions';
import { useSyncLook } from './words';

export function SyncRow(): ReactNode {
  return (
    <ListRow
      title="Cloud sync"
      detail={useSyncLook().title}
      lines={2}
      icon="cloud-outline"
      tone="sky"
      onPress={() => router.navigate('/settings/sync')}
    />
  );
}

export function PartnerRow(): ReactNode {
  const link = useLink();
  const details = {
    none: 'Not linked',
    unlinked: 'Not linked',
    invited: link?.hasExpired ? 'Your invite has expired' : `Waiting for ${link?.partner}`,
    linked: `Linked with ${link?.partner}`,
  };
  return (
    <ListRow
      title="Partner link"
      detail={details[link?.linkState ?? 'none']}
      lines={2}
      icon="link-outline"
      tone="lilac"
      onPress={openPartnerLink}
    />
  );
}
