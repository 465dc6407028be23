import type { Day } from '@/domain/days';
import type { PhotoSize } from '@/domain/photos';

export type PhotoSource = 'camera' | 'photos';

export interface PickedPhoto {
  uri: string;
  /** The day on which a library photo was taken, if its metadata has a valid one. */
  captureDay: Day | undefined;
}

export interface Camera {
  /** Up to `limit` photos; none if cancelled. May throw `PermissionDenied`. */
  pick(source: PhotoSource, limit: number): Promise<PickedPhoto[]>;
  /** What was picked while the system had ended the app. It is given out once. */
  recoverPicked(): Promise<PickedPhoto[]>;
  /** Upright JPEGs without metadata. No temporary copy of the picture is left behind. */
  encode(uri: string): Promise<Record<PhotoSize, Uint8Array>>;
}
