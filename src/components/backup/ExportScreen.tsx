import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { counted } from '@/domain/text';
import { exportBackup, surveyExport, type ExportSummary } from '@/state/backup/export';
import { useApp } from '@/state/hooks';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Illustration } from '@/ui/Illustration';
import { Column } from '@/ui/layout';
import { ListGroup, ListRow, ToggleRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { useOverlays } from '@/ui/Overlays';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { renderPage } from './page/renderPage';
import { BackupCounts } from './BackupCounts';
import { TaskScreen } from './TaskScreen';
import { useLongTask } from './useLongTask';
import { useVaultCheck } from './useVaultCheck';

const RECOUNT_AFTER_MS = 2000;

/** Follows records and photos as they arrive. If it can't be read, the export says why. */
function useExportSummary(): ExportSummary | undefined {
  const app = useApp();
  const [summary, setSummary] = useState<ExportSummary>();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function count(): void {
      timer = undefined;
      surveyExport(app).then(setSummary, () => setSummary(undefined));
    }
    const countSoon = () => void (timer ??= setTimeout(count, RECOUNT_AFTER_MS));
    const stops = [app.records.subscribe(countSoon), app.photos.subscribe(countSoon)];
    count();
    return () => [...stops, () => clearTimeout(timer)].forEach((stop) => stop());
  }, [app]);
  return summary;
}

export function ExportScreen(): ReactNode {
  const app = useApp();
  const { ask } = useOverlays();
  const summary = useExportSummary();
  const task = useLongTask();
  const vault = useVaultCheck();
  const [withVault, setWithVault] = useState(false);

  async function share(): Promise<void> {
    const leftOut = await task.run('Packing your journal', (onProgress) =>
      exportBackup(app, {
        withVault,
        onProgress,
        renderPage: (contents) => renderPage(contents, app.services.system.region),
      }),
    );
    if (!leftOut) return;
    void ask({
      title: `Exported without ${counted(leftOut, 'photo')}`,
      message:
        "A photo is left out if it hasn't reached this phone yet, or can't be opened here. Let cloud sync finish, then export again.",
      answers: [],
      dismissLabel: 'OK',
    });
  }

  if (task.progress) return vault.around(<TaskScreen {...task.progress} onStop={task.stop} />);
  const footer = (
    <>
      {task.failure && <Notice tone="danger" message={task.failure} />}
      <Button
        label="Export"
        icon="share-outline"
        onPress={() => (withVault ? vault.behindGate(share) : share())}
      />
    </>
  );
  return vault.around(
    <Screen title="Export and restore" footer={footer}>
      <Card hero gap="lg">
        <Illustration icon="archive-outline" tone="lilac" />
        <Column gap="xs">
          <Text role="heading" aria-level={2} variant="heading">
            Yours to keep
          </Text>
          <Text soft>
            One ZIP with every journal and photo, and a page that shows them in any browser. It has
            no password, so keep it somewhere safe.
          </Text>
        </Column>
        <BackupCounts {...summary} />
      </Card>
      {summary?.absentPhotos ? (
        <Notice
          tone="cream"
          icon="cloud-download-outline"
          message={`${counted(summary.absentPhotos, "photo hasn't", "photos haven't")} reached this phone yet, and would be left out.`}
        />
      ) : null}
      {summary?.isDamaged && (
        <Notice
          tone="cream"
          message="Some records on this phone can't be read, and would be left out. Keep your earlier backups."
        />
      )}
      {summary?.vaultPhotos ? (
        <ListGroup>
          <ToggleRow
            title="Include vault photos"
            detail={`${counted(summary.vaultPhotos, 'photo')}, not encrypted in the ZIP`}
            icon="key-outline"
            tone="lilac"
            value={withVault}
            onChange={setWithVault}
          />
        </ListGroup>
      ) : null}
      <Section title="Restore">
        <ListGroup>
          <ListRow
            title="Restore from a backup"
            detail="Brings back what's missing"
            icon="folder-open-outline"
            tone="sage"
            onPress={() => router.navigate('/restore')}
          />
        </ListGroup>
      </Section>
    </Screen>,
  );
}
