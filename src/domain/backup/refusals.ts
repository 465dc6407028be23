import { Problem } from '../problem';

export const MEGABYTE = 1024 * 1024;

export const BACKUP_LIMITS = {
  textBytes: 64 * MEGABYTE,
  photos: 100_000,
};

export const notAZip = (): Problem =>
  new Problem("That isn't a ZIP file. Choose the one that Fondays exported.");

export const notABackup = (): Problem =>
  new Problem("That ZIP isn't a Fondays backup: there is no journal in it.");

export const severalBackups = (): Problem =>
  new Problem('That ZIP holds more than one backup. Zip just the one you want, then try again.');

export const hasPassword = (): Problem =>
  new Problem('That ZIP has a password. Unzip it, zip it again without one, then try again.');

export const tooNew = (): Problem =>
  new Problem('That backup was made by a newer Fondays. Update the app to restore it.');

export const damaged = (how: string): Problem =>
  new Problem(`That backup is damaged: ${how}. Try another copy.`);

export const oversized = (how: string): Problem =>
  new Problem(`That file is too large to restore: ${how}.`);
