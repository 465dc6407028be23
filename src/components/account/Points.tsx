import type { ReactNode } from 'react';
import type { Tone } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { Icon, type IconName } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

interface PointsProps {
  title: string;
  tone: Tone;
  points: readonly (readonly [icon: IconName, text: string])[];
}

/** A few short facts under a label. */
export function Points({ title, tone, points }: PointsProps): ReactNode {
  return (
    <Section title={title}>
      <Card padding="lg">
        {points.map(([icon, text]) => (
          <Row key={text}>
            <Icon name={icon} tone={tone} />
            <Text variant="label">{text}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
