import { useEffect, useState, type ReactNode } from 'react';
import type { Archive } from '@/services/backup/archive';
import type { PickedFile } from '@/services/device/documents';
import { openBackup, restoreBackup } from '@/state/backup/restore';
import { planRestore, type RestorePlan } from '@/state/backup/restorePlan';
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
import { useVaultCheck } from './useVaultCheck';

export function RestoreScreen(): ReactNode {
  const app = useApp();
  const picking = useAttempt();
  const task = useLongTask();
  const vault = useVaultCheck();
  const [file, setFile] = useState<PickedFile>();
  const [checked, setChecked] = useState<{ archive: Archive; plan: RestorePlan }>();
  const [outcome, setOutcome] = useState<RestorePlan>();
  const [wantsVault, setWantsVault] = useState(true);
  useEffect(() => () => void file?.close(), [file]);

  async function choose(): Promise<void> {
    const picked = await app.services.documents.pickFile();
    if (!picked) return;
    setFile(picked);
    await task.run('Checking the backup', async (onProgress) => {
      const archive = await openBackup(app, picked, onProgress);
      const plan = await planRestore(app, archive.contents);
      if (plan.changesNothing) setOutcome(plan);
      else setChecked({ archive, plan });
    });
  }

  function confirm(archive: Archive, withVault: boolean): Promise<void> {
    const restore = () =>
      task.run('Restoring your journal', async (onProgress) => {
        setOutcome(await restoreBackup(app, archive, { withVault, onProgress }));
        app.services.system.haptic('success');
      });
    return withVault ? vault.behindGate(restore) : restore();
  }

  if (task.progress) return vault.around(<TaskScreen {...task.progress} onStop={task.stop} />);
  if (outcome) return <RestoreOutcome plan={outcome} />;

  const failure = task.failure && <Notice tone="danger" message={task.failure} />;
  if (checked) {
    const { archive, plan } = checked;
    const footer = (
      <>
        {failure}
        <Button
          label="Restore"
          onPress={() => confirm(archive, wantsVault && plan.vault.length > 0)}
        />
      </>
    );
    return vault.around(
      <Screen title="Restore" footer={footer}>
        <RestoreReview
          exportedAt={archive.contents.exportedAt}
          plan={plan}
          withVault={wantsVault}
          onWithVault={setWantsVault}
        />
      </Screen>,
    );
  }

  const footer = (
    <>
      {failure}
      <Button label="Choose a backup" busy={picking.busy} onPress={() => picking.run(choose)} />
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
