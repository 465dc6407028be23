import { fromByteArray } from 'base64-js';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { PERSONAL } from '@/domain/journals';
import { keyStanding, type KeyStanding } from '@/domain/keyStanding';
import type { PhotoSize } from '@/domain/photos';
import { useApp } from '../hooks';
import { useEntries, type Loading } from '../recordHooks';
import type { VaultPhoto } from './shelf';

export function useIsVaultOpen(): boolean {
  return useStore(useApp().privacy.vault.door.status, ({ isOpen }) => isOpen);
}

export function useHasKeyTo({ data }: VaultPhoto): boolean {
  return useStore(useApp().privacy.vault.keys.heldIds, (ids) => !!ids?.includes(data.keyId));
}

interface VaultContents extends KeyStanding {
  photos: readonly VaultPhoto[];
  isSyncOn: boolean;
  loading: Loading;
}

export function useVault(): VaultContents {
  const { privacy, account } = useApp();
  const { keys } = privacy.vault;
  const photos = useEntries(PERSONAL, 'vaultPhoto');
  const accountKeys = useEntries(PERSONAL, 'vaultKey');
  const heldIds = useStore(keys.heldIds);
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    if (!hasFailed) keys.holdsAny().catch(() => setHasFailed(true));
  }, [keys, hasFailed]);

  const heldKeys: Loading = {
    status: heldIds ? 'ready' : hasFailed ? 'failed' : 'loading',
    retry: () => setHasFailed(false),
  };
  const awaited = [heldKeys, accountKeys, photos].find(
    ({ status }) => status === 'loading' || status === 'failed',
  );
  const known = awaited ? [] : photos.entries;
  const recoverable = awaited ? [] : accountKeys.entries.map(({ id }) => id);
  const used = known.map(({ data }) => data.keyId);
  return {
    ...keyStanding(heldIds ?? [], recoverable, used),
    photos: known,
    isSyncOn: useStore(account.status, ({ phase }) => phase !== 'off'),
    loading: awaited ?? photos,
  };
}

/** The plain picture, which exists only in memory, while the caller is mounted and the vault open. */
export function useVaultPicture(photo: VaultPhoto, size: PhotoSize): string | null {
  const { privacy, photos } = useApp();
  const { id } = photo;
  const [fileId] = photo.data.photoIds;
  const hasKey = useHasKeyTo(photo);
  const canOpen = useIsVaultOpen() && hasKey;
  const [picture, setPicture] = useState<{ id: string; uri: string }>();

  useEffect(() => {
    if (!canOpen) return undefined;
    let isWanted = true;
    async function open(): Promise<void> {
      const jpeg = await privacy.vault.read(id, size);
      if (jpeg && isWanted)
        setPicture({ id, uri: `data:image/jpeg;base64,${fromByteArray(jpeg)}` });
    }
    void open();
    const unsubscribe = photos.subscribe((arrived) => arrived === fileId && void open());
    return () => {
      isWanted = false;
      unsubscribe();
      setPicture(undefined);
    };
  }, [privacy, photos, id, fileId, size, canOpen]);

  return picture?.id === id ? picture.uri : null;
}
