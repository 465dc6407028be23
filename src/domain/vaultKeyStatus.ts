export interface VaultKeyStatus {
  /** This device has one of the account's keys, so its vault photos may sync. */
  isCodeSaved: boolean;
  /** A recovery code from another device would open photos here, or let this device's photos sync. */
  needsCode: boolean;
  /** Photos whose key is not on this device, and has a recovery code. */
  recoverableCount: number;
  /** Photos whose key is not on this device, and has no recovery code. */
  unrecoverableCount: number;
  /** Photos that open here but can't sync, because their key has no recovery code. */
  localOnlyCount: number;
}

interface KeyIds {
  onDevice: readonly string[];
  withRecoveryCode: readonly string[];
  /** One for each vault photo. */
  ofPhotos: readonly string[];
}

export function getVaultKeyStatus({
  onDevice,
  withRecoveryCode,
  ofPhotos,
}: KeyIds): VaultKeyStatus {
  const isOnDevice = (keyId: string) => onDevice.includes(keyId);
  const hasCode = (keyId: string) => withRecoveryCode.includes(keyId);
  const isCodeSaved = withRecoveryCode.some(isOnDevice);
  const recoverableCount = ofPhotos.filter((id) => !isOnDevice(id) && hasCode(id)).length;
  return {
    isCodeSaved,
    needsCode: recoverableCount > 0 || (withRecoveryCode.length > 0 && !isCodeSaved),
    recoverableCount,
    unrecoverableCount: ofPhotos.filter((id) => !isOnDevice(id) && !hasCode(id)).length,
    localOnlyCount: ofPhotos.filter((id) => isOnDevice(id) && !hasCode(id)).length,
  };
}
