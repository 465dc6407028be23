// Pickers, the encoder and the share sheet all work through files. None of them may outstay its use.
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { MINUTE_MS } from '@/domain/days';
import type { TemporaryFiles } from './camera';

// On Android another app may still be reading a shared file, and a photo taken while the system had
// ended the app is waiting to be recovered.
const GRACE_MS = 15 * MINUTE_MS;
const LIBRARY_FOLDERS = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

export const outgoingFolder = (): Directory => new Directory(Paths.cache, 'outgoing');
/** Beside the journal's files, so that moving one in is a rename. */
export const unfinishedFolder = (): Directory => new Directory(Paths.document, 'unfinished');

export function discard(item: File | Directory): void {
  try {
    item.delete();
  } catch {
    // It is gone already, or the next launch sweeps it up.
  }
}

export function discardLater(item: File | Directory, delayMs = GRACE_MS): void {
  setTimeout(() => discard(item), delayMs);
}

export const temporaryFiles: TemporaryFiles = {
  read: (uri) => new File(uri).bytes(),
  discard: (uri) => discard(new File(uri)),
  discardLater: (uri) => discardLater(new File(uri)),
};

function everyTemporaryItem(): (File | Directory)[] {
  const libraryFolders = LIBRARY_FOLDERS.map((name) => new Directory(Paths.cache, name));
  return [...libraryFolders, outgoingFolder(), unfinishedFolder()].flatMap((folder) =>
    folder.exists ? folder.list() : [],
  );
}

export async function discardEveryTemporaryFile(): Promise<void> {
  everyTemporaryItem().forEach(discard);
}

/** Removes what an earlier run left behind when it was ended. Call it before any file is in use. */
export function sweepLeftovers(): void {
  try {
    for (const item of everyTemporaryItem()) {
      const age = Math.abs(Date.now() - (item.info().modificationTime ?? 0));
      if (Platform.OS === 'android' && age < GRACE_MS) discardLater(item, GRACE_MS - age);
      else discard(item);
    }
  } catch {
    // Tidying up must never keep the journal from opening.
  }
}
