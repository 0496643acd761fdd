import type { ShownRows } from '@family-organizer/sync';
import { createStore } from 'zustand/vanilla';

import { layOut, withEmptiedAisles, type Entry, type LineEntry } from './entries';

/** How long the rows stay where they are after a touch. */
export const SETTLE_MS = 600;
export const LEAVE_MS = 200;
/** The end of a touch can go unreported, as when a sheet opens under the finger. */
const LONGEST_TOUCH_MS = 3_000;
const DOUBLE_TAP_MS = 300;

interface State {
  entries: readonly Entry[];
  showBought: boolean;
  /** The entries that are on their way out. */
  leaving: ReadonlySet<string>;
  /** The line that the member has just added, for the list to scroll to. */
  added: { key: string } | null;
}

const NONE: ReadonlySet<string> = new Set();

/**
 * Where the rows of an open list stand. It follows the store, except under a finger and for a moment after,
 * so that neither a tick nor another member's change moves the row that the next tap is aimed at. That also
 * makes a tick cost one row's render, however long the list is.
 */
export function createListView(rows: ShownRows, listId: string) {
  const store = createStore<State>(() => ({
    entries: layOut(rows, listId, false),
    showBought: false,
    leaving: NONE,
    added: null,
  }));
  const toggled = new Map<LineEntry, number>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let touching = false;

  function after(ms: number, run: () => void) {
    clearTimeout(timer);
    timer = setTimeout(run, ms);
  }

  function stopHolding() {
    clearTimeout(timer);
    timer = undefined;
    touching = false;
    toggled.clear();
  }

  function follow(showBought = store.getState().showBought) {
    stopHolding();
    const before = store.getState().entries;
    const entries = layOut(rows, listId, showBought);
    const same = entries.length === before.length && entries.every((entry, index) => entry === before[index]);
    store.setState({ entries: same ? before : entries, showBought, leaving: NONE });
  }

  function settle() {
    const moving = [...toggled.keys()].filter(
      ({ line: { first } }) => rows.get('listItems', first.id)?.bought !== first.bought,
    );
    if (moving.length === 0) return follow();
    const keys = new Set(moving.map(({ key }) => key));
    store.setState({ leaving: withEmptiedAisles(store.getState().entries, keys) });
    after(LEAVE_MS, () => follow());
  }

  /** Ends any hold, so that the member's own next change shows at once. */
  function release() {
    if (timer !== undefined) follow();
  }

  return {
    listId,
    store,
    release,
    /** Starts following the store, and returns how to stop. */
    connect() {
      follow();
      const unsubscribe = rows.subscribe(() => timer === undefined && follow());
      return () => {
        unsubscribe();
        stopHolding();
      };
    },
    touchStarted() {
      touching = true;
      after(LONGEST_TOUCH_MS, settle);
    },
    touchEnded() {
      if (touching) after(SETTLE_MS, settle);
      touching = false;
    },
    /** Keeps a row in place while it is ticked or un-ticked. False for the second half of a double tap. */
    beginToggle(entry: LineEntry): boolean {
      if (Date.now() - (toggled.get(entry) ?? 0) < DOUBLE_TAP_MS) return false;
      toggled.set(entry, Date.now());
      after(SETTLE_MS, settle);
      return true;
    },
    toggleBought: () => follow(!store.getState().showBought),
    showAdded(key: string) {
      release();
      store.setState({ added: { key } });
    },
  };
}

export type ListView = ReturnType<typeof createListView>;
