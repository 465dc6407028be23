import { act, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { launchApp, pressControl, seedDevice, waitForText } from './support/app';
import { getPickerProps } from './support/dateTimePicker';
import { createCacheFile } from './support/fileSystem';

jest.mock('@/platform/camera', () => ({
  createCamera: (temporaryFiles) => ({
    ...jest.requireActual('@/platform/camera').createCamera(temporaryFiles),
    encode: async () => ({ full: Uint8Array.of(1), thumb: Uint8Array.of(2) }),
  }),
}));

const HINT = 'Set to the day your photo was taken.';
const TODAY = 'February 20, 2027';
const TIMESTAMP = '2021:03:14 23:59:00';
const LATER_TIMESTAMP = '2022:07:01 08:00:00';
const SEED = {
  couple: { startDate: '2020-02-14', names: ['Alex', 'Sam'] },
  records: [
    {
      kind: 'memory',
      id: 'cabin',
      data: { title: 'Cabin', date: '2027-02-20', authorId: 'owner' },
    },
  ],
};

let restoreDevice;
beforeEach(async () => {
  restoreDevice ??= await seedDevice(SEED);
  await restoreDevice();
});

/** Picks one library photo for each EXIF timestamp. */
async function pickPhotos(...timestamps) {
  const assets = timestamps.map((DateTimeOriginal) => ({
    uri: createCacheFile(`ImagePicker/${crypto.randomUUID()}`).uri,
    exif: { DateTimeOriginal },
  }));
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ assets });
  await pressControl('Choose photos');
  await waitForText(`${assets.length} of 10`);
}

function expectDate(text) {
  expect(screen.getByText(text, { includeHiddenElements: true })).toBeOnTheScreen();
}

test('a new memory takes the capture day of its first dated photo', async () => {
  await launchApp('/memory/edit');
  await pickPhotos(undefined, TIMESTAMP, LATER_TIMESTAMP);
  expectDate('March 14, 2021');
  expect(screen.getByText(HINT)).toBeOnTheScreen();
});

test('replacing the only photo replaces the date', async () => {
  await launchApp('/memory/edit');
  await pickPhotos(TIMESTAMP);
  await pressControl('Remove photo 1');
  await pickPhotos(LATER_TIMESTAMP);
  expectDate('July 1, 2022');
});

test('a future capture day is ignored', async () => {
  await launchApp('/memory/edit');
  await pickPhotos('2027:02:21 00:00:00');
  expectDate(TODAY);
  expect(screen.queryByText(HINT)).toBeNull();
});

test('a date that the user chose is kept', async () => {
  await launchApp('/memory/edit');
  await pressControl(/^Date/);
  await act(async () => getPickerProps().onValueChange({}, new Date(2024, 4, 5, 12)));
  await pickPhotos(TIMESTAMP);
  expectDate('May 5, 2024');
});

test.each([
  ['an existing memory', '/memory/edit?id=cabin'],
  ['a memory made from a plan', '/memory/edit?from=opera&date=2027-02-20'],
])('%s keeps its date', async (_, path) => {
  await launchApp(path);
  await pickPhotos(TIMESTAMP);
  expectDate(TODAY);
});
