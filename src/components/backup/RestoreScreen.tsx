import { useEffect, useState, type ReactNode } from 'react';
import type { Archive } from '@/services/backup/archive';
import type { PickedFile } from '@/services/device/documents';
import { openBackup, restoreBackup } from '@/state/backup/restore';
import { isEmptyPlan, planRestore, type RestorePlan } from '@/state/backup/restorePlan';
import { useApp } from '@/state/hooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { useAttempt } from '@/ui/useAttempt';
import { RestoreOutcome } from './RestoreOutcome';
import { RestoreReview } from './RestoreReview';
import { TaskScreen } from './TaskScreen';
import { useLongTask } from './useLongTask';

export function RestoreScreen(): ReactNode {
  const app = useApp();
  const picking = useAttempt();
  const task = useLongTask();
  const [file, setFile] = useState<PickedFile>();
  const [verified, setVerified] = useState<{ archive: Archive; plan: RestorePlan }>();
  const [withVault, setWithVault] = useState(true);
  const [hasStarted, setHasStarted] = useState(false);
  const [completedPlan, setCompletedPlan] = useState<RestorePlan>();
  useEffect(() => () => void file?.close(), [file]);

  async function chooseFile(): Promise<void> {
    const picked = await app.services.documents.pickFile();
    if (!picked) return;
    setFile(picked);
    setHasStarted(false);
    await task.run({ title: 'Checking the backup', needsVault: false }, async (onProgress) => {
      const archive = await openBackup(app, picked, onProgress);
      const plan = await planRestore(app, archive.contents);
      if (isEmptyPlan(plan)) setCompletedPlan(plan);
      else setVerified({ archive, plan });
    });
  }

  const runRestore = (archive: Archive, needsVault: boolean) =>
    task.run({ title: 'Restoring your journal', needsVault }, async (onProgress) => {
      setHasStarted(true);
      setCompletedPlan(await restoreBackup(app, archive, { withVault: needsVault, onProgress }));
      app.services.system.haptic('success');
    });

  if (task.progress) return <TaskScreen {...task.progress} onStop={task.stop} />;
  if (completedPlan) return <RestoreOutcome plan={completedPlan} />;

  const failureNotice = task.failure && <Notice tone="danger" message={task.failure} />;
  if (verified) {
    const { archive, plan } = verified;
    const needsVault = withVault && plan.vault.length > 0;
    const footer = (
      <>
        {failureNotice}
        {hasStarted && !task.failure && (
          <Notice tone="cream" message="Stopped part-way. Restore again to finish." />
        )}
        <Button
          label="Restore"
          disabled={!plan.changesJournals && !needsVault}
          onPress={() => runRestore(archive, needsVault)}
        />
      </>
    );
    return (
      <Screen title="Restore" onBack={() => setVerified(undefined)} footer={footer}>
        <RestoreReview
          exportedAt={archive.contents.exportedAt}
          plan={plan}
          withVault={withVault}
          onWithVaultChange={setWithVault}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      {failureNotice}
      <Button label="Choose a backup" busy={picking.busy} onPress={() => picking.run(chooseFile)} />
    </>
  );
  return (
    <Screen title="Restore" centered footer={footer}>
      <EmptyState
        icon="folder-open-outline"
        tone="sage"
        title="Bring your days back"
        message="Choose a ZIP that Fondays exported. Nothing changes until you say so."
      />
    </Screen>
  );
}
