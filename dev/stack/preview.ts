import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

/** Serves an exported web build: by default, what `npm run build:preview` made. */
export async function servePreview(
  folder = path.resolve(__dirname, '../dist'),
): Promise<{ url: string; close(): void }> {
  const server = createServer(sirv(folder, { single: true, etag: true, maxAge: 3600 }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
