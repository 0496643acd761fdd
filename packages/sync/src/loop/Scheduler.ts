import type { Clock } from '../types/platform';

const POLL_MS = 5_000;
const BACKOFF_MS = [5_000, 15_000, 60_000, 300_000];

/** Runs one round at a time: every five seconds in the foreground, and ever more rarely while rounds fail. */
export class Scheduler {
  private failures = 0;
  private foreground = true;
  private stopped = false;
  private running: Promise<void> | null = null;
  private following: Promise<void> | null = null;
  private cancelTimer = () => {};

  /** `round` says whether it succeeded, and never rejects. */
  constructor(
    private readonly clock: Clock,
    private readonly round: () => Promise<boolean>,
  ) {}

  get backingOff(): boolean {
    return this.failures > 0;
  }

  /** Resolves when a round that began after the call has ended. Calls during a round share the next one. */
  wake(): Promise<void> {
    if (this.stopped) return Promise.resolve();
    if (!this.running) return (this.running = this.run());
    return (this.following ??= this.running.then(() => {
      this.following = null;
      return this.wake();
    }));
  }

  /** Something failed between rounds. A wait that has already begun is not made longer. */
  noteFailure() {
    if (this.running || this.backingOff) return;
    this.failures = 1;
    this.schedule();
  }

  setForeground(foreground: boolean) {
    this.foreground = foreground;
    if (foreground) void this.wake();
    else if (!this.backingOff) this.cancelTimer();
  }

  stop() {
    this.stopped = true;
    this.cancelTimer();
  }

  private async run() {
    this.cancelTimer();
    // The round starts a moment later, so that a wake from inside it already finds it running.
    await Promise.resolve();
    this.failures = (await this.round()) ? 0 : this.failures + 1;
    this.running = null;
    this.schedule();
  }

  private schedule() {
    this.cancelTimer();
    if (this.stopped || !(this.foreground || this.backingOff)) return;
    const wait = BACKOFF_MS[Math.min(this.failures, BACKOFF_MS.length) - 1] ?? POLL_MS;
    this.cancelTimer = this.clock.after(wait, () => void this.wake());
  }
}
