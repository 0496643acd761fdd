import type { TabChannel } from '@family-organizer/sync';

const channel = new BroadcastChannel('family-organizer');

export const tabChannel: TabChannel | undefined = {
  post: (message) => channel.postMessage(message),
  listen(onMessage) {
    const listening = new AbortController();
    channel.addEventListener('message', ({ data }) => onMessage(data), listening);
    return () => listening.abort();
  },
};
