import type { Clock } from '../types/platform';

interface Timer {
  at: number;
  /** If it returns a promise, time stands still until that settles. */
  run(): unknown;
}

// Taken now, so that a test's fake timers do not hold it up.
const nextTask = globalThis.setImmediate ?? globalThis.setTimeout;

/** Time that moves only when a test moves it. */
export class ManualClock implements Clock {
  private timers: Timer[] = [];

  constructor(private time = Date.now()) {}

  now = () => this.time;

  after = (ms: number, run: () => unknown) => {
    const timer = { at: this.time + ms, run };
    const later = this.timers.findIndex(({ at }) => at > timer.at);
    this.timers.splice(later < 0 ? this.timers.length : later, 0, timer);
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  };

  /** Runs the timers that fall due, and lets the promises that each one starts settle before the next. */
  async advance(ms = 0) {
    const end = this.time + ms;
    for (;;) {
      await new Promise((resolve) => nextTask(resolve));
      const [timer] = this.timers;
      if (!timer || timer.at > end) break;
      this.timers.shift();
      this.time = timer.at;
      await timer.run();
    }
    this.time = end;
  }
}
