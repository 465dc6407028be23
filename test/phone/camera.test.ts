import { Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as picker from 'expo-image-picker';
import { createCamera } from '@/platform/camera';
import { temporaryFiles } from '@/platform/temporaryFiles';
import { cachedFile, filesUnder, waitOutTheGrace } from './support/disk';

const camera = createCamera(temporaryFiles);

/** Decodes every file to `original`, and keeps count of what native memory would hold. */
function decodeAs(original) {
  const [held, saved] = [new Set(), []];
  function hold(object) {
    held.add(object);
    return Object.assign(object, { release: () => held.delete(object) });
  }
  ImageManipulator.manipulate.mockImplementation(() => {
    let size = original;
    const saveAsync = async () =>
      cachedFile(`ImageManipulator/${saved.push(size)}`, [saved.length]);
    const context = hold({
      resize: (smaller) => ((size = smaller), context),
      renderAsync: async () =>
        size ? hold({ ...size, saveAsync }) : Promise.reject(new Error('Not a picture')),
    });
    return context;
  });
  return { held, saved };
}

test('a denied camera is explained, at either of the points where a phone asks', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(camera.pick('camera', 1)).rejects.toMatchObject({ permission: 'camera' });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  picker.launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  await expect(camera.pick('camera', 1)).rejects.toMatchObject({ permission: 'camera' });
});

test('cancelling gives nothing, and a failure is passed on', async () => {
  picker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await camera.pick('camera', 1)).toEqual([]);
  picker.launchImageLibraryAsync.mockRejectedValueOnce(new Error('Not downloaded'));
  await expect(camera.pick('photos', 3)).rejects.toThrow('Not downloaded');
});

test('a picture that is picked and never used does not stay', async () => {
  const { uri } = cachedFile('ImagePicker/unused');
  picker.launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri }] });
  expect(await camera.pick('photos', 3)).toEqual([uri]);
  waitOutTheGrace();
  expect(filesUnder(Paths.cache)).toEqual([]);
});

test('a photo taken while the app was ended is recovered', async () => {
  picker.getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: 'taken' }] });
  expect(await camera.recoverPicked()).toEqual(['taken']);
  picker.getPendingResultAsync.mockResolvedValueOnce({ code: 'ERR', message: 'Failed' });
  expect(await camera.recoverPicked()).toEqual([]);
});

test.each([
  ['6048x8064', ['1536x2048', '450x600']],
  ['400x300', ['400x300', '400x300']],
  ['9000x1', ['2048x1', '600x1']],
])('a photo of %s is saved as %j, and no memory or file is kept', async (original, expected) => {
  const [width, height] = original.split('x').map(Number);
  const { held, saved } = decodeAs({ width, height });
  const photo = await camera.encode(cachedFile('ImagePicker/photo').uri);
  expect(photo).toEqual({ full: Uint8Array.of(1), thumb: Uint8Array.of(2) });
  expect(saved.map((size) => `${size.width}x${size.height}`)).toEqual(expected);
  expect([held.size, filesUnder(Paths.cache)]).toEqual([0, []]);
});

test('a file that is no picture is refused and removed', async () => {
  const { held } = decodeAs(undefined);
  await expect(camera.encode(cachedFile('ImagePicker/text').uri)).rejects.toThrow('Not a picture');
  expect([held.size, filesUnder(Paths.cache)]).toEqual([0, []]);
});
