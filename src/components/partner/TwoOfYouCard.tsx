import type { ReactNode } from 'react';
import { nameAt, otherSeat } from '@/domain/journals';
import { seatTone } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { CenteredMessage } from '@/ui/CenteredMessage';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Avatar } from '@/ui/tiles';
import type { Link } from './useLink';

interface TwoOfYouCardProps {
  link: Link;
  title: string;
  message: string;
}

/** Both of you side by side. The partner takes their colour once they have joined. */
export function TwoOfYouCard({ link, title, message }: TwoOfYouCardProps): ReactNode {
  const { names, seat, partner } = link;
  const isLinked = link.linkState === 'linked';
  return (
    <Card hero gap="lg">
      <Row justify="center">
        <Avatar name={nameAt(names, seat)} tone={seatTone[seat]} size="large" />
        <Icon name={isLinked ? 'heart' : 'ellipsis-horizontal'} size="large" tone="blush" />
        <Avatar
          name={partner}
          tone={isLinked ? seatTone[otherSeat(seat)] : 'neutral'}
          size="large"
        />
      </Row>
      <Column gap="xs">
        <CenteredMessage title={title} message={message} />
      </Column>
    </Card>
  );
}
