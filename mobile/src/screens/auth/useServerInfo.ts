import type { ServerInfo } from '@family-organizer/household';
import { useEffect, useState } from 'react';

import { useClient } from '@/hooks/useClient';

/** What a server offers, once it has said so. Nothing waits for it, and without an answer it stays undefined. */
export function useServerInfo(serverUrl: string | null): ServerInfo | undefined {
  const { account } = useClient();
  const [answers, setAnswers] = useState<Record<string, ServerInfo>>({});
  useEffect(() => {
    if (serverUrl === null) return;
    account.checkServer(serverUrl).then(
      (info) => setAnswers((known) => ({ ...known, [serverUrl]: info })),
      () => {},
    );
  }, [account, serverUrl]);
  return answers[serverUrl ?? ''];
}
