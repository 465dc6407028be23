import { hasSignature, PHOTO_SIZES, SEALED_SIGNATURE, type PhotoSize } from '@/domain/photos';
import { Problem } from '@/domain/problem';
import type { Core } from '../core';
import type { VaultKey } from './keys';

export type PlainPhoto = Record<PhotoSize, Uint8Array>;

/** Null if the file is absent, damaged or under another key. */
export async function readSealed(
  { photos, services: { crypto } }: Core,
  photoId: string,
  size: PhotoSize,
  key: VaultKey,
): Promise<Uint8Array | null> {
  const file = await photos.read(photoId, size).catch(() => null);
  if (!file || !hasSignature(file, SEALED_SIGNATURE)) return null;
  return crypto.unseal(file.slice(SEALED_SIGNATURE.length), key.bytes).catch(() => null);
}

/** Resolves only once both files have been read back from disk and opened. */
export async function writeSealed(
  core: Core,
  photoId: string,
  plain: PlainPhoto,
  key: VaultKey,
): Promise<void> {
  const { crypto } = core.services;
  const digest = async (bytes: Uint8Array) => (await crypto.sha256(bytes)).join();
  for (const size of PHOTO_SIZES) {
    const sealed = await crypto.seal(plain[size], key.bytes);
    const file = new Uint8Array(SEALED_SIGNATURE.length + sealed.length);
    file.set(SEALED_SIGNATURE);
    file.set(sealed, SEALED_SIGNATURE.length);
    await core.photos.write(photoId, size, file);

    const opened = await readSealed(core, photoId, size, key);
    if (!opened || (await digest(opened)) !== (await digest(plain[size]))) {
      throw new Problem("The vault's copy didn't save properly, so nothing was changed.");
    }
  }
}
