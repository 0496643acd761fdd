import type { Clock } from '../types/platform';

/** Smaller corrections are not worth a storage write. */
const NOTEWORTHY_MS = 1_000;

export interface TimeNote {
  offset: number;
  lastSyncedAt: string | null;
}

export const instantAt = (ms: number) => new Date(ms).toISOString();

/** The server's clock, as well as this device can tell it. */
export class ServerTime {
  lastSyncedAt: string | null;
  private offset: number;
  private noted: TimeNote;

  constructor(
    private readonly clock: Clock,
    note: Partial<TimeNote> | undefined,
    private readonly saveNote: (note: TimeNote) => void,
  ) {
    this.offset = typeof note?.offset === 'number' ? note.offset : 0;
    this.lastSyncedAt = typeof note?.lastSyncedAt === 'string' ? note.lastSyncedAt : null;
    this.noted = { offset: this.offset, lastSyncedAt: this.lastSyncedAt };
  }

  now(): number {
    return this.clock.now() + this.offset;
  }

  /**
   * The server read its clock between the request and the answer. The offset moves only as far as that proves,
   * so a slow connection cannot spoil a clock that is right.
   */
  learn(serverTime: string, askedAt: number) {
    const server = Date.parse(serverTime);
    if (Number.isNaN(server)) return;
    this.offset = Math.min(Math.max(this.offset, server - this.clock.now()), server - askedAt);
    if (Math.abs(this.offset - this.noted.offset) > NOTEWORTHY_MS) this.save();
  }

  save() {
    const { offset, lastSyncedAt } = this;
    if (offset === this.noted.offset && lastSyncedAt === this.noted.lastSyncedAt) return;
    this.noted = { offset, lastSyncedAt };
    this.saveNote(this.noted);
  }
}
