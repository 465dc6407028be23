// Moves photos a few at a time, thumbnails first. One that is refused or keeps failing holds up no
// other.
import pLimit from 'p-limit';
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
  'journal_closed',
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
  const due = transfers.filter((transfer) => transfer.isReady && !refusalOf(transfer));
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

  constructor(
    private readonly host: SyncHost,
    private readonly ledger: PhotoLedger,
  ) {}

  /** Works out what has to move, and removes the plain files of photos that went to the vault. */
  async plan(): Promise<void> {
    const { host, ledger } = this;
    if (!ledger.hasNews && this.transfers.length === 0) return;
    ledger.hasNews = false;
    try {
      const here = await host.photos.list();
      for (const id of ledger.hidden()) {
        if (here.thumb.has(id) || here.full.has(id)) await host.photos.remove(id);
      }
      this.transfers = ledger.transfers(here);
      this.progress = progressOf(this.transfers);
    } catch (error) {
      ledger.hasNews = true;
      throw error;
    }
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

  private async move(transfer: Transfer, signal: AbortSignal): Promise<void> {
    const { journalId, id, size, direction, attempts } = transfer;
    const { photos } = this.host;
    const session = await this.host.session();
    if (direction === 'up') {
      await session.upload({ journalId, id, size }, await photos.read(id, size));
      attempts[size] = 'sent';
    } else {
      const bytes = await session.download({ id, size });
      if (!signal.aborted && !this.ledger.hidden().has(id)) await photos.write(id, size, bytes);
    }
  }

  /** With the account's storage full, sending the rest of that size would only use up data. */
  private refuse(refused: Transfer, { code, message }: CloudProblem): void {
    const isAlike = ({ direction, size }: Transfer) => direction === 'up' && size === refused.size;
    const affected = code === 'storage_full' ? this.transfers.filter(isAlike) : [refused];
    // A closed journal turns down only the photos of an edit that is itself listed as refused.
    const outcome = code === 'journal_closed' ? 'sent' : { refusal: message };
    for (const { attempts, size } of affected) attempts[size] = outcome;
  }
}
