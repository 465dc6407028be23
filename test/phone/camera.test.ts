import { Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createCamera } from '@/platform/camera';
import { temporaryFiles } from '@/platform/temporaryFiles';
import {
  advancePastCleanupDelay,
  clearFileSystem,
  createCacheFile,
  listFileNames,
} from './support/fileSystem';

const camera = createCamera(temporaryFiles);

/**
 * Mocks a decoder whose every image has `sourceSize`, or that fails if it is null. Returns the
 * unreleased native objects and the sizes of the saved JPEGs. JPEG number n is the single byte n.
 */
function mockDecoder(sourceSize) {
  const unreleasedObjects = new Set();
  const savedSizes = [];

  function trackRelease(object) {
    unreleasedObjects.add(object);
    return Object.assign(object, { release: () => unreleasedObjects.delete(object) });
  }

  async function saveJpeg({ width, height }) {
    savedSizes.push(`${width}x${height}`);
    return createCacheFile(`ImageManipulator/${savedSizes.length}`, [savedSizes.length]);
  }

  ImageManipulator.manipulate.mockImplementation(() => {
    let size = sourceSize;
    const context = trackRelease({
      resize(targetSize) {
        size = targetSize;
        return context;
      },
      async renderAsync() {
        if (!size) throw new Error('Not an image');
        return trackRelease({ ...size, saveAsync: () => saveJpeg(size) });
      },
    });
    return context;
  });
  return { unreleasedObjects, savedSizes };
}

const encodePickedFile = () => camera.encode(createCacheFile('ImagePicker/photo').uri);

afterEach(clearFileSystem);

describe('pick()', () => {
  test('returns the URIs of the chosen photos', async () => {
    const { uri } = createCacheFile('ImagePicker/photo');
    ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri }] });
    expect(await camera.pick('photos', 3)).toEqual([{ uri }]);
  });

  test("returns a library photo's capture day and no other EXIF field", async () => {
    const { uri } = createCacheFile('ImagePicker/photo');
    const exif = { DateTimeOriginal: '2021:03:14 23:59:00', GPSLatitude: 38.7 };
    ImagePicker.launchImageLibraryAsync.mockImplementationOnce(async (options) => ({
      assets: [{ uri, exif: options.exif ? exif : null }],
    }));
    expect(await camera.pick('photos', 3)).toEqual([{ uri, captureDay: '2021-03-14' }]);
  });

  test('rejects with PermissionDenied when camera access is denied', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await expect(camera.pick('camera', 1)).rejects.toMatchObject({ permission: 'camera' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test("rejects with PermissionDenied when Android 9's storage prompt is denied", async () => {
    ImagePicker.launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
    await expect(camera.pick('camera', 1)).rejects.toMatchObject({ permission: 'camera' });
  });

  test('returns no URI when cancelled', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await camera.pick('camera', 1)).toEqual([]);
  });

  test('propagates a picker failure', async () => {
    ImagePicker.launchImageLibraryAsync.mockRejectedValueOnce(new Error('Not downloaded'));
    await expect(camera.pick('photos', 3)).rejects.toThrow('Not downloaded');
  });

  test('deletes a photo that is never encoded', async () => {
    const { uri } = createCacheFile('ImagePicker/unused');
    ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri }] });
    await camera.pick('photos', 3);
    advancePastCleanupDelay();
    expect(listFileNames(Paths.cache)).toEqual([]);
  });
});

describe('recoverPicked()', () => {
  test('returns a photo taken while the process was killed', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: 'pending' }] });
    expect(await camera.recoverPicked()).toEqual([{ uri: 'pending' }]);
  });

  test('returns no URI when the pending result is an error', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ code: 'ERR', message: 'Failed' });
    expect(await camera.recoverPicked()).toEqual([]);
  });
});

describe('encode()', () => {
  const LARGE_SIZE = { width: 6048, height: 8064 };
  const OUTCOMES = [
    ['success', LARGE_SIZE],
    ['failure', null],
  ];

  test('returns the full-size and thumbnail JPEGs', async () => {
    mockDecoder(LARGE_SIZE);
    expect(await encodePickedFile()).toEqual({ full: Uint8Array.of(1), thumb: Uint8Array.of(2) });
  });

  test.each([
    [6048, 8064, ['1536x2048', '450x600']],
    [400, 300, ['400x300', '400x300']],
    [9000, 1, ['2048x1', '600x1']],
  ])('saves a %ix%i photo as %j', async (width, height, expectedSizes) => {
    const { savedSizes } = mockDecoder({ width, height });
    await encodePickedFile();
    expect(savedSizes).toEqual(expectedSizes);
  });

  test('rejects a file that is not an image', async () => {
    mockDecoder(null);
    await expect(encodePickedFile()).rejects.toThrow('Not an image');
  });

  test.each(OUTCOMES)('releases every native object on %s', async (_, sourceSize) => {
    const { unreleasedObjects } = mockDecoder(sourceSize);
    await Promise.allSettled([encodePickedFile()]);
    expect(unreleasedObjects.size).toBe(0);
  });

  test.each(OUTCOMES)('deletes every temporary file on %s', async (_, sourceSize) => {
    mockDecoder(sourceSize);
    await Promise.allSettled([encodePickedFile()]);
    expect(listFileNames(Paths.cache)).toEqual([]);
  });
});
