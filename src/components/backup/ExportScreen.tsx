import { useState, type ReactNode } from 'react';
import { counted } from '@/domain/text';
import { exportBackup } from '@/state/backup/export';
import { useApp } from '@/state/hooks';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Illustration } from '@/ui/Illustration';
import { Column } from '@/ui/layout';
import { ListGroup, ToggleRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { useOverlays } from '@/ui/Overlays';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useIsShortScreen } from '@/ui/useIsShortScreen';
import { VAULT_ICON } from '../lock/icons';
import { openRestore } from '../shell/navigationActions';
import { BackupCounts } from './BackupCounts';
import { renderPage } from './page/renderPage';
import { TaskScreen } from './TaskScreen';
import { useExportSummary } from './useExportSummary';
import { useLongTask } from './useLongTask';

export function ExportScreen(): ReactNode {
  const app = useApp();
  const { ask } = useOverlays();
  const summary = useExportSummary();
  const task = useLongTask();
  const isShortScreen = useIsShortScreen();
  const [withVault, setWithVault] = useState(false);

  async function runExport(): Promise<void> {
    const omittedCount = await task.run(
      { title: 'Packing your journal', needsVault: withVault },
      (onProgress) =>
        exportBackup(app, {
          withVault,
          onProgress,
          renderPage: (contents) => renderPage(contents, app.services.system.region),
        }),
    );
    if (!omittedCount) return;
    await ask({
      title: `Exported without ${counted(omittedCount, 'photo')}`,
      message:
        "A photo is left out if it hasn't reached this phone yet, or can't be opened here. Keep your earlier backups, and export again once it shows.",
      answers: [],
      dismissLabel: 'OK',
    });
  }

  if (task.progress) return <TaskScreen {...task.progress} onStop={task.stop} />;
  const footer = (
    <>
      {task.failure && <Notice tone="danger" message={task.failure} />}
      <Button label="Export" icon="share-outline" onPress={runExport} />
      <Button label="Restore from a backup" variant="quiet" onPress={openRestore} />
    </>
  );
  return (
    <Screen title="Export and restore" footer={footer}>
      <Card hero gap="lg">
        {!isShortScreen && <Illustration icon="archive-outline" tone="lilac" />}
        <Column gap="xs">
          <Text role="heading" aria-level={2} variant="heading">
            Yours to keep
          </Text>
          <Text soft>
            One ZIP of your journals and photos, to read in any browser. It has no password, so keep
            it safe.
          </Text>
        </Column>
        <BackupCounts entryCount={summary?.entryCount} photoCount={summary?.photoCount} />
      </Card>
      {summary?.hasVaultPhotos && (
        <ListGroup>
          <ToggleRow
            {...VAULT_ICON}
            title="Include vault photos"
            detail={withVault ? 'Not encrypted in the ZIP' : 'They are left out'}
            value={withVault}
            onChange={setWithVault}
          />
        </ListGroup>
      )}
      {summary?.missingPhotoCount ? (
        <Notice
          tone="cream"
          icon="cloud-download-outline"
          message={`${counted(summary.missingPhotoCount, "photo hasn't", "photos haven't")} reached this phone yet, and would be left out.`}
        />
      ) : null}
      {summary?.isDamaged && (
        <Notice
          tone="cream"
          message="Some entries on this phone can't be read, and would be left out. Keep your earlier backups."
        />
      )}
    </Screen>
  );
}
