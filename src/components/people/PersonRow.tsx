import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import type { Acquaintance } from '@/domain/people';
import { useApp } from '@/state/hooks';
import { pastelFor } from '@/theme/tokens';
import { Chip } from '@/ui/Chip';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { Avatar } from '@/ui/tiles';
import { recordRoute } from '../records/kindLooks';
import { STATUS_LOOKS } from './statuses';

export const PersonRow = memo(function PersonRow({ person, lastDate }: Acquaintance): ReactNode {
  const { formats } = useApp();
  const { name, status, photoIds } = person.data;
  const unbrokenDay = lastDate && formats.shortDay(lastDate).replaceAll(' ', '\u00a0');
  return (
    <ListGroup>
      <ListRow
        title={name}
        detail={lastDate ? `Last date ${unbrokenDay}` : 'No dates yet'}
        lines={2}
        leading={<Avatar name={name} tone={pastelFor(person.id)} photoId={photoIds[0]} />}
        trailing={<Chip {...STATUS_LOOKS[status]} />}
        onPress={() => router.navigate(recordRoute(person))}
      />
    </ListGroup>
  );
});
