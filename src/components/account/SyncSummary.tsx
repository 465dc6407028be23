import { useState, type ReactNode } from 'react';
import { createCountFigure } from '@/domain/stats/figures';
import { useApp } from '@/state/hooks';
import { useQuery } from '@/state/queryHooks';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Figures } from '@/ui/Figures';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/Progress';
import { Text } from '@/ui/Text';
import { IconTile } from '@/ui/tiles';
import { useAttempt } from '@/ui/useAttempt';
import { useAccount } from './useAccount';
import { unsyncedInWords, useMomentInWords, useSyncLook } from './words';

export function SyncSummary(): ReactNode {
  const { title, icon, tone } = useSyncLook();
  const lastSyncedAt = useAccount('lastSyncedAt');
  const isRunning = useAccount('linkBlocker') === null;
  const inWords = useMomentInWords();
  return (
    <Card hero gap="lg">
      <Row>
        <IconTile icon={icon} tone={tone} />
        <Column fill gap="xxs">
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          <Text variant="caption" soft>
            {lastSyncedAt
              ? `Last synced ${inWords(lastSyncedAt)}`
              : 'Your journal is on this phone only'}
          </Text>
        </Column>
      </Row>
      {isRunning ? <Traffic /> : lastSyncedAt !== null && <Backlog />}
    </Card>
  );
}

function Traffic(): ReactNode {
  const { account } = useApp();
  const { run, busy } = useAttempt();
  const waiting = useAccount('waiting');
  const problem = useAccount('problem');
  const { toUpload, toDownload } = useAccount('photos');
  const createFigure = (count: number, noun: string, state: string) =>
    createCountFigure(count, `${noun}\n${state}`, `${noun}s\n${state}`);
  return (
    <>
      {waiting + toUpload + toDownload > 0 && (
        <Figures
          items={[
            createFigure(waiting, 'change', 'waiting'),
            createFigure(toUpload, 'photo', 'to send'),
            createFigure(toDownload, 'photo', 'to fetch'),
          ]}
        />
      )}
      {toUpload + toDownload > 0 && <PhotoProgress left={toUpload + toDownload} />}
      {problem ? <Notice tone="cream" message={problem} /> : null}
      <Button
        label="Sync now"
        icon="sync-outline"
        variant="secondary"
        compact
        busy={busy}
        onPress={() => run(account.syncNow)}
      />
    </>
  );
}

function PhotoProgress({ left }: { left: number }): ReactNode {
  const [most, setMost] = useState(left);
  if (left > most) setMost(left);
  return <ProgressBar label="Photos" done={most - left} total={most} />;
}

/** What has piled up while sync isn't running. */
function Backlog(): ReactNode {
  const { value } = useQuery(useApp().account.countUnsynced);
  const unsynced = value && unsyncedInWords(value);
  return unsynced ? <Notice tone="cream" message={`${unsynced} waiting on this phone`} /> : null;
}
