// Talks to the API as any outside program would, with none of the app's own client in between.
import { randomUUID } from 'node:crypto';
import { Agent, request, type IncomingHttpHeaders } from 'node:http';
import type { Socket } from 'node:net';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import type { Change, ChangeResult, Invite, PullReply, TokenReply } from '@/domain/sync/protocol';
import type { Inbox } from './inbox';

export interface Answer {
  status: number;
  headers: IncomingHttpHeaders;
  /** Parsed if it is JSON, else its bytes. */
  body: unknown;
}

const agent = new Agent({ keepAlive: true });
const countedBytes = new WeakMap<Socket, number>();
const DECODERS: Record<string, (bytes: Buffer) => Buffer> = {
  br: brotliDecompressSync,
  gzip: gunzipSync,
};

export function changeTo(journalId: string, kind: string, id: string, data: object | null): Change {
  const updatedAt = new Date().toISOString();
  return {
    changeId: randomUUID(),
    journalId,
    kind,
    id,
    updatedAt,
    deletedAt: null,
    baseVersion: null,
    data,
  };
}

export class RawClient {
  /** Sent and received so far, headers included. */
  wireBytes = 0;

  constructor(
    readonly url: string,
    readonly token = '',
    readonly userId = '',
    readonly email = '',
  ) {}

  static async signIn(
    url: string,
    inbox: Inbox,
    email = `${randomUUID()}@example.com`,
  ): Promise<RawClient> {
    const visitor = new RawClient(url);
    await visitor.call('POST', '/auth/code', { email });
    const signIn = { email, code: inbox.latestCodeFor(email), deviceName: 'Phone' };
    const { token, userId } = await visitor.call<TokenReply>('POST', '/auth/token', signIn);
    return new RawClient(url, token, userId, email);
  }

  /** The same device, talking to another instance. */
  at(url: string): RawClient {
    return new RawClient(url, this.token, this.userId, this.email);
  }

  /** A Buffer is sent as it is, and any other body as JSON. */
  send(method: string, path: string, body?: unknown, extraHeaders: object = {}): Promise<Answer> {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const headers = {
      'accept-encoding': 'gzip, br',
      ...(this.token && { authorization: `Bearer ${this.token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
      ...extraHeaders,
    };
    return new Promise((resolve, reject) => {
      const sending = request(this.url + path, { method, agent, headers }, (response) => {
        const { socket, statusCode: status = 0 } = response;
        const chunks: Buffer[] = [];
        response.on('error', reject).on('data', (chunk) => chunks.push(chunk));
        response.on('end', () => {
          const total = socket.bytesRead + socket.bytesWritten;
          this.wireBytes += total - (countedBytes.get(socket) ?? 0);
          countedBytes.set(socket, total);
          const sent = Buffer.concat(chunks);
          const bytes = DECODERS[response.headers['content-encoding'] ?? '']?.(sent) ?? sent;
          const hasJson = response.headers['content-type']?.includes('json');
          resolve({
            status,
            headers: response.headers,
            body: hasJson ? JSON.parse(`${bytes}`) : bytes,
          });
        });
      });
      sending.on('error', reject).end(isJson ? JSON.stringify(body) : body);
    });
  }

  /** The body of an answer that must be a success. */
  async call<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const answer = await this.send(method, path, body);
    if (answer.status < 300) return answer.body as Body;
    throw new Error(`${method} ${path} answered ${answer.status} ${JSON.stringify(answer.body)}`);
  }

  async push(changes: readonly unknown[]): Promise<ChangeResult[]> {
    return (await this.call<{ results: ChangeResult[] }>('POST', '/sync/push', { changes }))
      .results;
  }

  pull(since = '', wait = 0): Promise<PullReply> {
    return this.call('GET', `/sync/pull?since=${since}&wait=${wait}`);
  }

  /** The last page, with the records of all. */
  async pullAll(since?: string): Promise<PullReply> {
    let page = await this.pull(since);
    const { records } = page;
    while (page.hasMore) {
      page = await this.pull(page.cursor);
      records.push(...page.records);
    }
    return { ...page, records };
  }

  /** Starts a couple journal, which `partner` then joins. Returns its id. */
  async startJournal(partner?: RawClient): Promise<string> {
    const id = randomUUID();
    await this.push([
      changeTo(id, 'couple', id, { startDate: '2020-02-14', names: ['Alex', 'Sam'] }),
    ]);
    if (partner) await partner.call('POST', '/couples/accept', await this.invite(id));
    return id;
  }

  invite(coupleId: string): Promise<Invite> {
    const entitlement = { active: true, product: 'lifetime' };
    return this.call('POST', '/couples/invite', { coupleId, entitlement });
  }
}
