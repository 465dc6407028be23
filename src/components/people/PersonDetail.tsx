import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { PERSONAL } from '@/domain/journals';
import { plansByStage } from '@/domain/plans';
import type { Entry } from '@/domain/records/record';
import { useApp, useNow } from '@/state/hooks';
import { useEntries, useEntry, type Loading } from '@/state/recordHooks';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState, type EmptyStateProps } from '@/ui/EmptyState';
import { Column, Row } from '@/ui/layout';
import { ListScreen } from '@/ui/ListScreen';
import { createSection, insertMonthTitles } from '@/ui/listSections';
import { LoadState } from '@/ui/LoadState';
import { Screen } from '@/ui/Screen';
import { DateRow } from '../dates/DateRow';
import { Gallery } from '../photos/Gallery';
import { PlanRow } from '../plans/PlanRow';
import { addAction, editorRoute, KIND_LOOKS } from '../records/kindLooks';
import { MissingRecord } from '../records/MissingRecord';
import { DeletePersonButton } from './DeletePersonButton';
import { PersonCard } from './PersonCard';

const NO_DATES: EmptyStateProps = {
  ...KIND_LOOKS.dateLog,
  title: 'No dates yet',
  message: "Plan one, or log one that you've been on.",
};

function usePersonEntries<K extends 'dateLog' | 'plan'>(
  kind: K,
  personId: string,
): Loading & { entries: Entry<K>[] } {
  const { entries: allEntries, ...loading } = useEntries(PERSONAL, kind);
  const entries = useMemo(
    () => allEntries.filter(({ data }: Entry<'dateLog' | 'plan'>) => data.personId === personId),
    [allEntries, personId],
  );
  return { ...loading, entries };
}

/** A list, since the dates with one person can run to thousands. */
export function PersonDetail({ id }: { id: string }): ReactNode {
  const { formats } = useApp();
  const { entry: person, ...personLoading } = useEntry(PERSONAL, 'person', id);
  const { entries: dates, ...datesLoading } = usePersonEntries('dateLog', id);
  const { entries: plans, ...plansLoading } = usePersonEntries('plan', id);
  const now = useNow();
  const items = useMemo(() => {
    const { upcoming, passed } = plansByStage(plans, now);
    return [
      ...createSection('Plans', [...upcoming, ...passed]),
      ...insertMonthTitles(dates, ({ data }) => data.date, formats),
    ];
  }, [plans, dates, now, formats]);

  const pending = [datesLoading, plansLoading].find(({ status }) => status === 'loading');
  if (!person || pending) return <MissingRecord kind="person" loading={pending ?? personLoading} />;

  const frame = {
    title: 'Person',
    footer: <PersonActions personId={id} />,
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
  const profile = (
    <>
      <LoadState {...datesLoading} />
      <LoadState {...plansLoading} />
      <Gallery record={person} part="cover" />
      <PersonCard person={person} dates={dates} />
      <Gallery record={person} part="others" />
    </>
  );
  if (items.length === 0) {
    return (
      <Screen {...frame}>
        {profile}
        <EmptyState {...NO_DATES} />
      </Screen>
    );
  }
  return (
    <ListScreen<Entry<'plan'> | Entry<'dateLog'>>
      {...frame}
      lead={profile}
      items={items}
      renderItem={(item) =>
        item.kind === 'plan' ? (
          <PlanRow plan={item} withoutPerson />
        ) : (
          <DateRow date={item} withoutPerson />
        )
      }
      empty={NO_DATES}
    />
  );
}

function PersonActions({ personId }: { personId: string }): ReactNode {
  return (
    <Row gap="sm">
      <Column fill>
        <Button
          label="Plan a date"
          variant="secondary"
          onPress={addAction('plan', { personId }).onPress}
        />
      </Column>
      <Column fill>
        <Button label="Log a date" onPress={addAction('dateLog', { personId }).onPress} />
      </Column>
    </Row>
  );
}
