export const PIN = '2468';

export const enterPin = (phone, pin = PIN) => phone.tap(...pin);

/** Answers a screen that asks for a new PIN. */
export const choosePin = (phone, pin = PIN) => phone.tap(...pin, 'Continue', ...pin);

/** From a tab, and back to it. */
export async function turnLockOn(phone) {
  await phone.tap('Settings', 'App lock');
  await phone.page.getByRole('switch', { name: 'App lock' }).click();
  await choosePin(phone);
  await phone.sees('Change PIN');
  await phone.tap('Back', 'Back');
}
