// Moves photos a few at a time, thumbnails first. One that is refused or keeps failing holds up no
// other.
import pLimit from 'p-limit';
import type { CoupleJournal } from '@/domain/journals';
import { failedWith, type CloudProblem } from '../backend/backend';
import { unlessAbandoned } from './contact';
import type { SyncHost } from './host';
import type { Next } from './loop';
import type { PhotoLedger, Transfer } from './photoLedger';

const AT_A_TIME = 3;
// Between rounds the order is worked out again, so that a new thumbnail overtakes old full sizes.
const FILES_PER_ROUND = 12;

const REFUSALS = [
  'storage_full',
  'too_large',
  'not_a_photo',
  'not_found',
  'invalid_request',
] as const;

export interface PhotoProgress {
  toUpload: number;
  toDownload: number;
  /** Photos that the server turned down, counted by its reason. */
  refused: { reason: string; count: number }[];
}

export const NO_PHOTOS_MOVING: PhotoProgress = { toUpload: 0, toDownload: 0, refused: [] };

function refusalOf({ attempts, size }: Transfer): string | undefined {
  const attempt = attempts[size];
  return typeof attempt === 'object' ? attempt.refusal : undefined;
}

const isDue = (transfer: Transfer): boolean => transfer.isReady && !refusalOf(transfer);

function progressOf(transfers: Transfer[]): PhotoProgress {
  const count = (matches: (transfer: Transfer) => boolean) =>
    new Set(transfers.filter(matches).map(({ id }) => id)).size;
  const reasons = new Set(transfers.flatMap((transfer) => refusalOf(transfer) ?? []));
  return {
    toUpload: count((transfer) => transfer.direction === 'up' && !refusalOf(transfer)),
    toDownload: count((transfer) => transfer.direction === 'down' && !refusalOf(transfer)),
    refused: Array.from(reasons, (reason) => ({
      reason,
      count: count((transfer) => refusalOf(transfer) === reason),
    })),
  };
}

function nextRound(transfers: Transfer[]): Transfer[] {
  const due = transfers.filter(isDue);
  const untried = due.filter(({ attempts, size }) => attempts[size] !== 'failed');
  // Once all that is left has failed, each gets another turn.
  if (untried.length === 0) due.forEach(({ attempts, size }) => delete attempts[size]);
  const candidates = untried.length > 0 ? untried : due;
  const thumbnails = candidates.filter(({ size }) => size === 'thumb');
  return (thumbnails.length > 0 ? thumbnails : candidates).slice(0, FILES_PER_ROUND);
}

export class PhotoMover {
  progress = NO_PHOTOS_MOVING;
  private transfers: Transfer[] = [];
  private readonly moved = new Set<Transfer>();
  private plannedFor: readonly CoupleJournal[] = [];

  constructor(
    private readonly host: SyncHost,
    private readonly ledger: PhotoLedger,
  ) {}

  /** A full look is taken only on news, since a new device has thousands of photos to go. */
  async plan(): Promise<void> {
    this.transfers = this.transfers.filter((transfer) => !this.moved.has(transfer));
    // A photo that came down for one journal may now have to go up for another.
    const hasJustFinished = this.moved.size > 0 && !this.transfers.some(isDue);
    if (this.ledger.hasNews || hasJustFinished || this.plannedFor !== this.host.journals()) {
      await this.planAfresh();
    }
    this.progress = progressOf(this.transfers);
  }

  async moveSome(signal: AbortSignal): Promise<Next> {
    const round = nextRound(this.transfers);
    if (round.length === 0) return 'idle';
    const failures: unknown[] = [];
    const limit = pLimit(AT_A_TIME);
    const attempt = async (transfer: Transfer) => {
      if (failures.length > 0 || refusalOf(transfer)) return;
      await unlessAbandoned(signal, () => this.move(transfer, signal)).catch((error: unknown) => {
        if (failedWith(error, ...REFUSALS)) return this.refuse(transfer, error);
        transfer.attempts[transfer.size] = 'failed';
        failures.push(error);
      });
    };
    await Promise.all(round.map((transfer) => limit(attempt, transfer)));
    if (failures.length > 0) throw failures[0];
    return 'again';
  }

  /** Also removes the plain files of photos that went to the vault. */
  private async planAfresh(): Promise<void> {
    const { host, ledger } = this;
    const here = await host.photos.list();
    ledger.hasNews = false;
    this.plannedFor = host.journals();
    this.transfers = ledger.transfers(here);
    this.moved.clear();
    for (const id of ledger.hidden()) {
      if (here.thumb.has(id) || here.full.has(id)) await host.photos.remove(id);
    }
  }

  private async move(transfer: Transfer, signal: AbortSignal): Promise<void> {
    const { journalId, id, size, direction, attempts } = transfer;
    const { photos } = this.host;
    const session = await this.host.session();
    if (direction === 'up') {
      attempts[size] = 'sending';
      const bytes = await photos.read(id, size);
      await session.upload({ journalId, id, size }, bytes).catch((error: unknown) => {
        // A closed journal turns down only the photos of an edit that is itself listed as refused.
        if (!failedWith(error, 'journal_closed')) throw error;
      });
      attempts[size] = 'sent';
    } else {
      const bytes = await session.download({ id, size });
      if (!signal.aborted && !this.ledger.hidden().has(id)) await photos.write(id, size, bytes);
    }
    this.moved.add(transfer);
  }

  /** With the account's storage full, sending the rest of that size would only use up data. */
  private refuse(refused: Transfer, { code, message }: CloudProblem): void {
    const isAlike = ({ direction, size }: Transfer) => direction === 'up' && size === refused.size;
    const affected = code === 'storage_full' ? this.transfers.filter(isAlike) : [refused];
    for (const { attempts, size } of affected) attempts[size] = { refusal: message };
  }
}
