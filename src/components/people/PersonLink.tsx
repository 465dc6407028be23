import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PERSONAL } from '@/domain/journals';
import { useEntry } from '@/state/recordHooks';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { recordRoute } from '../records/kindLooks';
import { PersonAvatar } from './PersonAvatar';
import { usePersonName } from './usePersonName';

/** Links a date or a plan to its person. For a deleted person, the row is not pressable. */
export function PersonLink({ personId }: { personId: string }): ReactNode {
  const { entry: person } = useEntry(PERSONAL, 'person', personId);
  const name = usePersonName(personId);
  return (
    <ListGroup>
      <ListRow
        title={name}
        detail={person && 'Notes, plans and dates'}
        lines={2}
        icon="person-outline"
        leading={person && <PersonAvatar person={person} />}
        onPress={person && (() => router.navigate(recordRoute(person)))}
      />
    </ListGroup>
  );
}
