import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that keeps its identity and always runs the latest render's code, so memoised rows stay put. */
export function useLatestCallback<Args extends unknown[], Result>(callback: (...args: Args) => Result) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
