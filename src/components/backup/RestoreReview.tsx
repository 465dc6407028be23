import type { ReactNode } from 'react';
import type { Instant } from '@/domain/days';
import { nameAt, otherSeat } from '@/domain/journals';
import { formatCoupleNames } from '@/domain/names';
import { counted } from '@/domain/text';
import type { RestoredJournal, RestorePlan } from '@/state/backup/restorePlan';
import { useApp } from '@/state/hooks';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { ListGroup, ListRow, ToggleRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { VAULT_ICON } from '../lock/icons';
import { BackupCounts } from './BackupCounts';

function describeAudience({ journal, couple, becomesPast }: RestoredJournal): string {
  const partner = couple ? nameAt(couple.names, otherSeat(journal.seat)) : 'your partner';
  if (becomesPast && journal.seat === 'partner') {
    return `Only you. It is read-only until you sign in to the account that is linked with ${partner}.`;
  }
  if (becomesPast) return 'Only you. It becomes a past journal, and your open one stays as it is.';
  if (journal.closedAt) return 'Only you, under Past journals.';
  if (journal.linkState === 'linked') return `You and ${partner}.`;
  return `You, and ${partner} once this phone is linked.`;
}

function CoupleJournalRow(restored: RestoredJournal): ReactNode {
  const { journal, couple } = restored;
  return (
    <ListRow
      title={couple ? formatCoupleNames(couple.names) : 'Couple journal'}
      detail={describeAudience(restored)}
      icon={journal.closedAt ? 'albums-outline' : 'heart-outline'}
      tone={journal.closedAt ? 'cream' : 'blush'}
    />
  );
}

interface RestoreReviewProps {
  exportedAt: Instant;
  plan: RestorePlan;
  withVault: boolean;
  onWithVaultChange(withVault: boolean): void;
}

/** What a restore would add, and who would see it. */
export function RestoreReview({
  exportedAt,
  plan,
  withVault,
  onWithVaultChange,
}: RestoreReviewProps): ReactNode {
  const { formats } = useApp();
  return (
    <>
      <Card hero gap="lg">
        <Column gap="xs">
          <Text variant="overline" soft>
            {formats.moment(exportedAt)}
          </Text>
          <Text role="heading" aria-level={2} variant="heading">
            Restore this backup?
          </Text>
          <Text soft>Missing and deleted entries come back. Newer edits stay.</Text>
        </Column>
        <BackupCounts
          entryCount={plan.entryCount}
          photoCount={plan.photoCount + (withVault ? plan.vault.length : 0)}
        />
      </Card>
      <Section title="Who will see it">
        <ListGroup>
          {plan.coupleJournals.map((restored) => (
            <CoupleJournalRow key={restored.journal.id} {...restored} />
          ))}
          {plan.hasPersonalJournal && (
            <ListRow
              title="Your Single journal"
              detail="Only you."
              icon="person-outline"
              tone="sky"
            />
          )}
          {plan.vault.length > 0 && (
            <ToggleRow
              {...VAULT_ICON}
              title={counted(plan.vault.length, 'vault photo')}
              detail="Only you, with your PIN."
              value={withVault}
              onChange={onWithVaultChange}
            />
          )}
        </ListGroup>
      </Section>
    </>
  );
}
