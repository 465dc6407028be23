import { useState, type ReactNode } from 'react';
import { isKind } from '@/domain/records/kinds';
import { getRecordKey } from '@/domain/records/record';
import { counted } from '@/domain/text';
import type { RefusedChange } from '@/state/account/status';
import { useApp } from '@/state/hooks';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { useOverlays } from '@/ui/Overlays';
import { Section } from '@/ui/Section';
import { useAttempt } from '@/ui/useAttempt';
import { RecordExcerpt } from '../deleted/RecordExcerpt';
import { useAccount } from './useAccount';

const AT_A_TIME = 10;

/** The changes and photos that the server turned down, each with its reason. */
export function Refusals(): ReactNode {
  const { account } = useApp();
  const { ask } = useOverlays();
  const { run } = useAttempt();
  const changes = useAccount('refused');
  const photos = useAccount('photos').refused;
  const [shown, setShown] = useState(AT_A_TIME);
  if (changes.length + photos.length === 0) return null;

  async function dismiss(chosen: RefusedChange[]): Promise<void> {
    const isSure = await ask({
      title: `Dismiss ${counted(chosen.length, 'change')}?`,
      message: 'What you dismiss is never sent. Copy any words you want to keep first.',
      answers: [{ value: true, label: 'Dismiss', variant: 'danger' }],
    });
    if (isSure) await run(() => account.dismissRefused(chosen.map(({ ref }) => ref)));
  }

  const dismissAll = { label: 'Dismiss all', onPress: () => dismiss(changes) };
  return (
    <Section title="Not synced" action={changes.length > 1 ? dismissAll : undefined}>
      {photos.map(({ reason, count }) => (
        <Notice
          key={reason}
          tone="danger"
          message={`${counted(count, 'photo')}: ${reason}`}
          action={{ label: 'Retry', onPress: account.retryPhotos }}
        />
      ))}
      {changes.slice(0, shown).map((change) => {
        const { ref, data, reason, canRetry } = change;
        const retry = () => run(() => account.retryRefused([ref]));
        return (
          <Card key={getRecordKey(ref)} padding="lg">
            {isKind(ref.kind) && <RecordExcerpt kind={ref.kind} data={data} inFull />}
            <Notice tone="cream" message={reason} />
            <Row justify="flex-end" wrap gap="sm">
              <Button label="Dismiss" variant="quiet" compact onPress={() => dismiss([change])} />
              {canRetry && <Button label="Try again" variant="secondary" compact onPress={retry} />}
            </Row>
          </Card>
        );
      })}
      {changes.length > shown && (
        <Button label="Show more" variant="quiet" onPress={() => setShown(shown + AT_A_TIME)} />
      )}
    </Section>
  );
}
