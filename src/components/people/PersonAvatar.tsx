import type { ReactNode } from 'react';
import type { Entry } from '@/domain/records/record';
import { pastelFor } from '@/theme/tokens';
import { Avatar } from '@/ui/tiles';

export function PersonAvatar({ person: { id, data } }: { person: Entry<'person'> }): ReactNode {
  return <Avatar name={data.name} tone={pastelFor(id)} photoId={data.photoIds[0]} />;
}
