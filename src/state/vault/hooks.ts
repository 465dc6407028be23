import { fromByteArray } from 'base64-js';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { PERSONAL } from '@/domain/journals';
import type { PhotoSize } from '@/domain/photos';
import { getVaultKeyStatus, type VaultKeyStatus } from '@/domain/vaultKeyStatus';
import { useApp } from '../hooks';
import { useEntries, type Loading } from '../recordHooks';
import type { VaultPhoto } from './vaultStore';

export function useIsVaultOpen(): boolean {
  return useStore(useApp().privacy.vault.access.status, ({ isOpen }) => isOpen);
}

export function useHasKeyFor({ data }: VaultPhoto): boolean {
  return useStore(useApp().privacy.vault.keys.deviceKeyIds, (ids) => !!ids?.includes(data.keyId));
}

interface VaultContents extends VaultKeyStatus {
  photos: readonly VaultPhoto[];
  isSyncOn: boolean;
  loading: Loading;
}

function useDeviceKeyIds(): Loading & { ids: string[] } {
  const { keys } = useApp().privacy.vault;
  const ids = useStore(keys.deviceKeyIds);
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    if (!hasFailed) keys.hasAny().catch(() => setHasFailed(true));
  }, [keys, hasFailed]);
  const retry = () => setHasFailed(false);
  if (ids) return { ids, status: 'ready', retry };
  return { ids: [], status: hasFailed ? 'failed' : 'loading', retry };
}

export function useVault(): VaultContents {
  const { account } = useApp();
  const photoRecords = useEntries(PERSONAL, 'vaultPhoto');
  const accountKeys = useEntries(PERSONAL, 'vaultKey');
  const deviceKeys = useDeviceKeyIds();
  const unloaded = [deviceKeys, accountKeys, photoRecords].find(
    ({ status }) => status === 'loading' || status === 'failed',
  );
  const photos = unloaded ? [] : photoRecords.entries;
  return {
    ...getVaultKeyStatus({
      onDevice: deviceKeys.ids,
      withRecoveryCode: unloaded ? [] : accountKeys.entries.map(({ id }) => id),
      ofPhotos: photos.map(({ data }) => data.keyId),
    }),
    photos,
    isSyncOn: useStore(account.status, ({ phase }) => phase !== 'off'),
    loading: unloaded ?? photoRecords,
  };
}

/** The decrypted photo, which is only in memory, while the caller is mounted and the vault open. */
export function useVaultPhotoUri(photo: VaultPhoto, size: PhotoSize): string | null {
  const { privacy, photos } = useApp();
  const { id } = photo;
  const [fileId] = photo.data.photoIds;
  const hasKey = useHasKeyFor(photo);
  const canDecrypt = useIsVaultOpen() && hasKey;
  const [decrypted, setDecrypted] = useState<{ id: string; uri: string }>();

  useEffect(() => {
    if (!canDecrypt) return undefined;
    let isCancelled = false;
    async function decryptPhoto(): Promise<void> {
      // The thumbnail is shown until the full size has been downloaded.
      const jpeg = (await privacy.vault.read(id, size)) ?? (await privacy.vault.read(id, 'thumb'));
      if (!jpeg || isCancelled) return;
      setDecrypted({ id, uri: `data:image/jpeg;base64,${fromByteArray(jpeg)}` });
    }
    void decryptPhoto();
    const unsubscribe = photos.subscribe(
      (changedId) => changedId === fileId && void decryptPhoto(),
    );
    return () => {
      isCancelled = true;
      unsubscribe();
      setDecrypted(undefined);
    };
  }, [privacy, photos, id, fileId, size, canDecrypt]);

  return decrypted?.id === id ? decrypted.uri : null;
}
