import type { Client, ClientState } from '@family-organizer/sync';
import { createContext, use } from 'react';

/** The state comes down with the client, so a screen never sees a phase that it was not shown for. */
export const ClientContext = createContext<{ client: Client; state: ClientState } | null>(null);

function useClientContext() {
  const context = use(ClientContext);
  if (!context) throw new Error('This must be rendered inside App.');
  return context;
}

export const useClient = () => useClientContext().client;

export const useClientState = () => useClientContext().state;
