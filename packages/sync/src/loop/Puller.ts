import type { Ledger } from '../replica/Ledger';
import { deliveryOf, ServerCopy } from '../rows/ServerCopy';
import type { Line } from './Line';
import { giveBack, revivedMembers } from './restore';

export type PullResult = 'inStep' | 'removed' | 'awaitingAdmin';

/** Fetches what the device lacks, and sees it through a restore of the server. */
export class Puller {
  /** The restored server's rows. The screen keeps the old ones until the server has them back. */
  private restored: ServerCopy | null = null;

  constructor(
    private readonly ledger: Ledger,
    private readonly line: Line,
    private readonly newId: () => string,
  ) {}

  get restoring(): boolean {
    return this.restored !== null;
  }

  async pull(): Promise<PullResult> {
    const { ledger, line } = this;
    for (;;) {
      if (!(await this.fetchAll())) return 'removed';
      const { restored } = this;
      if (!restored) return 'inStep';

      const revived = revivedMembers(ledger.copy, restored, line.member);
      ledger.setRevived(revived.userIds);
      if (revived.userIds.length === 0) {
        ledger.changeEpoch(restored, await giveBack(line, ledger.copy, restored, this.newId));
        this.restored = null;
      } else if (revived.mayRemove) {
        for (const userId of revived.userIds) await line.removeMember(userId);
      } else {
        return 'awaitingAdmin';
      }
    }
  }

  /** False if the membership has ended. */
  private async fetchAll(): Promise<boolean> {
    const { ledger, line } = this;
    let since = (this.restored ?? ledger.copy).cursor;
    let request = line.pull(since);
    for (;;) {
      const page = await request;
      if (page.removed) return false;
      const asked = since;
      const epoch = this.restored?.epoch ?? (ledger.copy.epoch ??= page.epoch);
      // A server whose files were put back by hand keeps its epoch, but is behind what it once sent.
      const sameEpoch = page.epoch === epoch && page.cursor >= asked;
      if (!sameEpoch) this.restored = new ServerCopy(page.epoch);
      const more = page.hasMore || !sameEpoch;
      // The next page travels while this one is shown and stored.
      if (more) request = line.pull((since = sameEpoch ? page.cursor : ''));
      if (sameEpoch && this.restored) this.restored.merge(deliveryOf(page, asked));
      else if (sameEpoch) ledger.receive(deliveryOf(page, asked));
      if (!more) return true;
    }
  }
}
