// Three loops side by side: one waits for the server's news, one sends the queue, one moves photos.
// An engine runs from its creation until `stop`, and keeps nothing that a kill could lose.
import type { LocalRecord } from '@/domain/records/record';
import { failedWith, unreachable } from '../backend/backend';
import { Contact } from './contact';
import type { SyncHost } from './host';
import { Loop, type Next } from './loop';
import { Outbox } from './outbox';
import { PhotoLedger } from './photoLedger';
import { PhotoMover, type PhotoProgress } from './photoMover';
import { pull } from './pull';
import { push } from './push';

export interface SyncProgress {
  /** No record is waiting to be sent or fetched. */
  isCaughtUp: boolean;
  /** Why records can't be exchanged at present. */
  failure: unknown;
  waiting: number;
  refused: LocalRecord[];
  photos: PhotoProgress;
  photoFailure: unknown;
}

export interface SyncEngine {
  progress(): SyncProgress;
  /** Resolves once the records are caught up, and rejects if a try at that fails. */
  syncNow(): Promise<void>;
  /** The same, without waiting for the queue to be sent. */
  fetchNow(): Promise<void>;
  /** Takes in what another request learnt, with no pull that began earlier undoing it. */
  takeIn(apply: () => Promise<void>): Promise<void>;
  retryPhotos(): void;
  /** Resolves once it has made its last write of a record. */
  stop(): Promise<void>;
}

export function startSyncEngine(host: SyncHost): SyncEngine {
  const { records, system } = host;
  const contact = new Contact();
  const outbox = new Outbox(host);
  const ledger = new PhotoLedger(host);
  const mover = new PhotoMover(host, ledger);
  /** Each is told of any failure, and settles its promise once it has an outcome. */
  const waiters = new Set<(failure: unknown) => void>();
  let isIndexed = false;

  const pulling = new Loop(() => pull(host, contact, () => ledger.forgetAttempts()), afterStep);
  const pushing = new Loop(pushStep, afterStep);
  const moving = new Loop(photoStep, afterStep);
  const loops = [pulling, pushing, moving];
  const hurry = () => loops.forEach((loop) => loop.hurry());
  const isCaughtUp = () => isIndexed && !contact.behind && outbox.waiting().length === 0;

  function note(record: LocalRecord): void {
    outbox.note(record);
    ledger.note(record);
  }

  async function pushStep(): Promise<Next> {
    if (!isIndexed) {
      await records.all();
      records.everyCollection().forEach((collection) => collection.all().forEach(note));
      isIndexed = true;
      return 'again';
    }
    return push(host, contact, outbox.waiting()).catch((error: unknown) => {
      if (failedWith(error, 'unreachable')) contact.lose();
      throw error;
    });
  }

  async function tidyIfSafe(): Promise<void> {
    if (!isCaughtUp()) return;
    ledger.hasLeftovers = false;
    await host.tidy(contact.serverNow);
  }

  async function photoStep(): Promise<Next> {
    if (!isIndexed) return 'idle';
    if (ledger.hasLeftovers) await contact.inTurn(tidyIfSafe);
    await mover.plan();
    host.onProgress();
    return isCaughtUp() ? mover.moveSome(contact.pushes.signal) : 'held';
  }

  function afterStep(wasIdle: boolean): void {
    if (!wasIdle) loops.forEach((loop) => loop.wake());
    announce();
  }

  function announce(): void {
    const stuck = [pulling, pushing].find((loop) => loop.isBackingOff());
    const failure = system.online.getState() ? stuck?.failure : unreachable();
    waiters.forEach((tell) => tell(failure));
    host.onProgress();
  }

  function syncUntil(isDone: () => boolean): Promise<void> {
    return new Promise((resolve, reject) => {
      waiters.add(function tell(failure) {
        if (isDone()) resolve();
        else if (failure) reject(failure);
        else return;
        waiters.delete(tell);
      });
      contact.fallBehind();
      hurry();
      announce();
    });
  }

  function reconnect(): void {
    contact.lose();
    contact.pushes.abandon();
    hurry();
    announce();
  }

  let wasInBackground = system.presence.getState() === 'background';
  const subscriptions = [
    records.subscribe((written) => {
      written.forEach(note);
      if (written.some(({ pending }) => pending)) hurry();
      else moving.hurry();
      announce();
    }),
    system.online.subscribe(reconnect),
    system.presence.subscribe((presence) => {
      // A phone suspends the app soon after. What is being sent may finish; waiting for news ends.
      if (presence === 'background') contact.pulls.abandon();
      else if (wasInBackground) reconnect();
      wasInBackground = presence === 'background';
    }),
  ];
  hurry();

  return {
    progress() {
      const waiting = outbox.waiting().length;
      const failure = pulling.failure ?? (waiting > 0 || !isIndexed ? pushing.failure : undefined);
      return {
        isCaughtUp: isCaughtUp(),
        failure: system.online.getState() ? failure : unreachable(),
        waiting,
        refused: outbox.refused(),
        photos: mover.progress,
        photoFailure: moving.failure,
      };
    },
    syncNow: () => syncUntil(isCaughtUp),
    fetchNow: () => syncUntil(() => !contact.behind),
    takeIn(apply) {
      contact.lose();
      return contact.inTurn(apply).finally(hurry);
    },
    retryPhotos() {
      ledger.forgetAttempts();
      moving.hurry();
    },
    stop() {
      loops.forEach((loop) => loop.stop());
      subscriptions.forEach((unsubscribe) => unsubscribe());
      contact.lose();
      contact.pushes.abandon();
      waiters.forEach((tell) => tell(unreachable()));
      return contact.inTurn(() => undefined);
    },
  };
}
