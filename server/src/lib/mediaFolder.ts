// The photo files. One appears under its own name only when it is whole and on the disk.
import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs/promises';
import path from 'node:path';
import type { MediaRef } from '@/domain/sync/protocol';

const INCOMING = 'incoming';

export function journalPath(journalKey: string): string {
  return `journals/${journalKey}`;
}

export function photoPath(journalKey: string, { id, size }: MediaRef): string {
  return `${journalPath(journalKey)}/${id}.${size}`;
}

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function flushFolder(folder: string): Promise<void> {
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return;
  const handle = await fs.open(folder);
  await handle.sync().finally(() => handle.close());
}

export class MediaFolder {
  constructor(private readonly root: string) {}

  /** Fails unless photos can be stored here. */
  async prepare(): Promise<void> {
    await fs.mkdir(this.locate(INCOMING), { recursive: true, mode: 0o700 });
    await this.receive([], async () => undefined);
  }

  /** Writes the bytes to a temporary file, which is gone again unless `use` keeps it. */
  async receive(
    bytes: Iterable<Buffer> | AsyncIterable<Buffer>,
    use: (keepAs: (name: string) => Promise<void>) => Promise<void>,
  ): Promise<void> {
    const temporary = this.locate(`${INCOMING}/${randomUUID()}`);
    try {
      await fs.writeFile(temporary, bytes, { mode: 0o600, flush: true });
      await use(async (name) => {
        const folder = path.dirname(this.locate(name));
        const isNew = await fs.mkdir(folder, { recursive: true, mode: 0o700 });
        if (isNew) await flushFolder(path.dirname(folder));
        await fs.rename(temporary, this.locate(name));
        await flushFolder(folder);
      });
    } finally {
      await fs.rm(temporary, { force: true });
    }
  }

  open(name: string): Promise<fs.FileHandle | undefined> {
    return fs.open(this.locate(name)).catch(unlessMissing);
  }

  async has(name: string): Promise<boolean> {
    return !!(await fs.stat(this.locate(name)).catch(unlessMissing));
  }

  /** Returns no names if `directory` does not exist. */
  async listFiles(directory: string): Promise<string[]> {
    return (await fs.readdir(this.locate(directory)).catch(unlessMissing)) ?? [];
  }

  remove(name: string): Promise<void> {
    return fs.rm(this.locate(name), { recursive: true, force: true });
  }

  /** Clears what instances left behind when they died during an upload. */
  async removeIncomingBefore(time: number): Promise<void> {
    for (const file of await fs.readdir(this.locate(INCOMING))) {
      const name = `${INCOMING}/${file}`;
      const stats = await fs.stat(this.locate(name)).catch(unlessMissing);
      if (stats && stats.mtimeMs < time) await this.remove(name);
    }
  }

  private locate(name: string): string {
    return path.join(this.root, name);
  }
}
