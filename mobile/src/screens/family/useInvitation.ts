import type { Family } from '@family-organizer/household';
import { hasExpired, isLoopback, webLink } from '@family-organizer/household/invitations';
import { useEffect, useReducer } from 'react';

import { useClientState } from '@/hooks/useClient';
import { useReplica } from '@/hooks/useReplica';
import { useServerInfo } from '@/screens/auth/useServerInfo';

/** A longer wait overflows a timer, which then fires at once. */
const LONGEST_WAIT = 2 ** 31 - 1;

/** The family's link, and whether its code has expired by the server's clock. */
export function useInvitation(family: Family) {
  const state = useClientState();
  const replica = useReplica();
  const ownUrl = 'user' in state ? state.serverUrl : '';
  const serverUrl = useServerInfo(ownUrl)?.publicUrl ?? ownUrl;

  const [, renderAgain] = useReducer((renders: number) => renders + 1, 0);
  const { now } = replica.actor();
  const expired = hasExpired(family, now);
  const msLeft = Date.parse(family.inviteCodeExpiresAt) - Date.parse(now);
  useEffect(() => {
    if (msLeft <= 0) return;
    const timer = setTimeout(renderAgain, Math.min(msLeft, LONGEST_WAIT));
    return () => clearTimeout(timer);
  }, [msLeft]);

  return {
    expired,
    link: webLink({ serverUrl, code: family.inviteCode }),
    onlyThisDevice: isLoopback(serverUrl),
  };
}
