import type { TabChannel } from '../types/platform';

/** Each call of the result opens one tab's channel. As in a browser, a tab does not hear itself. */
export function tabChannels(): () => TabChannel {
  const listeners = new Map<TabChannel, (message: string) => void>();
  return () => {
    const channel: TabChannel = {
      post(message) {
        for (const tab of listeners.keys()) {
          if (tab !== channel) void Promise.resolve().then(() => listeners.get(tab)?.(message));
        }
      },
      listen(onMessage) {
        listeners.set(channel, onMessage);
        return () => void listeners.delete(channel);
      },
    };
    return channel;
  };
}
