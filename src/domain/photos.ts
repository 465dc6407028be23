export const PHOTO_SIZES = ['thumb', 'full'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** The longer side of each stored size, in pixels. */
export const PHOTO_EDGE: Record<PhotoSize, number> = { thumb: 600, full: 2048 };

export const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
/** "FDV1": opens every file that the vault has sealed. */
export const SEALED_SIGNATURE = [0x46, 0x44, 0x56, 0x31];

export function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}
