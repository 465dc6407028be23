import type { ReactNode } from 'react';
import { useApp } from '@/state/hooks';
import { EmptyState } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { useAttempt } from '@/ui/useAttempt';
import { LegalLinks } from './LegalLinks';

const LICENCES = [
  {
    title: 'Golos Text',
    detail: '© 2019 The Golos Text Project Authors. SIL Open Font License 1.1',
    icon: 'text-outline',
    url: 'https://openfontlicense.org',
  },
  {
    title: 'Ionicons',
    detail: '© Ionic. MIT License',
    icon: 'shapes-outline',
    url: 'https://opensource.org/license/mit',
  },
] as const;

export function About(): ReactNode {
  const { build, system } = useApp().services;
  const { run } = useAttempt();
  return (
    <Screen title="About">
      <EmptyState
        icon="heart-outline"
        tone="blush"
        title="Fondays"
        message={`Version ${build.version}`}
      />
      <LegalLinks />
      <Section title="Licences">
        <ListGroup>
          {LICENCES.map(({ url, ...row }) => (
            <ListRow
              key={url}
              {...row}
              trailing={<Icon name="open-outline" soft />}
              onPress={() => run(() => system.openUrl(url))}
            />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
