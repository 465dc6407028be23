import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import * as Notifications from 'expo-notifications';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import {
  findBareStrings,
  launchApp,
  openLink,
  pressControl,
  seedDevice,
  waitForHeading,
  waitForText,
} from './support/app';
import { getPickerProps } from './support/dateTimePicker';

const scenes = ['beach', 'meadow'];
const date = '2027-02-14';
const startsAt = '2027-03-12T19:30:00.000Z';

const COUPLE_SEED = {
  // Day 100 on the fake clock's date.
  couple: { startDate: '2026-11-13', names: ['Alex', 'Sam'] },
  records: [
    { kind: 'memory', id: 'cabin', data: { title: 'The cabin', date, authorId: 'owner' }, scenes },
    { kind: 'plan', id: 'opera', data: { title: 'Opera', startsAt, note: 'Row F' } },
    { kind: 'specialDay', data: { title: 'Moving in', date: '2027-02-25' } },
    { kind: 'bucketItem', data: { title: 'See Kyoto', kind: 'place', done: false, doneAt: null } },
    {
      kind: 'trip',
      id: 'portugal',
      data: {
        title: 'Portugal',
        startDate: date,
        endDate: date,
        places: [{ name: 'Lisbon', lat: 38.7, lng: -9.1 }],
      },
      scenes,
    },
  ],
};

const SINGLE_SEED = {
  profile: { displayName: 'Alex', currency: 'EUR' },
  records: [
    { kind: 'person', id: 'noor', data: { name: 'Noor', notes: 'Restores maps' }, scenes },
    {
      kind: 'dateLog',
      id: 'first',
      data: {
        personId: 'noor',
        date,
        place: 'Café Luna',
        feeling: 4,
        spent: '20',
        currency: 'EUR',
      },
    },
    { kind: 'plan', personal: true, data: { title: 'Concert', personId: 'noor', startsAt } },
  ],
};

/** Starts every test of the enclosing block from `seed`. */
function seedBeforeEach(seed) {
  let restoreDevice;
  beforeEach(async () => {
    restoreDevice ??= await seedDevice(seed);
    await restoreDevice();
  });
}

async function expectRouteToRender(path, expectedText) {
  await launchApp(path);
  await waitForText(expectedText);
  expect(findBareStrings()).toEqual([]);
}

describe('a fresh install', () => {
  beforeEach(() => AsyncStorage.clear());

  async function completeCoupleOnboarding() {
    await launchApp();
    await pressControl(/^Couple/);
    await pressControl('Start date');
    await act(async () => getPickerProps().onValueChange({}, subDays(new Date(), 99)));
    fireEvent.changeText(screen.getByLabelText('Your name'), 'Alex');
    fireEvent.changeText(screen.getByLabelText("Partner's name"), 'Sam');
    await pressControl('Continue');
    await waitForText("Can't reach the store");
    await pressControl('Not now');
  }

  test('goes from onboarding to Home', async () => {
    await completeCoupleOnboarding();
    await waitForText('100 days');
    await waitForText('Alex & Sam');
  });

  test('sends no network request', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    await completeCoupleOnboarding();
    await waitForText('100 days');
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test.each([
    ['/start-single', 'Currency'],
    ['/sign-in', 'Email'],
    ['/join', 'Invite code'],
    ['/restore', 'Choose a backup'],
  ])('renders %s', expectRouteToRender);
});

describe('Couple mode', () => {
  seedBeforeEach(COUPLE_SEED);

  test.each([
    ['/home', '100 days'],
    ['/memories', 'The cabin'],
    ['/memory/cabin', 'The cabin'],
    ['/memory/edit?id=cabin', '2 of 10'],
    ['/plans', 'Row F'],
    ['/plan/opera', 'Row F'],
    ['/plan/edit', 'Time'],
    ['/bucket-item/edit', 'Category'],
    ['/trips', 'Portugal'],
    ['/trip/portugal', 'Lisbon'],
    ['/trip/edit?id=portugal', 'Latitude'],
    ['/special-days', 'Coming up'],
    ['/special-day/edit', 'Repeats every year'],
    ['/game', 'Answer as Alex'],
    ['/round/answer', 'Your guess'],
    ['/search', 'Search'],
    ['/settings', 'Partner link'],
    ['/settings/partner', 'Invite Sam'],
    ['/settings/reminders', 'Add a widget'],
    ['/settings/backup', 'Export'],
    ['/vault', 'Choose a vault PIN'],
  ])('renders %s', expectRouteToRender);

  test('loads the zoom gallery at the requested photo', async () => {
    await launchApp('/photos?kind=memory&id=cabin&index=1');
    expect(await screen.findByLabelText('Photo 2 of 2')).toBeOnTheScreen();
    expect(findBareStrings()).toEqual([]);
  });

  test('renders the bucket list', async () => {
    await launchApp('/plans');
    await pressControl('Bucket list', 'tab');
    await waitForText('See Kyoto');
  });

  test('lists a memory after it is saved', async () => {
    await launchApp('/memories');
    await pressControl('Add memory');
    fireEvent.changeText(await screen.findByLabelText('Title'), 'First snow');
    await pressControl('Save');
    await waitForText('First snow');
  });

  test('keeps the search input mounted, and so the keyboard open, as results appear', async () => {
    await launchApp('/search');
    const input = await screen.findByLabelText('Search your journal');
    fireEvent.changeText(input, 'cabin');
    await waitForText('The cabin');
    expect(input).toBeOnTheScreen();
  });

  test('recovers from a failed launch through the error screen', async () => {
    AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Storage is locked'));
    await launchApp();
    await waitForHeading('Something went wrong');
    await pressControl('Try again');
    await waitForText('100 days');
  });

  test('announces a validation error to screen readers', async () => {
    await launchApp('/memory/edit');
    await pressControl('Save');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Title: Required');
  });

  test("opens a widget's link while running", async () => {
    await launchApp('/settings');
    await openLink('/plan/opera');
    await waitForText('Row F');
  });

  test('opens the screen of the reminder that launched it, above Home', async () => {
    await launchApp('/settings/reminders');
    await pressControl('Special days', 'switch');
    await waitForText(/^Next reminder/);
    screen.unmount();

    const requests = await Notifications.getAllScheduledNotificationsAsync();
    const request = requests.find(({ content }) => content.title === 'Moving in');
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
    await launchApp();
    await waitForHeading('Coming up');
    await pressControl('Back');
    await waitForText('100 days');
  });

  if (Platform.OS === 'android') {
    describe("Android's back button", () => {
      const DRAFT_QUESTION = 'Keep this as a draft?';
      const pressHardwareBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

      beforeEach(async () => {
        await launchApp('/memories');
        await pressControl('Add memory');
      });

      test('closes an unchanged editor', async () => {
        await pressHardwareBack();
        await waitForHeading('Memories');
      });

      test('asks before closing an editor with unsaved changes', async () => {
        fireEvent.changeText(await screen.findByLabelText('Title'), 'First snow');
        await pressHardwareBack();
        await waitForText(DRAFT_QUESTION);
      });

      test('dismisses a sheet and stays on its screen', async () => {
        fireEvent.changeText(await screen.findByLabelText('Title'), 'First snow');
        await pressControl('Back');
        await waitForText(DRAFT_QUESTION);
        await pressHardwareBack();
        expect(screen.queryByText(DRAFT_QUESTION)).toBeNull();
        expect(screen.getByLabelText('Title')).toHaveDisplayValue('First snow');
      });
    });
  }
});

describe('Single mode', () => {
  seedBeforeEach(SINGLE_SEED);

  test.each([
    ['/people', 'Noor'],
    ['/person/noor', 'Restores maps'],
    ['/person/edit?id=noor', 'Status'],
    ['/dates', /Café Luna/],
    ['/date/first', 'Café Luna'],
    ['/date/edit?id=first', 'Amount spent'],
    ['/my-plans', 'Concert'],
    ['/plan/edit', 'With'],
    ['/stats', 'Most visited places'],
    ['/recap', 'Show amounts'],
  ])('renders %s', expectRouteToRender);
});
