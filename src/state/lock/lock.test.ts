import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@/domain/days';
import { memoryDevice } from '../../../test/support/memoryDevice';

const PIN = '246810';
const YEAR_MS = 365 * DAY_MS;
const skipClockSync = async () => {};

beforeEach(() => void vi.useFakeTimers({ now: Date.parse('2027-03-01T09:00:00Z') }));
afterEach(() => void vi.useRealTimers());

const advanceTime = (ms) => vi.advanceTimersByTimeAsync(ms);
/** Moves the phone's clock alone, as its settings do, and as sleep seems to. */
const shiftClock = (ms) => vi.setSystemTime(Date.now() + ms);

async function createLockedPhone() {
  const ownerCheck = { byBiometrics: async () => true, byPhoneLock: async () => true };
  const device = memoryDevice({ ownerCheck });
  await (await device.launch()).privacy.lock.setPin(PIN, { enabled: true });
  await device.launch();
  const lock = () => device.app.privacy.lock;
  return {
    device,
    lock,
    status: () => lock().status.getState(),
    async tryWrongPins(times) {
      for (let n = 0; n < times; n++) expect(await lock().tryPin('000000')).toBe(false);
    },
    async runInBackground(action) {
      device.services.system.presence.setState('background');
      await action();
      device.services.system.presence.setState('active');
    },
  };
}

describe('locking', () => {
  test.each([
    ['59 seconds', false, () => advanceTime(59_000)],
    ['60 seconds', true, () => advanceTime(60_000)],
    ['an hour asleep', true, () => shiftClock(60 * MINUTE_MS)],
    [
      'a minute, with the clock set back',
      true,
      () => advanceTime(60_000).then(() => shiftClock(-59_000)),
    ],
    ['a moment, with the clock set back a year', true, () => shiftClock(-YEAR_MS)],
  ])('after %s away, locked is %s', async (_, locked, action) => {
    const { lock, status, runInBackground } = await createLockedPhone();
    expect(status().locked).toBe(true);
    await lock().tryPin(PIN);
    await runInBackground(action);
    expect(status().locked).toBe(locked);
  });

  test('a launch reads the lock secret and nothing else of the lock or the vault', async () => {
    const { device } = await createLockedPhone();
    await device.app.privacy.vault.importPicture('a');
    const read = [];
    device.faults.beforeRead = (key) => read.push(key);
    await device.launch();
    expect(read.filter((key) => /lock|privacy|vault|hidden/i.test(key))).toEqual(['lock']);
  });

  test('the PIN is stored salted and hashed, and tries are counted in secure storage only', async () => {
    const [{ device, tryWrongPins }, other] = [
      await createLockedPhone(),
      await createLockedPhone(),
    ];
    const hashOn = ({ disk }) => JSON.parse(disk.secrets.get('lock')).pin.hash;
    expect(hashOn(device)).not.toBe(hashOn(other.device));
    const values = new Map(device.disk.values);
    await tryWrongPins(5);
    expect(device.disk.values).toEqual(values);
    expect([...values.values(), ...device.disk.secrets.values()].join()).not.toContain(PIN);
  });

  test('a first-PIN screen that was left open cannot replace the PIN', async () => {
    const { lock } = await createLockedPhone();
    await expect(lock().setPin('1111')).rejects.toThrow('already have a PIN');
    expect(await lock().tryPin(PIN)).toBe(true);
  });

  test('turning it off keeps the PIN only if there is a vault', async () => {
    const [withoutVault, withVault] = [await createLockedPhone(), await createLockedPhone()];
    await withVault.device.app.privacy.vault.importPicture('a');
    for (const { device } of [withoutVault, withVault]) await device.app.privacy.turnLockOff();
    expect(withoutVault.status()).toMatchObject({ enabled: false, pinLength: null });
    expect(withVault.status()).toMatchObject({ enabled: false, pinLength: 6 });
  });
});

describe('wrong PINs', () => {
  test('five block entry for 30 seconds across a restart, and a right one clears the count', async () => {
    const { device, lock, status, tryWrongPins } = await createLockedPhone();
    await lock().configure({ biometrics: true });
    await tryWrongPins(5);
    await advanceTime(12_000);
    await device.launch();
    expect(status().lockoutSeconds).toBe(18);
    await advanceTime(17_999);
    expect(await lock().tryPin(PIN)).toBe(false);
    expect(await lock().tryBiometrics('')).toBe(false);

    await advanceTime(1);
    await tryWrongPins(2);
    expect(await lock().tryPin(PIN)).toBe(true);
    await device.launch();
    expect(status().triesLeft).toBe(5);
  });

  test('a try counts even if the app is ended before the answer, and none is made uncounted', async () => {
    const { device, lock, status, tryWrongPins } = await createLockedPhone();
    await tryWrongPins(4);
    device.faults.beforeWrite = () => expect.fail('disk');
    await expect(lock().tryPin(PIN)).rejects.toThrow("Couldn't save");
    expect(status().locked).toBe(true);

    device.faults.beforeWrite = () => {};
    vi.spyOn(device.services.crypto, 'sha256').mockRejectedValueOnce(new Error('ended'));
    await expect(lock().tryPin('000000')).rejects.toThrow('ended');
    await device.launch();
    expect(status().lockoutSeconds).toBe(30);
  });

  test('tries sent all at once stop at five', async () => {
    const { lock } = await createLockedPhone();
    const tries = ['1', '2', '3', '4', '5', PIN].map((pin) => lock().tryPin(pin));
    expect(await Promise.all(tries)).not.toContain(true);
  });

  test('a clock set back years makes the wait no longer', async () => {
    const { device, lock, tryWrongPins } = await createLockedPhone();
    await tryWrongPins(5);
    shiftClock(-3 * YEAR_MS);
    await device.launch();
    await advanceTime(30_000);
    expect(await lock().tryPin(PIN)).toBe(true);
  });

  test('a clock set forward and a restart skip the first wait, and no later one', async () => {
    const { device, status, tryWrongPins } = await createLockedPhone();
    await tryWrongPins(5);
    shiftClock(DAY_MS);
    await advanceTime(1000);
    expect(status().lockoutSeconds).toBe(29);
    await device.launch();

    for (const tries of [5, 1, 1]) {
      expect(status().lockoutSeconds).toBe(0);
      await tryWrongPins(tries);
      shiftClock(DAY_MS);
      await device.launch();
      expect(status().lockoutSeconds).toBe(30);
      await advanceTime(30_000);
      await device.launch();
    }
  });
});

describe('a forgotten PIN', () => {
  test("needs the phone's check and then 24 hours, and the vault still opens", async () => {
    const { device, lock, status } = await createLockedPhone();
    await device.app.privacy.vault.importPicture('a');
    const phoneCheck = vi.spyOn(device.services.ownerCheck, 'byPhoneLock');
    phoneCheck.mockResolvedValueOnce(false);
    expect(await lock().askForNewPin(skipClockSync)).toBe('refused');
    expect(status().resetAskedAt).toBe(null);

    expect(await lock().askForNewPin(skipClockSync)).toBe('waiting');
    await advanceTime(DAY_MS - 1);
    await device.launch();
    expect(await lock().askForNewPin(skipClockSync)).toBe('waiting');
    await advanceTime(1);
    phoneCheck.mockResolvedValueOnce(false);
    expect(await lock().askForNewPin(skipClockSync)).toBe('refused');
    expect(await lock().askForNewPin(skipClockSync)).toBe('ready');

    await lock().replacePin('1357');
    expect(status()).toMatchObject({ enabled: true, locked: false, resetAskedAt: null });
    const { vault } = device.app.privacy;
    expect(await vault.read((await vault.list())[0].id, 'full')).not.toBe(null);
  });

  test('is cancelled by the right PIN, and not by a face', async () => {
    const { lock, status } = await createLockedPhone();
    await lock().configure({ biometrics: true });
    await lock().askForNewPin(skipClockSync);
    await lock().tryBiometrics('');
    expect(status().resetAskedAt).not.toBe(null);
    await lock().tryPin(PIN);
    await advanceTime(DAY_MS);
    expect(await lock().askForNewPin(skipClockSync)).toBe('waiting');
  });

  test('waits a day, not years, after the clock is set back', async () => {
    const { lock } = await createLockedPhone();
    await lock().askForNewPin(skipClockSync);
    shiftClock(-3 * YEAR_MS);
    expect(await lock().askForNewPin(skipClockSync)).toBe('waiting');
    await advanceTime(DAY_MS);
    expect(await lock().askForNewPin(skipClockSync)).toBe('ready');
  });
});

describe('a phone that has only its secrets or only its journal', () => {
  test('asks for no old PIN after a reinstall', async () => {
    const { device, lock, status } = await createLockedPhone();
    device.disk.secrets.set('session', 'old token');
    device.disk.values.clear();
    await device.launch();
    await lock().detectLostPin();
    expect(status()).toMatchObject({ locked: false, pinLength: null, isPinLost: false });
    expect(device.disk.secrets.size).toBe(0);
  });

  test('opens after a restore, and says once that the lock is off', async () => {
    const { device, lock, status } = await createLockedPhone();
    device.disk.secrets.clear();
    for (const isPinLost of [true, false]) {
      await device.launch();
      await lock().detectLostPin();
      expect(status()).toMatchObject({ locked: false, isPinLost });
      await lock().acknowledgeLostPin();
    }
  });
});
