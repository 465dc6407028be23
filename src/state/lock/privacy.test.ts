import { setImmediate } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { memoryDevice } from '../../../test/support/memoryDevice';

const hasResolved = (promise) => Promise.race([promise.then(() => true), setImmediate(false)]);

describe('waitUntilUnlocked', () => {
  const { signal } = new AbortController();

  test('waits for the PIN while the app is locked', async () => {
    const device = memoryDevice();
    await (await device.launch()).privacy.lock.setPin('2468', { enabled: true });
    const { privacy } = await device.launch();
    const unlocked = privacy.waitUntilUnlocked({ needsVault: false, signal });
    expect(await hasResolved(unlocked)).toBe(false);
    await privacy.lock.tryPin('2468');
    expect(await hasResolved(unlocked)).toBe(true);
  });

  test('waits while the app is in the background', async () => {
    const { privacy, services } = await memoryDevice().launch();
    services.system.presence.setState('background');
    const unlocked = privacy.waitUntilUnlocked({ needsVault: false, signal });
    expect(await hasResolved(unlocked)).toBe(false);
    services.system.presence.setState('active');
    expect(await hasResolved(unlocked)).toBe(true);
  });

  test('with needsVault, waits for the vault to open', async () => {
    const { privacy } = await memoryDevice().launch();
    const unlocked = privacy.waitUntilUnlocked({ needsVault: true, signal });
    expect(await hasResolved(unlocked)).toBe(false);
    privacy.vault.access.open();
    expect(await hasResolved(unlocked)).toBe(true);
  });

  test('resolves on abort', async () => {
    const { privacy } = await memoryDevice().launch();
    const controller = new AbortController();
    const unlocked = privacy.waitUntilUnlocked({ needsVault: true, signal: controller.signal });
    controller.abort();
    expect(await hasResolved(unlocked)).toBe(true);
  });
});
