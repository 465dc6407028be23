import type { PhotoSize } from '@/domain/photos';

export type PhotoSource = 'camera' | 'photos';

export interface Camera {
  /** The addresses of up to `limit` pictures; none if cancelled. May throw `PermissionDenied`. */
  pick(source: PhotoSource, limit: number): Promise<string[]>;
  /** What was picked while the system had ended the app. It is given out once. */
  recoverPicked(): Promise<string[]>;
  /** Upright JPEGs without metadata. No temporary copy of the picture is left behind. */
  encode(uri: string): Promise<Record<PhotoSize, Uint8Array>>;
}
