import type { ReactNode } from 'react';
import { DAYS_KEPT_AFTER_DELETION } from '@/domain/records/record';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { VAULT_ICON } from '../lock/icons';
import { LegalLinks } from './LegalLinks';

export function Privacy(): ReactNode {
  return (
    <Screen title="Privacy">
      <Section title="What is kept where">
        <ListGroup>
          <ListRow
            title="On this phone"
            detail="Your whole journal, its photos and your drafts. With sync off, Fondays uploads none of it. Your phone's own backup may include it."
            icon="phone-portrait-outline"
            tone="cream"
          />
          <ListRow
            title="On our server"
            detail="With sync on: your email address, device names, entries, photos and shared subscription. These are not end-to-end encrypted, so whoever runs the server could read them."
            icon="cloud-outline"
            tone="sky"
          />
          <ListRow
            {...VAULT_ICON}
            title="In the vault"
            detail="These photos are end-to-end encrypted, and sync only after you save a recovery code. The server never gets that code or your PIN."
          />
        </ListGroup>
      </Section>
      <Section title="Who sees it">
        <ListGroup>
          <ListRow
            title="A linked partner"
            detail="Sees the journal you share, and keeps a read-only copy after an unlink. Never Single mode, your vault or your other journals."
            icon="heart-outline"
            tone="blush"
          />
          <ListRow
            title="No advertisers"
            detail="There are no ads, analytics or trackers. A photo loses its location and camera details when you add it."
            icon="eye-off-outline"
            tone="sage"
          />
        </ListGroup>
      </Section>
      <Section title="When you delete">
        <ListGroup>
          <ListRow
            title="An entry"
            detail={`Waits ${DAYS_KEPT_AFTER_DELETION} days under Recently deleted, then goes with its photos.`}
            icon="arrow-undo-outline"
          />
          <ListRow
            title="All your data"
            detail="Your account is removed and this phone is wiped. Only a partner's read-only copy stays on the server."
            icon="trash-outline"
          />
        </ListGroup>
      </Section>
      <LegalLinks />
    </Screen>
  );
}
