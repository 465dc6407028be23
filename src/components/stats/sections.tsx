import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { nearestFeeling } from '@/domain/feelings';
import { formatMoney } from '@/domain/money/writing';
import { figureOf } from '@/domain/stats/recap';
import type { Summary } from '@/domain/stats/summary';
import { counted } from '@/domain/text';
import { useApp } from '@/state/hooks';
import { Card } from '@/ui/Card';
import { Figures } from '@/ui/Figures';
import { Column, Divider, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/Progress';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { FeelingFace } from '../dates/FeelingFace';

const PLACES_SHOWN = 5;

export function Overview({ dates, people, places, averageFeeling }: Summary): ReactNode {
  if (averageFeeling === undefined) return null;
  const { value, label } = figureOf(dates, 'date');
  return (
    <Card hero>
      <Row justify="space-between">
        <Text variant="title">
          {value} {label}
        </Text>
        <FeelingFace feeling={nearestFeeling(averageFeeling)} />
      </Row>
      <Figures
        items={[
          figureOf(people, 'person', 'people'),
          figureOf(places.length, 'place'),
          { value: averageFeeling.toFixed(1), label: 'feeling' },
        ]}
      />
    </Card>
  );
}

export function SpendingSection({ spending }: Summary): ReactNode {
  const { locale } = useApp().services.system.region;
  return (
    <Section title="Spending">
      <Card gap="lg">
        {spending.length === 0 && <Text soft>Nothing spent on these dates.</Text>}
        {spending.map(({ currency, total, average, paidDates }, index) => (
          <Fragment key={currency}>
            {index > 0 && <Divider />}
            <Column role="group" aria-label={`Spending in ${currency}`} gap="sm">
              <Text variant="label" soft>
                {currency} · {counted(paidDates, 'date')} with spending
              </Text>
              <Figures
                items={[
                  { value: formatMoney({ amount: total, currency }, locale), label: 'total' },
                  { value: formatMoney({ amount: average, currency }, locale), label: 'average' },
                ]}
              />
            </Column>
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

export function TopPlaces({ places }: Summary): ReactNode {
  const [top] = places;
  if (!top) return null;
  return (
    <Section title="Most visited places">
      <Card gap="lg">
        {places.slice(0, PLACES_SHOWN).map(({ name, visits }) => (
          <Column key={name} accessible gap="sm">
            <Row>
              <Column fill>
                <Text variant="strong">{name}</Text>
              </Column>
              <Text variant="caption" soft>
                {counted(visits, 'visit')}
              </Text>
            </Row>
            <View aria-hidden>
              <ProgressBar label={name} done={visits} total={top.visits} />
            </View>
          </Column>
        ))}
      </Card>
    </Section>
  );
}
