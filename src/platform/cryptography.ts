import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';
import type { Cryptography } from '@/services/device/security';

export const cryptography: Cryptography = {
  uuid: randomUUID,
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  sha256: async (bytes) =>
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
  seal: async (plain, key) =>
    (await aesEncryptAsync(plain, await AESEncryptionKey.import(key))).combined(),
  unseal: async (sealed, key) =>
    aesDecryptAsync(AESSealedData.fromCombined(sealed), await AESEncryptionKey.import(key)),
};
