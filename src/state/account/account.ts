import type { Core } from '../core';

export interface Account {
  start(): void;
}

export async function openAccount(core: Core): Promise<Account> {
  return { start: () => void core.photoLibrary.sweep() };
}
