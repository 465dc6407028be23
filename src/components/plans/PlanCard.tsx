import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { daysBetween, yearOf } from '@/domain/days';
import { countdown } from '@/domain/formats';
import { shownStart, stageOf, UNTITLED_PLAN } from '@/domain/plans';
import type { Entry } from '@/domain/records/record';
import { capitalised } from '@/domain/text';
import { useApp, useNow, useToday } from '@/state/hooks';
import { Card } from '@/ui/Card';
import { Icon, type IconName } from '@/ui/Icon';
import { Column, Divider, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { DayTile } from '@/ui/tiles';
import { usePersonName } from '../people/usePersonName';
import { recordRoute } from '../records/kindLooks';
import { STAGE_LOOKS } from './stageLooks';

interface PlanCardProps {
  plan: Entry<'plan'>;
  /** Cuts the note short, and opens the plan when pressed. */
  preview?: boolean;
}

/** A plan laid out like an invitation. */
export function PlanCard({ plan, preview }: PlanCardProps): ReactNode {
  const { formats } = useApp();
  const today = useToday();
  const stage = stageOf(plan.data, useNow());
  const { label, tone } = STAGE_LOOKS[stage];
  const { title, startsAt, place, note, personId } = plan.data;
  const { date, time } = shownStart(startsAt);
  const name = usePersonName(personId);
  const isNamedForPerson = personId !== null && title === UNTITLED_PLAN;
  const heading = isNamedForPerson ? `${title} with ${name}` : title;
  const day = formats[yearOf(date) === yearOf(today) ? 'weekday' : 'day'](date);
  const when = `${day} at\u00a0${formats.time(time)}`;
  // The detail screen shows the person in a row of its own.
  const personName = preview && !isNamedForPerson ? name : '';

  return (
    <Card
      hero
      gap="lg"
      label={[heading, personName, when, place].filter(Boolean).join(', ')}
      onPress={preview ? () => router.navigate(recordRoute(plan)) : undefined}
    >
      <Row align="flex-start">
        <Column fill gap="xs">
          <Text variant="overline" tone={tone}>
            {stage === 'upcoming' ? capitalised(countdown(daysBetween(today, date))) : label}
          </Text>
          <Text variant="figure" selectable={!preview} numberOfLines={preview ? 3 : undefined}>
            {heading}
          </Text>
        </Column>
        <DayTile day={date} tone={tone} />
      </Row>
      <Column gap="sm">
        <Fact icon="person-outline" text={personName} />
        <Fact icon="time-outline" text={when} />
        <Fact icon="location-outline" text={place} />
      </Column>
      {note ? (
        <>
          <Divider />
          <Text soft={!!preview} selectable={!preview} numberOfLines={preview ? 2 : undefined}>
            {note}
          </Text>
        </>
      ) : null}
    </Card>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  if (!text) return null;
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} soft />
      <Column fill>
        <Text>{text}</Text>
      </Column>
    </Row>
  );
}
