import { COUPLE } from '../../browser/support/phone';
import { choosePin, enterPin } from '../../browser/support/pin';

export default async function ({ open, stop }) {
  const phone = await open({ seed: { couple: COUPLE }, path: '/settings/lock' });
  await stop(phone, 'off');
  await phone.tap('App lock', '1', '2');
  await stop(phone, 'choose-pin');
  await phone.tap('Erase last digit', 'Erase last digit');
  await choosePin(phone);
  await phone.tap('Face or fingerprint');
  await phone.page.getByRole('switch', { name: 'Face or fingerprint', checked: true }).waitFor();
  await stop(phone, 'on');
  await phone.set({ presence: 'inactive' });
  await stop(phone, 'cover');

  await phone.set({ presence: 'active', biometrics: 'fail' });
  await phone.launch();
  await phone.tap('1');
  await stop(phone, 'locked');
  await phone.tap('1', '1', '1');
  await stop(phone, 'wrong-pin');
  await phone.tap('Forgot PIN');
  await stop(phone, 'forgot-pin');
  await phone.set({ biometrics: 'pass' });
  await phone.tap('Start the 24 hours');
  for (let tries = 1; tries < 5; tries++) await enterPin(phone, '1111');
  await stop(phone, 'waiting');

  await phone.page.evaluate(() => window.phone.services.secrets.remove('lock'));
  await phone.launch();
  await phone.sees('Your app lock is off');
  await stop(phone, 'restored-phone');
}
