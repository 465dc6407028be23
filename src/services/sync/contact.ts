import pLimit from 'p-limit';

/** Requests whose replies can be given up on, because they would be out of date or never come. */
class Requests {
  private controller = new AbortController();

  /** Aborted once the requests made so far are given up on. */
  get signal(): AbortSignal {
    return this.controller.signal;
  }

  abandon(): void {
    this.controller.abort();
    this.controller = new AbortController();
  }
}

/** Gives undefined as soon as the signal is aborted, whatever then becomes of the request. */
export function unlessAbandoned<Reply>(
  signal: AbortSignal,
  request: () => Promise<Reply>,
): Promise<Reply | undefined> {
  return new Promise((resolve, reject) => {
    const giveUp = () => resolve(undefined);
    if (signal.aborted) return giveUp();
    signal.addEventListener('abort', giveUp);
    void request()
      .then(resolve, reject)
      .then(() => signal.removeEventListener('abort', giveUp));
  });
}

/** How far this device can trust its picture of the server. The steps of a sync share it. */
export class Contact {
  /**
   * A pull has caught up since the connection was last in doubt. Nothing is sent before that, since
   * the journal may have been unlinked or the server restored in the meantime.
   */
  established = false;
  /** The server may hold records that this device lacks. */
  behind = true;
  /** The server's clock at the last pull. This phone's own may have jumped since. */
  serverNow = 0;
  readonly pulls = new Requests();
  readonly pushes = new Requests();
  /** Replies are taken in one at a time. */
  readonly inTurn = pLimit(1);

  fallBehind(): void {
    this.behind = true;
    this.pulls.abandon();
  }

  lose(): void {
    this.established = false;
    this.fallBehind();
  }
}
