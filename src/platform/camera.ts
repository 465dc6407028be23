import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { PHOTO_EDGE } from '@/domain/photos';
import type { Camera } from '@/services/device/camera';
import { PermissionDenied } from '@/services/device/permissions';

const JPEG_QUALITY = 0.82;

/** The files that the picker and the encoder leave in the cache. */
export interface TemporaryFiles {
  read(uri: string): Promise<Uint8Array>;
  discard(uri: string): void;
}

function shrink(image: ImageRef, edge: number): Promise<ImageRef> | ImageRef {
  if (Math.max(image.width, image.height) <= edge) return image;
  const size = image.width >= image.height ? { width: edge } : { height: edge };
  return ImageManipulator.manipulate(image).resize(size).renderAsync();
}

export function createCamera(temporary: TemporaryFiles): Camera {
  async function toJpeg(image: ImageRef): Promise<Uint8Array> {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return temporary.read(uri).finally(() => temporary.discard(uri));
  }

  return {
    async pick(source, limit) {
      if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
        throw new PermissionDenied(source);
      }
      const { assets } = await (source === 'camera'
        ? ImagePicker.launchCameraAsync()
        : ImagePicker.launchImageLibraryAsync({
            allowsMultipleSelection: limit > 1,
            selectionLimit: limit,
          }));
      return assets?.map(({ uri }) => uri) ?? [];
    },
    async recoverPicked() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? (result.assets?.map(({ uri }) => uri) ?? []) : [];
    },
    async encode(uri) {
      try {
        const full = await shrink(
          await ImageManipulator.manipulate(uri).renderAsync(),
          PHOTO_EDGE.full,
        );
        return {
          full: await toJpeg(full),
          thumb: await toJpeg(await shrink(full, PHOTO_EDGE.thumb)),
        };
      } finally {
        temporary.discard(uri);
      }
    },
  };
}
