import type { ReactNode } from 'react';
import { PERSONAL } from '@/domain/journals';
import { formatSpent } from '@/domain/money/writing';
import { kinds, type DataOf } from '@/domain/records/kinds';
import { useApp } from '@/state/hooks';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { PersonLink } from '../people/PersonLink';
import { Gallery } from '../photos/Gallery';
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
          <PersonLink personId={date.data.personId} />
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
