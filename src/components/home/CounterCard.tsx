import type { ReactNode } from 'react';
import { formatCoupleNames } from '@/domain/names';
import { space } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { Photo } from '@/ui/Photo';
import { Text } from '@/ui/Text';
import { CounterHills } from './CounterHills';
import { CoupleAvatars } from './CoupleAvatars';

interface CounterCardProps {
  names: readonly [string, string];
  coverId?: string | undefined;
  /** Rendered over the cover photo or, without `coverId`, beside the names. */
  coverButton?: ReactNode;
  children: ReactNode;
}

/** The couple's card, on Home and as the preview in set-up. */
export function CounterCard({
  names,
  coverId,
  coverButton,
  children,
}: CounterCardProps): ReactNode {
  return (
    <Card hero padding="sm" gap="none">
      {coverId ? (
        <Photo id={coverId} size="full" ratio={2} label="Cover photo" inHero>
          <Column fill />
          {coverButton}
        </Photo>
      ) : (
        <CounterHills />
      )}
      <Column padding="md" gap="xs" style={!coverId && { marginBottom: space.sm }}>
        <Row gap="sm">
          <Row fill wrap gap="sm">
            <CoupleAvatars names={names} />
            <Text variant="strong">{formatCoupleNames(names)}</Text>
          </Row>
          {!coverId && coverButton}
        </Row>
        {children}
      </Column>
    </Card>
  );
}
