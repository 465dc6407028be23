import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { PERSONAL } from '@/domain/journals';
import { plansByStage } from '@/domain/plans';
import type { Entry } from '@/domain/records/record';
import { useNow } from '@/state/hooks';
import { useEntries, useEntry, type Loading } from '@/state/recordHooks';
import { Button, IconButton } from '@/ui/Button';
import { ListGroup } from '@/ui/ListRow';
import { ListScreen, titled } from '@/ui/ListScreen';
import { Screen } from '@/ui/Screen';
import { DateRow } from '../dates/DateRow';
import { NO_DATES } from '../dates/DateList';
import { Gallery } from '../photos/Gallery';
import { PlanRow } from '../plans/PlanRow';
import { addAction, editorRoute } from '../records/kindLooks';
import { MissingRecord } from '../records/MissingRecord';
import { DeletePersonButton } from './DeletePersonButton';
import { PersonCard } from './PersonCard';

function useTheirs<K extends 'dateLog' | 'plan'>(
  kind: K,
  personId: string,
): Loading & { theirs: Entry<K>[] } {
  const { entries, ...loading } = useEntries(PERSONAL, kind);
  const theirs = useMemo(
    () => entries.filter(({ data }: Entry<'dateLog' | 'plan'>) => data.personId === personId),
    [entries, personId],
  );
  return { ...loading, theirs };
}

/** A list, since the dates with one person can run to thousands. */
export function PersonDetail({ id }: { id: string }): ReactNode {
  const { entry: person, ...loading } = useEntry(PERSONAL, 'person', id);
  const { theirs: dates, ...datesLoading } = useTheirs('dateLog', id);
  const { theirs: plans, ...plansLoading } = useTheirs('plan', id);
  const now = useNow();
  const items = useMemo(() => {
    const { upcoming, passed } = plansByStage(plans, now);
    return [...titled('Plans', [...upcoming, ...passed]), ...titled('Dates', dates)];
  }, [plans, dates, now]);

  const awaited = [datesLoading, plansLoading].find(({ status }) => status === 'loading');
  if (!person || awaited) return <MissingRecord kind="person" loading={awaited ?? loading} />;

  const frame = {
    title: 'Person',
    action: addAction('dateLog', { personId: id }),
    buttons: (
      <>
        <DeletePersonButton person={person} dates={dates} plans={plans} />
        <IconButton
          label="Edit"
          icon="create-outline"
          onPress={() => router.navigate(editorRoute('person', { id }))}
        />
      </>
    ),
  };
  const about = (
    <>
      <Gallery record={person} part="cover" />
      <PersonCard person={person} dates={dates} />
      <Gallery record={person} part="others" />
      <Button
        {...addAction('plan', { personId: id })}
        label="Plan a date"
        icon="calendar-outline"
        variant="secondary"
        compact
      />
    </>
  );
  if (items.length === 0) return <Screen {...frame}>{about}</Screen>;
  return (
    <ListScreen<Entry<'plan'> | Entry<'dateLog'>>
      {...frame}
      loading={datesLoading}
      lead={about}
      items={items}
      renderItem={(item) =>
        item.kind === 'plan' ? (
          <ListGroup>
            <PlanRow plan={item} withoutPerson />
          </ListGroup>
        ) : (
          <DateRow date={item} ofOnePerson />
        )
      }
      empty={NO_DATES}
    />
  );
}
