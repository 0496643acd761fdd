import type { ServerInfo } from '@family-organizer/household';
import { useEffect } from 'react';
import { create } from 'zustand';

import { useClient } from '@/hooks/useClient';

/** The last answer of each server, so that a sheet opens with what its screen already knows. */
const useAnswers = create<Record<string, ServerInfo>>(() => ({}));

/** What a server offers, once it has said so. Nothing waits for it, and without an answer it stays undefined. */
export function useServerInfo(serverUrl: string | null): ServerInfo | undefined {
  const { account } = useClient();
  useEffect(() => {
    if (serverUrl === null) return;
    account.checkServer(serverUrl).then(
      (info) => useAnswers.setState({ [serverUrl]: info }),
      () => {},
    );
  }, [account, serverUrl]);
  return useAnswers((answers) => answers[serverUrl ?? '']);
}
