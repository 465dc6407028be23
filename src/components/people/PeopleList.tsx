import { useMemo, useState, type ReactNode } from 'react';
import { counted } from '@/domain/text';
import { ListScreen } from '@/ui/ListScreen';
import { Segmented } from '@/ui/Segmented';
import { addAction, KIND_LOOKS } from '../records/kindLooks';
import { PersonRow } from './PersonRow';
import { STATUS_LOOKS, STATUS_OPTIONS, type Status } from './statuses';
import { useAcquaintances } from './useAcquaintances';

const FILTERS = [{ value: null, label: 'All' }, ...STATUS_OPTIONS];

export function PeopleList(): ReactNode {
  const { everyone, ...loading } = useAcquaintances();
  const [status, setStatus] = useState<Status | null>(null);
  const [knownCount, setKnownCount] = useState(everyone.length);
  if (everyone.length !== knownCount) {
    setKnownCount(everyone.length);
    // A filter must not hide someone who was just added.
    if (everyone.length > knownCount) setStatus(null);
  }
  const shown = useMemo(
    () => everyone.filter(({ person }) => !status || person.data.status === status),
    [everyone, status],
  );
  const hasPeople = everyone.length > 0;
  const emptyWords =
    hasPeople && status
      ? { title: 'Nobody here', message: `No one is marked ${STATUS_LOOKS[status].label}.` }
      : {
          title: 'Add your first person',
          message: "A name or nickname is enough. Only you see what's here.",
        };
  return (
    <ListScreen
      overline={hasPeople ? counted(everyone.length, 'person', 'people') : 'Just for you'}
      title="People"
      toolbar={
        hasPeople && (
          <Segmented label="Show" options={FILTERS} value={status} onChange={setStatus} />
        )
      }
      action={addAction('person')}
      loading={loading}
      view={status ?? 'all'}
      items={shown}
      renderItem={(acquaintance) => <PersonRow {...acquaintance} />}
      empty={{ ...KIND_LOOKS.person, ...emptyWords }}
    />
  );
}
