// The messages for a file that can't be restored.
import { Problem } from '../problem';

export const BACKUP_ERRORS = {
  notAZip: "That isn't a ZIP file. Choose the one that Fondays exported.",
  notABackup: "That ZIP isn't a Fondays backup: there is no journal in it.",
  nestedZip: 'That ZIP has another ZIP inside. Unzip it, then choose the inner one.',
  multipleBackups:
    'That ZIP holds more than one backup. Zip just the one you want, then try again.',
  encrypted: 'That ZIP has a password. Unzip it, zip it again without one, then try again.',
  unsupportedCompression:
    "That ZIP uses a kind of compression that Fondays can't read. Unzip it, zip it again with the standard settings, then try again.",
  newerFormat: 'That backup was made by a newer Fondays. Update the app to restore it.',
};

export class DamagedBackupError extends Problem {
  constructor(reason: string) {
    super(`That backup is damaged: ${reason}. Try another copy.`);
  }
}

export class OversizedBackupError extends Problem {
  constructor(reason: string) {
    super(`That file is too large to restore: ${reason}.`);
  }
}
