import type { ReactNode } from 'react';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { openPartnerLink } from '../shell/navigationActions';
import { useLink } from './useLink';

export function InvitePrompt(): ReactNode {
  const link = useLink();
  if (!link) return null;
  const isWaiting = link.linkState === 'invited' && !link.hasExpired;
  return (
    <Section title="Together">
      <ListGroup>
        <ListRow
          title={`${isWaiting ? 'Waiting for' : 'Invite'} ${link.partner}`}
          detail={isWaiting ? 'Your invite is ready to share' : 'One journal, on both your phones'}
          lines={2}
          icon="person-add-outline"
          tone="lilac"
          onPress={openPartnerLink}
        />
      </ListGroup>
    </Section>
  );
}
