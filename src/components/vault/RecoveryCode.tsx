import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { splitRecoveryCode } from '@/domain/recoveryCode';
import { useApp } from '@/state/hooks';
import { useVault } from '@/state/vault/hooks';
import { space, typeScale } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ListGroup, ToggleRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { useOverlays } from '@/ui/Overlays';
import { Spinner } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useAttempt } from '@/ui/useAttempt';

export function RecoveryCode(): ReactNode {
  const { privacy, services } = useApp();
  const { isCodeSaved, isSyncOn } = useVault();
  const { toast } = useOverlays();
  const { run, busy } = useAttempt();
  const [groups, setGroups] = useState<string[]>();
  const [isConfirmed, setIsConfirmed] = useState(false);

  const loadCode = useEffectEvent(() =>
    run(async () => setGroups(splitRecoveryCode((await privacy.vault.keys.current()).code))),
  );
  useEffect(() => void loadCode(), []);

  async function enableVaultSync(): Promise<void> {
    await privacy.vault.keys.confirmCodeSaved();
    toast(isSyncOn ? 'Your vault now syncs' : 'Your vault will sync once cloud sync is on');
    router.dismissTo('/vault');
  }

  const confirmButton = (
    <Button
      label="Sync my vault"
      disabled={!isConfirmed || !groups}
      busy={busy && isConfirmed}
      onPress={() => run(enableVaultSync)}
    />
  );
  return (
    <Screen title="Recovery code" gap="lg" footer={!isCodeSaved && confirmButton}>
      <Text soft>
        This code opens your vault on another device. Keep it away from this phone, in a password
        manager or on paper.
      </Text>
      {groups ? (
        <Card hero gap="lg">
          <Text variant="figure" centered selectable style={styles.code}>
            {`${groups.slice(0, 3).join('-')}\n${groups.slice(3).join('-')}`}
          </Text>
          <Button
            label="Copy or save"
            icon="share-outline"
            variant="secondary"
            compact
            onPress={() => run(() => services.documents.shareText(groups.join('-')))}
          />
        </Card>
      ) : (
        <Spinner />
      )}
      <Notice
        tone="cream"
        icon="key-outline"
        message="Fondays never sees this code. If you lose both it and your devices, nobody can open your vault."
      />
      {!isCodeSaved && (
        <ListGroup>
          <ToggleRow title="I've saved this code" value={isConfirmed} onChange={setIsConfirmed} />
        </ListGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 1, lineHeight: typeScale.figure.lineHeight + space.md },
});
