// The ways in to sync and linking, each saying how things stand.
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useJournal } from '@/state/journalHooks';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { useLink } from '../partner/useLink';
import { useSyncLook } from './words';

const openPartnerLink = () => router.navigate('/settings/partner');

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

/** For the foot of Home, until a partner is linked. */
export function InvitePrompt(): ReactNode {
  const link = useLink();
  if (useJournal().readOnly || !link || link.linkState === 'linked') return null;
  const isWaiting = link.linkState === 'invited' && !link.hasExpired;
  return (
    <Section title="Together">
      <ListGroup>
        <ListRow
          title={`${isWaiting ? 'Waiting for' : 'Invite'} ${link.partner}`}
          detail={isWaiting ? 'Your invite is ready to share' : 'One journal, on both your phones'}
          lines={2}
          icon="paper-plane-outline"
          tone="lilac"
          onPress={openPartnerLink}
        />
      </ListGroup>
    </Section>
  );
}
