import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { Documents, WriteFile } from '@/services/device/documents';
import { discard, discardLater, outgoingFolder } from './temporaryFiles';

async function fill(file: File, write: WriteFile): Promise<void> {
  file.create({ intermediates: true });
  const handle = file.open(FileMode.WriteOnly);
  await write(async (bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
}

export const documents: Documents = {
  shareText: async (message) => void (await Share.share({ message })),

  async shareFile(name, mimeType, write) {
    const folder = new Directory(outgoingFolder(), randomUUID());
    const file = new File(folder, name);
    try {
      await fill(file, write);
      await shareAsync(file.uri, { mimeType });
    } catch (error) {
      discard(folder);
      throw error;
    }
    // Android returns once an app is chosen, which may be before that app has read the file.
    if (Platform.OS === 'android') discardLater(folder);
    else discard(folder);
  },

  async pickFile() {
    const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!picked) return null;
    const file = new File(picked.uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      async close() {
        handle.close();
        discard(file);
      },
    };
  },
};
