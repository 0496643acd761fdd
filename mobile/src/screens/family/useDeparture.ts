import { departureOf } from '@family-organizer/household/invitations';
import { RequestError } from '@family-organizer/sync';

import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useFamily, useMembers } from '@/hooks/useMembers';
import { useReplica } from '@/hooks/useReplica';
import { mayDropCopy } from '@/screens/account/signOut';

/** What leaving would mean for this member now. */
export function useDeparture() {
  const replica = useReplica();
  const members = useMembers().map(({ user, membership }) => ({ ...user, role: membership.role }));
  const departure = departureOf(replica.userId, members);
  const currentKind = useLatestCallback(() => departure.kind);

  /**
   * Sends what is waiting, and resolves to whether to go ahead. It does not if the sync has changed what leaving
   * means, so nobody deletes a family while reading that others would keep it.
   */
  async function prepare(): Promise<boolean> {
    await replica.syncNow();
    const { connection } = replica.status.getState();
    if (connection === 'offline') throw new RequestError('unreachable');
    if (connection === 'serverError') throw new RequestError('server_error');
    return currentKind() === departure.kind && mayDropCopy(replica);
  }

  return { departure, familyName: useFamily()?.name ?? '', prepare };
}
