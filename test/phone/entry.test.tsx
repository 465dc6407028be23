import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { registerRootComponent } from 'expo';
import * as Notifications from 'expo-notifications';
import '../../index';
import { getPickerProps } from './support/dateTimePicker';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `fondays://${path}`,
}));

const [[Root]] = registerRootComponent.mock.calls;
const PATIENCE = { timeout: 20_000 };
const sees = (text) => screen.findAllByText(text, {}, PATIENCE);
const tap = async (name, role = 'button') => {
  const [control] = await screen.findAllByRole(role, { name }, PATIENCE);
  await act(async () => fireEvent.press(control));
};

test('the production entry goes from onboarding to Home, and a reminder reopens it at its screen', async () => {
  jest.useRealTimers();
  const requests = jest.spyOn(globalThis, 'fetch');
  const errors = jest.spyOn(console, 'error');
  render(<Root />);

  await tap(/^Couple/);
  await tap('Start date');
  await act(async () => getPickerProps().onValueChange({}, subDays(new Date(), 99)));
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Alex');
  fireEvent.changeText(screen.getByLabelText("Partner's name"), 'Sam');
  await tap('Continue');
  await sees("Can't reach the store");
  await tap('Not now');
  await sees('100 days');
  await sees('Alex & Sam');

  await tap('Settings');
  await tap(/^Reminders and widgets/);
  await tap('Special days', 'switch');
  await sees(/^Next reminder/);
  const pending = await Notifications.getAllScheduledNotificationsAsync();
  const request = pending.find(({ content }) => content.title === '200th day together');

  screen.unmount();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  render(<Root />);
  await screen.findAllByRole('heading', { name: 'Special days' }, PATIENCE);
  await tap('Back');
  await sees('100 days');

  expect(requests).not.toHaveBeenCalled();
  expect(errors).not.toHaveBeenCalled();
});
