// Where the app starts, when a launch coincides with a link, a reminder, a held invite or the lock.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { DeviceEventEmitter } from 'react-native';
import { widgetFace } from '@/domain/glance/faces';
import {
  launchApp,
  openLink,
  pressControl,
  seedDevice,
  waitForHeading,
  waitForText,
} from './support/app';

const COUPLE_SEED = {
  couple: { startDate: '2026-11-13', names: ['Alex', 'Sam'] },
  records: [
    { kind: 'plan', id: 'opera', data: { title: 'Opera', startsAt: '2027-03-12T19:30:00.000Z' } },
  ],
};
const SINGLE_SEED = { profile: { displayName: 'Alex', currency: 'EUR' } };

describe('in Single mode', () => {
  beforeEach(() => seedDevice(SINGLE_SEED));

  test.each(['/', '/home'])('a launch from %s starts on People', async (path) => {
    await launchApp(path);
    await waitForHeading('People');
  });

  test("an empty widget's link opens People while the app is running", async () => {
    await launchApp('/settings');
    await openLink(widgetFace('DaysTogether', null, Date.now()).path);
    await waitForHeading('People');
  });
});

describe('with a held invite', () => {
  beforeEach(async () => {
    await seedDevice(COUPLE_SEED);
    await AsyncStorage.setItem('account', JSON.stringify({ heldInvite: 'AAAAABBBBB' }));
  });

  test.each(['/', '/start', '/plan/opera'])('a launch from %s opens it', async (path) => {
    await launchApp(path);
    await waitForHeading('AAAAA-BBBBB');
  });

  test('a launch from a link to another invite opens that one', async () => {
    await launchApp('/invite/CCCCCDDDDD');
    await act(async () => {});
    await waitForHeading('CCCCC-DDDDD');
  });
});

describe('a locked launch from a reminder', () => {
  async function enterPin() {
    for (const digit of '2468') await pressControl(digit);
  }

  beforeEach(async () => {
    await seedDevice(COUPLE_SEED);
    await launchApp('/settings/lock');
    await pressControl('App lock', 'switch');
    await enterPin();
    await pressControl('Continue');
    await enterPin();
    await waitForText('Change PIN');
    screen.unmount();

    const request = { content: { data: { path: '/plan/opera' } } };
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
    await launchApp();
    await waitForText('Fondays is locked.');
  });

  test('opens its plan after the PIN', async () => {
    await enterPin();
    await waitForHeading('Plan');
  });

  test("keeps its plan open when Android's back button is pressed on the lock screen", async () => {
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await enterPin();
    await waitForHeading('Plan');
  });
});
