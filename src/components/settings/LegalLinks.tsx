import type { ReactNode } from 'react';
import { Icon } from '@/ui/Icon';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { useLegalLinks } from './useLegalLinks';

export function LegalLinks(): ReactNode {
  const links = useLegalLinks();
  if (links.length === 0) return null;
  return (
    <ListGroup>
      {links.map(({ label, onPress }) => (
        <ListRow
          key={label}
          title={label}
          icon="document-text-outline"
          trailing={<Icon name="open-outline" soft />}
          onPress={onPress}
        />
      ))}
    </ListGroup>
  );
}
