import { useMemo, useState, type ReactNode } from 'react';
import { PERSONAL } from '@/domain/journals';
import { sortByStatus } from '@/domain/people';
import { counted } from '@/domain/text';
import { useEntries } from '@/state/recordHooks';
import { ListScreen } from '@/ui/ListScreen';
import { Segmented } from '@/ui/Segmented';
import { addAction, KIND_LOOKS } from '../records/kindLooks';
import { PersonRow } from './PersonRow';
import { STATUS_LOOKS, STATUS_OPTIONS, type Status } from './statuses';
import { useLastDates } from './useLastDates';

const FILTERS = [{ value: null, label: 'All' }, ...STATUS_OPTIONS];

/** The order doesn't depend on the dates, so the list renders before they have loaded. */
export function PeopleList(): ReactNode {
  const { entries: people, ...loading } = useEntries(PERSONAL, 'person');
  const { lastDates, status: datesStatus } = useLastDates();
  const [filter, setFilter] = useState<Status | null>(null);
  const [previousCount, setPreviousCount] = useState(people.length);
  if (people.length !== previousCount) {
    setPreviousCount(people.length);
    // A filter must not hide someone who was just added.
    if (people.length > previousCount) setFilter(null);
  }
  const visiblePeople = useMemo(
    () => (filter ? people.filter(({ data }) => data.status === filter) : sortByStatus(people)),
    [people, filter],
  );
  const hasPeople = people.length > 0;
  const emptyContent =
    hasPeople && filter
      ? {
          title: 'Nobody here',
          message: `No one is marked ${STATUS_LOOKS[filter].label}.`,
          action: { label: 'Show everyone', onPress: () => setFilter(null) },
        }
      : {
          title: 'Add your first person',
          message: "A name or nickname is enough. Only you see what's here.",
        };
  return (
    <ListScreen
      overline={hasPeople ? counted(people.length, 'person', 'people') : 'Just for you'}
      title="People"
      toolbar={
        hasPeople && (
          <Segmented label="Show" options={FILTERS} value={filter} onChange={setFilter} />
        )
      }
      action={addAction('person')}
      loading={loading}
      view={filter ?? 'all'}
      items={visiblePeople}
      renderItem={(person) => (
        <PersonRow
          person={person}
          lastDate={lastDates.get(person.id)}
          areDatesLoaded={datesStatus === 'ready'}
        />
      )}
      empty={{ ...KIND_LOOKS.person, ...emptyContent }}
    />
  );
}
