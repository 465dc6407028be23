import { CloudProblem } from '../backend/backend';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
const PAUSE_MS = 1000;

/**
 * After a step the loop runs it `again` at once, after a `pause`, or is `idle` until woken. A step
 * that was `held` up waits likewise, but has not got over an earlier failure.
 */
export type Next = 'again' | 'pause' | 'idle' | 'held';

/** Runs one step over and over, never twice at a time, and backs off while it fails. */
export class Loop {
  /** Why the last step failed, if it did. */
  failure: unknown;
  private failures = 0;
  private state: 'idle' | 'running' | 'woken' | 'resting' | 'stopped' = 'idle';
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly step: () => Promise<Next>,
    private readonly afterStep: (wasIdle: boolean) => void = () => undefined,
  ) {}

  wake(): void {
    if (this.state === 'running') this.state = 'woken';
    if (this.state === 'idle') void this.run();
  }

  /** Also cuts a back-off short, unless the server asked for it. */
  hurry(): void {
    if (this.state !== 'resting') this.wake();
    else if (this.askedToWaitMs() === 0) void this.run();
  }

  /** Whether it is waiting to try again after a failure. */
  isBackingOff(): boolean {
    return this.state === 'resting' && this.failure !== undefined;
  }

  stop(): void {
    this.state = 'stopped';
    clearTimeout(this.timer);
  }

  private askedToWaitMs(): number {
    return this.failure instanceof CloudProblem ? this.failure.retryAfterMs : 0;
  }

  private run(): Promise<void> {
    clearTimeout(this.timer);
    this.state = 'running';
    return this.step().then(
      (next) => this.finish(next, undefined),
      (error: unknown) => this.finish('pause', error),
    );
  }

  private finish(next: Next, failure: unknown): void {
    if (this.state === 'stopped') return;
    const goesOn = next === 'again' || this.state === 'woken';
    if (next !== 'held') {
      this.failure = failure;
      this.failures = failure === undefined ? 0 : this.failures + 1;
    }
    this.state = next === 'pause' ? 'resting' : 'idle';
    if (next === 'pause') this.timer = setTimeout(() => void this.run(), this.restMs());
    this.afterStep(next === 'idle' || next === 'held');
    if (goesOn) this.wake();
  }

  private restMs(): number {
    if (this.failures === 0) return PAUSE_MS;
    const longest = Math.min(FIRST_RETRY_MS * 2 ** (this.failures - 1), LONGEST_RETRY_MS);
    // Spread out, so that phones don't all return to a restarted server in the same moment.
    return Math.max(this.askedToWaitMs(), longest * (0.5 + Math.random() / 2));
  }
}
