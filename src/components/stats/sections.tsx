import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Money } from '@/domain/money/amounts';
import { formatMoney } from '@/domain/money/writing';
import { createCountFigure, createFeelingFigure } from '@/domain/stats/figures';
import type { Summary } from '@/domain/stats/summary';
import { counted } from '@/domain/text';
import { useApp } from '@/state/hooks';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Figures } from '@/ui/Figures';
import { Column, Divider, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/Progress';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

const PLACES_SHOWN = 5;

export function Overview({
  dates,
  people,
  places,
  averageFeeling,
  onRecap,
}: Summary & { onRecap(): void }): ReactNode {
  if (averageFeeling === undefined) return null;
  return (
    <Card hero>
      <Row justify="space-between" gap="sm">
        <Text variant="title">{counted(dates, 'date')}</Text>
        <Button label="Recap" icon="sparkles-outline" compact onPress={onRecap} />
      </Row>
      <Figures
        items={[
          createCountFigure(people, 'person', 'people'),
          createCountFigure(places.length, 'place'),
          createFeelingFigure(averageFeeling),
        ]}
      />
    </Card>
  );
}

export function SpendingSection({ spending }: Summary): ReactNode {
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
              <Row wrap gap="sm">
                <Sum label="total" amount={total} currency={currency} />
                <Sum label="average" amount={average} currency={currency} />
              </Row>
            </Column>
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

/** A long one takes a line of its own, and is not broken in the middle. */
function Sum({ label, ...money }: Money & { label: string }): ReactNode {
  const { locale } = useApp().services.system.region;
  return (
    <Column accessible gap="none" style={{ minWidth: '47%', maxWidth: '100%' }}>
      <Text variant="figure">{formatMoney(money, locale)}</Text>
      <Text variant="caption" soft>
        {label}
      </Text>
    </Column>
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
