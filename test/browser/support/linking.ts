// Sign-in and linking, done through the screens. Each helper that opens Settings starts on a tab and
// comes back to it.
import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { RawClient } from '../../../dev/stack/client';
import { COUPLE } from './phone';

export const OFFLINE = 'Offline — changes will sync';

/** The tests of a worker share one server, so no two may share an address. */
export const newEmail = (name = 'alex') => `${name}.${randomUUID().slice(0, 8)}@example.com`;

/** Fills in the sign-in screen, which is open, with the code from the inbox. */
export async function enterEmailAndCode(phone, cloud, email = newEmail()) {
  await phone.fill({ Email: email });
  await phone.tap('Send code');
  await phone.sees('Check your email');
  await phone.fill({ Code: cloud.inbox.latestCodeFor(email) });
  await phone.tap('Sign in');
  await phone.seesNo('Check your email');
  return email;
}

/** Turns sync on, waits until everything is sent, and gives the account's address. */
export async function signIn(phone, cloud, email = newEmail()) {
  await phone.tap('Settings', 'Cloud sync', 'Sign in');
  await enterEmailAndCode(phone, cloud, email);
  await phone.sees('Up to date');
  await phone.tap('Back', 'Back');
  return email;
}

/** Waits until no record or photo is left to send or fetch. */
export async function synced(phone) {
  await phone.tap('Settings', 'Cloud sync', 'Sync now');
  await expect(phone.control('Sync now')).toBeEnabled();
  await phone.sees('Up to date');
  await phone.tap('Back', 'Back');
}

/** A fresh install that signs in to an account with a journal. `options` go to `openPhone`. */
export async function secondDevice(openPhone, cloud, email, options = {}) {
  const phone = await openPhone({ cloud, ...options });
  await phone.tap('Sign in');
  await enterEmailAndCode(phone, cloud, email);
  await expect(phone.control('Settings')).toBeVisible();
  return phone;
}

/** The same account on a device with no screens, for doing things behind a phone's back. */
export const elsewhere = (cloud, email) => RawClient.signIn(cloud.api.url, cloud.inbox, email);

export const shownInviteCode = (phone) => phone.text(/^[A-Z0-9]{5}-[A-Z0-9]{5}$/).innerText();

/** Gives the code of a new invite from a phone that is signed in. */
export async function invite(phone) {
  await phone.tap('Settings', 'Partner link', 'Create invite');
  const code = await shownInviteCode(phone);
  await phone.tap('Back', 'Back');
  return code;
}

/** Takes a fresh install from Welcome to the inviter's Home, and gives its account's address. */
export async function join(phone, cloud, code, email = newEmail('sam')) {
  await phone.tap('I have an invite');
  await phone.fill({ 'Invite code': code });
  await phone.tap('Continue', 'Sign in');
  await enterEmailAndCode(phone, cloud, email);
  await phone.tap('Join');
  await phone.sees('Together since');
  return email;
}

/**
 * Two linked phones, both on Home. The owner has paid and has a journal; the partner was a fresh
 * install. `owner` and `partner` are further options for `openPhone`.
 */
export async function linkCouple(openPhone, cloud, options = {}) {
  const [owner, partner] = await Promise.all([
    openPhone({ cloud, seed: { couple: COUPLE }, ...options.owner }),
    openPhone({ cloud, ...options.partner }),
  ]);
  const ownerEmail = await signIn(owner, cloud);
  const partnerEmail = await join(partner, cloud, await invite(owner));
  return { owner, partner, ownerEmail, partnerEmail };
}
