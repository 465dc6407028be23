import type { ReactNode } from 'react';
import type { Instant } from '@/domain/days';
import { nameAt, otherSeat } from '@/domain/journals';
import { counted } from '@/domain/text';
import type { Destination, RestorePlan } from '@/state/backup/restorePlan';
import { useApp } from '@/state/hooks';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { ListGroup, ListRow, ToggleRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { BackupCounts } from './BackupCounts';

function audienceOf({ journal, couple, becomesPast }: Destination): string {
  if (!journal) return 'Only you.';
  const partner = couple ? nameAt(couple.names, otherSeat(journal.seat)) : 'your partner';
  if (becomesPast && journal.seat === 'partner') {
    return `Only you. It stays a past journal unless you sign in to the account that is linked with ${partner}.`;
  }
  if (becomesPast) return 'Only you. It becomes a past journal, apart from your open one.';
  if (journal.closedAt) return 'Only you, under Past journals.';
  if (journal.linkState === 'linked') return `You and ${partner}.`;
  return `You, and ${partner} once you are signed in and linked.`;
}

function DestinationRow(destination: Destination): ReactNode {
  const { journal, couple } = destination;
  const detail = audienceOf(destination);
  if (!journal) {
    return <ListRow title="Your Single journal" detail={detail} icon="person-outline" tone="sky" />;
  }
  return (
    <ListRow
      title={couple?.names.join(' & ') ?? 'Couple journal'}
      detail={detail}
      icon={journal.closedAt ? 'albums-outline' : 'heart-outline'}
      tone={journal.closedAt ? 'cream' : 'blush'}
    />
  );
}

interface RestoreReviewProps {
  exportedAt: Instant;
  plan: RestorePlan;
  withVault: boolean;
  onWithVault(withVault: boolean): void;
}

/** What a restore would bring back, and who would see it. */
export function RestoreReview({
  exportedAt,
  plan,
  withVault,
  onWithVault,
}: RestoreReviewProps): ReactNode {
  const { formats } = useApp();
  return (
    <>
      <Card hero gap="lg">
        <Column gap="xs">
          <Text variant="overline" soft>
            {formats.moment(exportedAt)}
          </Text>
          <Text role="heading" aria-level={2} variant="figure">
            Restore this backup?
          </Text>
          <Text soft>
            Missing and deleted records come back. Anything you have added or edited since stays as
            it is.
          </Text>
        </Column>
        <BackupCounts {...plan.counts} />
      </Card>
      <Section title="Who will see it">
        <ListGroup>
          {plan.destinations.map((destination) => (
            <DestinationRow key={destination.id} {...destination} />
          ))}
          {plan.vault.length > 0 && (
            <ToggleRow
              title={counted(plan.vault.length, 'vault photo')}
              detail="Only you, behind your PIN."
              icon="key-outline"
              tone="lilac"
              value={withVault}
              onChange={onWithVault}
            />
          )}
        </ListGroup>
      </Section>
    </>
  );
}
