import { useDeferredValue, useMemo, type ReactNode } from 'react';

import { InViewContext, type InView } from '@/hooks/useRows';

interface Props {
  navigation: { isFocused(): boolean; addListener(event: 'focus', listener: () => void): () => void };
  children: ReactNode;
}

function Scene({ navigation, children }: Props) {
  const inView = useMemo(
    (): InView => ({
      now: () => navigation.isFocused(),
      onReturn: (listener) => navigation.addListener('focus', listener),
    }),
    [navigation],
  );
  // A screen that starts out behind another, as after a reload, lets that one paint first.
  const due = useDeferredValue(true, navigation.isFocused());
  return <InViewContext value={inView}>{due && children}</InViewContext>;
}

/** A navigator's `screenLayout`, which keeps the screens that are out of view from slowing the one in front. */
export const sceneLayout = ({ navigation, children }: Props) => (
  <Scene navigation={navigation}>{children}</Scene>
);
