import { getDocumentAsync } from 'expo-document-picker';
import type { Documents } from '@/services/device/documents';
import { logActivity } from './activity';

/** The share sheet becomes a download, or a line in the studio. */
export const documents: Documents = {
  shareText: async (text) => logActivity(`Shared: ${text}`),
  async shareFile(name, type, write) {
    const parts: Blob[] = [];
    await write(async (bytes) => void parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])));
    const href = URL.createObjectURL(new Blob(parts, { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      size: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close: async () => undefined,
    };
  },
};
