import { useMemo, type ReactNode } from 'react';
import type { Entry } from '@/domain/records/record';
import { ALL_TIME } from '@/domain/stats/range';
import { createCountFigure, createFeelingFigure } from '@/domain/stats/figures';
import { summarise } from '@/domain/stats/summary';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Figures } from '@/ui/Figures';
import { Column, Divider, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { PersonAvatar } from './PersonAvatar';
import { STATUS_LOOKS } from './statuses';

interface PersonCardProps {
  person: Entry<'person'>;
  dates: readonly Entry<'dateLog'>[];
}

export function PersonCard({ person, dates }: PersonCardProps): ReactNode {
  const { name, metVia, status, notes, photoIds } = person.data;
  const { places, averageFeeling } = useMemo(() => summarise(dates, ALL_TIME), [dates]);
  return (
    <Card gap="lg">
      <Row align="flex-start">
        {photoIds.length === 0 && <PersonAvatar person={person} />}
        <Column fill gap="xs">
          <Text role="heading" aria-level={2} variant="figure" selectable>
            {name}
          </Text>
          <Row wrap gap="sm">
            <Chip {...STATUS_LOOKS[status]} />
            {metVia ? (
              <Text variant="caption" soft>
                Met: {metVia}
              </Text>
            ) : null}
          </Row>
        </Column>
      </Row>
      {notes ? <Text selectable>{notes}</Text> : null}
      {averageFeeling !== undefined && (
        <>
          <Divider />
          <Figures
            items={[
              createCountFigure(dates.length, 'date'),
              createCountFigure(places.length, 'place'),
              createFeelingFigure(averageFeeling),
            ]}
          />
        </>
      )}
    </Card>
  );
}
