import { createContext, use, useEffect, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';

import { space } from '@/theme';

type Reveal = (field: View) => void;

/** A new function for each attempt to save, which scrolls to the first field that calls it. */
export const RevealContext = createContext<Reveal | null>(null);

/** For a form that scrolls, where a refused save would otherwise seem to do nothing. */
export function useErrorScroller() {
  const scroller = useRef<ScrollView & { getInnerViewRef(): View | null }>(null);
  const [reveal, setReveal] = useState<Reveal | null>(null);
  function revealFirstError() {
    let found = false;
    setReveal(() => (field: View) => {
      const content = scroller.current?.getInnerViewRef();
      if (found || !content) return;
      found = true;
      field.measureLayout(content, (_, top) =>
        scroller.current?.scrollTo({ y: top - space.lg, animated: false }),
      );
    });
  }
  return { scroller, reveal, revealFirstError };
}

/** The ref for a field that is to come into view when a save finds it invalid. */
export function useRevealed(invalid: boolean) {
  const field = useRef<View>(null);
  const reveal = use(RevealContext);
  useEffect(() => {
    if (invalid && field.current) reveal?.(field.current);
  }, [invalid, reveal]);
  return field;
}
