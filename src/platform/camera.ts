import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import pLimit from 'p-limit';
import type { Day } from '@/domain/days';
import { parseExifDay } from '@/domain/exif';
import { PHOTO_EDGE, type PhotoSize } from '@/domain/photos';
import type { Camera, PickedPhoto } from '@/services/device/camera';
import { PermissionDenied } from '@/services/device/permissions';

const JPEG_QUALITY = 0.82;

/** The files that the picker and the encoder leave in the cache. */
export interface TemporaryFiles {
  read(uri: string): Promise<Uint8Array>;
  discard(uri: string): void;
  /** For a picture that may never be encoded, as when the disk fills up before its turn. */
  discardLater?(uri: string): void;
}

function render(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

async function takePhoto(): Promise<ImagePicker.ImagePickerResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new PermissionDenied('camera');
  return ImagePicker.launchCameraAsync().catch((error: { code?: string }) => {
    // Android 9 and older ask for storage as well, at this point.
    throw error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? new PermissionDenied('camera') : error;
  });
}

function getExifDay({ exif }: ImagePicker.ImagePickerAsset): Day | undefined {
  return parseExifDay(exif?.DateTimeOriginal);
}

export function createCamera(temporary: TemporaryFiles, getCaptureDay = getExifDay): Camera {
  function toPickedPhotos({ assets }: ImagePicker.ImagePickerResult): PickedPhoto[] {
    return assets?.map((asset) => ({ uri: asset.uri, captureDay: getCaptureDay(asset) })) ?? [];
  }

  // A 48-megapixel photo decodes to about 200 MB: one at a time, and released as soon as it is shrunk.
  const inTurn = pLimit(1);

  /** Both phones decode by content, not by name, turn the pixels upright, and save pixels alone. */
  async function encode(uri: string): Promise<Record<PhotoSize, Uint8Array>> {
    let image = await render(ImageManipulator.manipulate(uri));

    async function jpegWithin(edge: number): Promise<Uint8Array> {
      const scale = edge / Math.max(image.width, image.height);
      if (scale < 1) {
        const larger = image;
        const scaled = (side: number) => Math.max(1, Math.round(side * scale));
        const size = { width: scaled(larger.width), height: scaled(larger.height) };
        image = await render(ImageManipulator.manipulate(larger).resize(size));
        larger.release();
      }
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return temporary.read(saved.uri).finally(() => temporary.discard(saved.uri));
    }

    try {
      return { full: await jpegWithin(PHOTO_EDGE.full), thumb: await jpegWithin(PHOTO_EDGE.thumb) };
    } finally {
      image.release();
    }
  }

  return {
    async pick(source, limit) {
      // The library's picker runs outside the app, and so needs no permission.
      const result = await (source === 'camera'
        ? takePhoto()
        : ImagePicker.launchImageLibraryAsync({
            allowsMultipleSelection: limit > 1,
            selectionLimit: limit,
            orderedSelection: true,
            exif: true,
          }));
      const photos = toPickedPhotos(result);
      photos.forEach(({ uri }) => temporary.discardLater?.(uri));
      return photos;
    },
    async recoverPicked() {
      const result = await ImagePicker.getPendingResultAsync().catch(() => null);
      return result && 'assets' in result ? toPickedPhotos(result) : [];
    },
    encode: (uri) => inTurn(encode, uri).finally(() => temporary.discard(uri)),
  };
}
