import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Day } from '@/domain/days';
import { useHasOpenJournal, useJournal } from '@/state/journalHooks';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { useEnterMode } from '../onboarding/modes';
import { ENTER_INVITE, openExport, START_NEW_JOURNAL } from '../shell/navigationActions';
import { CounterCard } from './CounterCard';
import { DayCount } from './DayCount';

/** Home of a read-only journal. It omits the countdowns and On this day. */
export function PastJournalHome({ endDate }: { endDate: Day }): ReactNode {
  const { startDate, names, photoIds } = useJournal().couple.data;
  const hasOpenJournal = useHasOpenJournal();
  return (
    <Screen overline="Yours to keep" title="Past journal" gap="sm">
      <CounterCard names={names} coverId={photoIds[0]}>
        <DayCount startDate={startDate} endDate={endDate} />
      </CounterCard>
      {!hasOpenJournal && <NextSteps />}
      <Section title="This journal">
        <ListGroup>
          <ListRow
            title="Special days"
            icon="gift-outline"
            tone="cream"
            onPress={() => router.navigate('/special-days')}
          />
          <ListRow title="Export a copy" icon="download-outline" tone="sage" onPress={openExport} />
          <ListRow
            title="Manage past journals"
            icon="albums-outline"
            tone="sky"
            onPress={() => router.navigate('/settings/past-journals')}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}

function NextSteps(): ReactNode {
  const enterMode = useEnterMode();
  return (
    <Section title="When you're ready">
      <ListGroup>
        <ListRow
          title="Switch to Single mode"
          icon="person-outline"
          tone="lilac"
          onPress={() => enterMode('single')}
        />
        <ListRow
          title={START_NEW_JOURNAL.label}
          icon="heart-outline"
          tone="blush"
          onPress={START_NEW_JOURNAL.onPress}
        />
        <ListRow
          title={ENTER_INVITE.label}
          icon="ticket-outline"
          tone="blush"
          onPress={ENTER_INVITE.onPress}
        />
      </ListGroup>
    </Section>
  );
}
