import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PERSONAL } from '@/domain/journals';
import { formatSpent } from '@/domain/money/writing';
import { kinds, type DataOf } from '@/domain/records/kinds';
import { useApp } from '@/state/hooks';
import { useEntry } from '@/state/recordHooks';
import { pastelFor } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Column, Row } from '@/ui/layout';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { Avatar } from '@/ui/tiles';
import { usePersonName } from '../people/usePersonName';
import { Gallery } from '../photos/Gallery';
import { recordRoute } from '../records/kindLooks';
import { RecordDetail } from '../records/RecordDetail';
import { FeelingFace, feelingInWords } from './FeelingFace';
import { FEELING_LOOKS } from './feelingLooks';

export function DateDetail({ id }: { id: string }): ReactNode {
  return (
    <RecordDetail kind="dateLog" journalId={PERSONAL} id={id}>
      {(date) => (
        <>
          <Gallery record={date} part="cover" />
          <HowItWent data={date.data} />
          <Company personId={date.data.personId} />
          <Gallery record={date} part="others" />
        </>
      )}
    </RecordDetail>
  );
}

function HowItWent({ data }: { data: DataOf<'dateLog'> }): ReactNode {
  const { formats, services } = useApp();
  const { date, feeling, feelingTag, notes } = data;
  const { tone } = FEELING_LOOKS[feeling];
  const spent = formatSpent(data, services.system.region.locale);
  return (
    <Card gap="lg">
      <Row align="flex-start">
        <Column fill gap="xs">
          <Text variant="overline" soft>
            {formats.day(date)}
          </Text>
          <Text role="heading" aria-level={2} variant="figure" selectable>
            {kinds.dateLog.headline?.(data)}
          </Text>
        </Column>
        <FeelingFace feeling={feeling} />
      </Row>
      {notes ? <Text selectable>{notes}</Text> : null}
      <Row wrap gap="sm">
        <Chip tone={tone} label={feelingInWords(feeling)} />
        {feelingTag ? <Chip tone={tone} label={feelingTag} /> : null}
        <Chip icon="wallet-outline" label={spent ?? 'Nothing spent'} />
      </Row>
    </Card>
  );
}

function Company({ personId }: { personId: string }): ReactNode {
  const { entry: person } = useEntry(PERSONAL, 'person', personId);
  const name = usePersonName(personId);
  const photoId = person?.data.photoIds[0];
  return (
    <ListGroup>
      <ListRow
        title={name}
        detail={person && 'See all your dates'}
        lines={2}
        icon="person-outline"
        leading={person && <Avatar name={name} tone={pastelFor(personId)} photoId={photoId} />}
        onPress={person && (() => router.navigate(recordRoute(person)))}
      />
    </ListGroup>
  );
}
