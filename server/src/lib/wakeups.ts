// Tells waiting pulls, on every instance, that something changed for their user. A wake-up is only
// a hint to look again: a pull that misses one still finds the change when its wait ends.
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { Client } from 'pg';
import type { Settings } from '../settings';
import { connectionTo, only } from './database';

const RECONNECT_MS = 500;
const HEARTBEAT_MS = 15_000;
const PAUSE_BETWEEN_NOTICES_MS = 5;
/** PostgreSQL takes 8,000 bytes in a notice. */
const USERS_PER_NOTICE = 200;

/** Remembers a ring that comes while nobody is waiting for it. */
export class Bell {
  private hasRung = false;
  private answer: (() => void) | undefined;

  readonly ring = (): void => {
    this.hasRung = true;
    this.answer?.();
  };

  async rungOrAfter(ms: number): Promise<void> {
    if (!this.hasRung) {
      const timer = setTimeout(this.ring, ms);
      await new Promise<void>((resolve) => (this.answer = resolve));
      clearTimeout(timer);
    }
    this.hasRung = false;
  }
}

export class Wakeups {
  allowsWaiting = true;
  private isStopping = false;
  private readonly waiting = new EventEmitter().setMaxListeners(0);
  private readonly unannounced = new Set<string>();
  private readonly news = new Bell();
  private relaying: Promise<void> | undefined;

  constructor(
    private readonly settings: Settings,
    private readonly log: FastifyBaseLogger,
  ) {}

  /** Returns the way to unsubscribe. */
  subscribe(userId: string, bell: Bell): () => void {
    this.waiting.on(userId, bell.ring);
    return () => this.waiting.off(userId, bell.ring);
  }

  /** Call it after the commit: NOTIFY inside a transaction makes all commits wait in one line. */
  wake(userIds: readonly string[]): void {
    for (const userId of userIds) {
      this.waiting.emit(userId);
      this.unannounced.add(userId);
    }
    this.news.ring();
  }

  start(): void {
    this.relaying = this.stayConnected();
  }

  /** Has every pull here answer now, and later ones at once. */
  endWaiting(): void {
    this.allowsWaiting = false;
    this.wakeAllHere();
  }

  async stop(): Promise<void> {
    this.isStopping = true;
    this.news.ring();
    await this.relaying;
  }

  private wakeAllHere(): void {
    for (const userId of this.waiting.eventNames()) this.waiting.emit(userId);
  }

  private async stayConnected(): Promise<void> {
    while (!this.isStopping) {
      const client = new Client({ ...connectionTo(this.settings), query_timeout: HEARTBEAT_MS });
      try {
        await client.on('error', this.news.ring).connect();
        await this.listen(client);
        await this.announce(client);
      } catch (err) {
        this.log.warn({ err }, 'Lost the connection that wakes pulls, and will try again');
        await sleep(RECONNECT_MS);
      } finally {
        await client.end();
      }
    }
  }

  private async listen(client: Client): Promise<void> {
    const { pid } = only((await client.query('select pg_backend_pid() as pid')).rows);
    client.on('notification', ({ processId, payload = '' }) => {
      if (processId !== pid) for (const userId of payload.split(',')) this.waiting.emit(userId);
    });
    await client.query('listen wakeups');
    this.wakeAllHere();
  }

  /** An empty notice is the heartbeat that finds a dead connection. */
  private async announce(client: Client): Promise<void> {
    while (!this.isStopping || this.unannounced.size > 0) {
      if (this.unannounced.size === 0) await this.news.rungOrAfter(HEARTBEAT_MS);
      const userIds = [...this.unannounced].slice(0, USERS_PER_NOTICE);
      for (const userId of userIds) this.unannounced.delete(userId);
      try {
        await client.query(`select pg_notify('wakeups', $1)`, [userIds.join(',')]);
      } catch (error) {
        for (const userId of userIds) this.unannounced.add(userId);
        throw error;
      }
      await sleep(PAUSE_BETWEEN_NOTICES_MS);
    }
  }
}
