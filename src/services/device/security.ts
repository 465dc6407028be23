export interface Cryptography {
  uuid(): string;
  randomBytes(count: number): Uint8Array;
  sha256(bytes: Uint8Array): Promise<Uint8Array>;
  /** AES-256-GCM under a fresh nonce. Gives the nonce, the ciphertext and the tag, in that order. */
  seal(plain: Uint8Array, key: Uint8Array): Promise<Uint8Array>;
  /** Rejects if the key is wrong or a byte was changed. */
  unseal(sealed: Uint8Array, key: Uint8Array): Promise<Uint8Array>;
}

export interface OwnerCheck {
  hasBiometrics(): Promise<boolean>;
  /** Face or fingerprint only: knowing the phone's passcode does not pass. */
  byBiometrics(prompt: string): Promise<boolean>;
  /** Whatever unlocks the phone. Passes on a phone that has no lock. */
  byPhoneLock(prompt: string): Promise<boolean>;
}

export interface ScreenGuard {
  /** Keeps the app's content out of the app switcher. */
  setCovered(covered: boolean): Promise<void>;
}
