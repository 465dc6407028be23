import { PHOTO_SIZES, type PhotoSize } from '@/domain/photos';
import type { FileStorage } from './device/storage';

const fileName = (id: string, size: PhotoSize): string => `${id}.${size}.jpg`;

function idsBySize(names: string[]): Record<PhotoSize, Set<string>> {
  const ids = { thumb: new Set<string>(), full: new Set<string>() };
  for (const name of names) {
    const [id = '', size] = name.split('.');
    if ((size === 'thumb' || size === 'full') && name === fileName(id, size)) ids[size].add(id);
  }
  return ids;
}

/** The photo files on this device, in both sizes. Records refer to them by id alone. */
export class PhotoStore {
  private listing: Promise<Record<PhotoSize, Set<string>>> | undefined;
  private readonly uris = new Map<string, string | null>();
  private readonly listeners = new Set<(id: string) => void>();

  constructor(private readonly files: FileStorage) {}

  /** The ids that are here, in each size. The folder is read once; the sets then follow it. */
  list(): Promise<Record<PhotoSize, ReadonlySet<string>>> {
    return (this.listing ??= this.files.names().then(idsBySize, (error: unknown) => {
      this.listing = undefined;
      throw error;
    }));
  }

  read(id: string, size: PhotoSize): Promise<Uint8Array> {
    return this.files.read(fileName(id, size));
  }

  async write(id: string, size: PhotoSize, bytes: Uint8Array): Promise<void> {
    await this.files.write(fileName(id, size), bytes);
    (await this.listing)?.[size].add(id);
    if (this.uris.has(fileName(id, size))) await this.refreshUri(id, size);
    else this.announce(id);
  }

  async remove(id: string): Promise<void> {
    for (const size of PHOTO_SIZES) {
      await this.files.remove(fileName(id, size));
      (await this.listing)?.[size].delete(id);
      if (this.uris.has(fileName(id, size))) this.uris.set(fileName(id, size), null);
    }
    this.announce(id);
  }

  /** Null while the file is absent or has not been looked for with `watchUri`. */
  uri(id: string, size: PhotoSize): string | null {
    return this.uris.get(fileName(id, size)) ?? null;
  }

  /** Looks the file up once. From then on `uri` follows it as it comes and goes. */
  async watchUri(id: string, size: PhotoSize): Promise<void> {
    if (this.uris.has(fileName(id, size))) return;
    this.uris.set(fileName(id, size), null);
    await this.refreshUri(id, size).catch(() => this.uris.delete(fileName(id, size)));
  }

  subscribe = (listener: (id: string) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private async refreshUri(id: string, size: PhotoSize): Promise<void> {
    const uri = await this.files.uri(fileName(id, size));
    if (uri === null) return;
    this.uris.set(fileName(id, size), uri);
    this.announce(id);
  }

  private announce(id: string): void {
    this.listeners.forEach((listener) => listener(id));
  }
}
