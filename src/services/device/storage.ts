/** Text by key. One value is written whole or not at all; nothing spans two keys. */
export interface KeyValueStorage {
  keys(): Promise<readonly string[]>;
  /** In the order of the keys, with null for one that is absent. A failed read rejects. */
  read(keys: readonly string[]): Promise<(string | null)[]>;
  write(key: string, value: string): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}

/** Secure storage can't be listed, so every name is here, where erasing finds it. */
export const SECRET_NAMES = ['session', 'lock', 'vaultKeys'] as const;
export type SecretName = (typeof SECRET_NAMES)[number];

export interface SecretStorage {
  read(name: SecretName): Promise<string | null>;
  write(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}

/** One flat folder of the app's own. Names are relative, because an iOS update moves the folder. */
export interface FileStorage {
  names(): Promise<string[]>;
  read(name: string): Promise<Uint8Array>;
  /** The file appears whole or not at all. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing if it is absent. */
  remove(name: string): Promise<void>;
  /** An address that an image can load during this run, or null if the file is absent. */
  uri(name: string): Promise<string | null>;
}
