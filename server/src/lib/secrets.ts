import { hash, randomBytes, randomInt } from 'node:crypto';

/** Tokens and codes are stored only in this form. */
export function fingerprint(secret: string): Buffer {
  return hash('sha256', secret, 'buffer');
}

export function drawToken(): string {
  return randomBytes(32).toString('base64url');
}

export function drawCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}
