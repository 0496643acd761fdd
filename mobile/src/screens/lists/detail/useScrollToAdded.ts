import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, type RefObject } from 'react';
import { useStore } from 'zustand';

import { space } from '@/theme';

import type { Entry } from './entries';
import type { ListView } from './listView';

/** An item lands in its aisle, which may be out of view. This shows it, moving the list as little as it can. */
export function useScrollToAdded(ref: RefObject<FlashListRef<Entry> | null>, view: ListView) {
  const added = useStore(view.store, (state) => state.added);
  useEffect(() => {
    const list = ref.current;
    if (!added || !list) return;
    const index = view.store
      .getState()
      .entries.findIndex((entry) => entry.type === 'line' && entry.line.key === added.key);
    const row = index >= 0 && list.getLayout(index);
    if (!row) return;
    const top = list.getAbsoluteLastScrollOffset();
    const { height } = list.getWindowSize();
    const offset = Math.min(
      Math.max(top, row.y + row.height + space.lg - height),
      Math.max(row.y - space.huge, 0),
    );
    // Far rows have only estimated positions, which scrolling to an index corrects as it goes.
    // Gliding there would draw every row on the way, and a glide upwards is cut short as the list keeps its place.
    const jumps = row.y < top || offset - top > height;
    if (jumps) void list.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    else if (offset !== top) list.scrollToOffset({ offset });
  }, [added, ref, view]);
}
