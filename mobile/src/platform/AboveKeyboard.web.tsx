import { useSyncExternalStore } from 'react';
import { View } from 'react-native';

import type { AboveKeyboardProps } from './AboveKeyboard';

function watchViewport(onChange: () => void) {
  const listening = new AbortController();
  for (const event of ['resize', 'scroll']) visualViewport?.addEventListener(event, onChange, listening);
  return () => listening.abort();
}

// Safari lays its keyboard over the page instead of resizing it. Zooming in shrinks the viewport too.
function coveredHeight() {
  if (visualViewport?.scale !== 1) return 0;
  return Math.max(0, Math.round(innerHeight - visualViewport.height - visualViewport.offsetTop));
}

export function AboveKeyboard({ bottomInset, style, ...props }: AboveKeyboardProps) {
  const covered = useSyncExternalStore(watchViewport, coveredHeight);
  return (
    <View {...props} style={[style, covered > bottomInset && { paddingBottom: covered - bottomInset }]} />
  );
}
