import { router } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { counted } from '@/domain/text';
import { useApp } from '@/state/hooks';
import { useVault } from '@/state/vault/hooks';
import type { VaultPhoto } from '@/state/vault/vaultStore';
import { IconButton } from '@/ui/Button';
import { ListScreen } from '@/ui/ListScreen';
import { Touchable } from '@/ui/Touchable';
import { VAULT_ICON } from '../lock/icons';
import { EnterCode } from './EnterCode';
import { VaultNotice } from './VaultNotice';
import { VaultPicture } from './VaultPicture';

export function VaultGrid(): ReactNode {
  const { photos, loading, needsCode, isCodeSaved } = useVault();
  const [isCodePromptDone, setIsCodePromptDone] = useState(false);
  if (needsCode && !isCodeSaved && !isCodePromptDone)
    return <EnterCode onDone={() => setIsCodePromptDone(true)} />;
  return (
    <ListScreen
      overline={photos.length > 0 ? counted(photos.length, 'photo') : 'Just for you'}
      title="Vault"
      buttons={
        <IconButton
          label="How the vault is protected"
          icon="shield-checkmark-outline"
          onPress={() => router.navigate('/vault/protection')}
        />
      }
      toolbar={<VaultNotice />}
      action={{ label: 'Add photos', icon: 'add', onPress: () => router.navigate('/vault/add') }}
      loading={loading}
      items={photos}
      columns={3}
      renderItem={(photo) => <Tile photo={photo} />}
      empty={{
        ...VAULT_ICON,
        title: 'Your vault is empty',
        message: 'Photos here are end-to-end encrypted, and show nowhere else in Fondays.',
      }}
    />
  );
}

const Tile = memo(function Tile({ photo }: { photo: VaultPhoto }): ReactNode {
  const { formats } = useApp();
  return (
    <Touchable
      aria-label={`Open photo added ${formats.moment(photo.data.createdAt)}`}
      onPress={() => router.navigate({ pathname: '/vault/photo', params: { id: photo.id } })}
    >
      <VaultPicture photo={photo} ratio={1} />
    </Touchable>
  );
});
