import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import type { Day } from '@/domain/days';
import type { Entry } from '@/domain/records/record';
import { useApp } from '@/state/hooks';
import { Chip } from '@/ui/Chip';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { recordRoute } from '../records/kindLooks';
import { PersonAvatar } from './PersonAvatar';
import { STATUS_LOOKS } from './statuses';

interface PersonRowProps {
  person: Entry<'person'>;
  lastDate: Day | undefined;
  areDatesLoaded: boolean;
}

const NO_BREAK_SPACE = '\u00a0';

export const PersonRow = memo(function PersonRow({
  person,
  lastDate,
  areDatesLoaded,
}: PersonRowProps): ReactNode {
  const { formats } = useApp();
  const day = lastDate && formats.shortDay(lastDate).replaceAll(' ', NO_BREAK_SPACE);
  // The blank line keeps the row's layout stable while the dates load.
  const fallback = areDatesLoaded ? 'No dates yet' : NO_BREAK_SPACE;
  return (
    <ListGroup>
      <ListRow
        title={person.data.name}
        detail={day ? `Last date ${day}` : fallback}
        lines={2}
        leading={<PersonAvatar person={person} />}
        trailing={<Chip {...STATUS_LOOKS[person.data.status]} />}
        onPress={() => router.navigate(recordRoute(person))}
      />
    </ListGroup>
  );
});
