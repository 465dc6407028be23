import type { ReactNode } from 'react';
import { DAYS_KEPT_AFTER_DELETION } from '@/domain/records/record';
import type { Pastel } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import type { IconName } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { IconTile } from '@/ui/tiles';
import { LegalLinks } from './LegalLinks';

const FACTS: { title: string; icon: IconName; tone: Pastel; text: string }[] = [
  {
    title: 'On this phone',
    icon: 'phone-portrait-outline',
    tone: 'cream',
    text: "Your whole journal, its photos and your drafts. With sync off, Fondays sends nothing anywhere. Your phone's own backup may include the journal.",
  },
  {
    title: 'On our server, with sync on',
    icon: 'cloud-outline',
    tone: 'sky',
    text: "Your email address, your devices' names, your entries and their photos, and the state of a subscription that you share. They are not end-to-end encrypted, so whoever runs the server could read them.",
  },
  {
    title: 'In the vault',
    icon: 'key-outline',
    tone: 'lilac',
    text: 'Vault photos are end-to-end encrypted. The server gets only sealed files, and only after you have saved a recovery code. Your PIN stays on this phone.',
  },
  {
    title: 'With your partner',
    icon: 'heart-outline',
    tone: 'blush',
    text: 'A linked partner sees the journal that you share, and keeps a read-only copy after an unlink. They never see Single mode, your vault or your other journals.',
  },
  {
    title: 'With nobody else',
    icon: 'eye-off-outline',
    tone: 'sage',
    text: 'There are no ads, analytics or trackers. A photo loses its location and camera details when you add it.',
  },
  {
    title: 'When you delete',
    icon: 'trash-outline',
    tone: 'cream',
    text: `An entry waits ${DAYS_KEPT_AFTER_DELETION} days under Recently deleted, then goes with its photos. Delete all data removes your account and wipes this phone; only a partner's read-only copy stays.`,
  },
];

export function Privacy(): ReactNode {
  return (
    <Screen overline="What is kept where" title="Privacy">
      {FACTS.map(({ title, icon, tone, text }) => (
        <Card key={title} padding="lg">
          <Row>
            <IconTile icon={icon} tone={tone} />
            <Text role="heading" aria-level={2} variant="strong">
              {title}
            </Text>
          </Row>
          <Text soft>{text}</Text>
        </Card>
      ))}
      <LegalLinks />
    </Screen>
  );
}
