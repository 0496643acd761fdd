import { useImperativeHandle, useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

const indexes = new WeakMap<Element, number>();
const unsorted = new Set<Element>();

const indexOf = (cell: Element) => indexes.get(cell) ?? 0;

/** The most cells that are in order already. Leaving them alone keeps the focus and any tap in progress. */
function longestRun(cells: readonly Element[]): Element[] {
  const runs: Element[][] = [];
  for (const cell of cells) {
    const length = runs.filter((run) => indexOf(run.at(-1) ?? cell) < indexOf(cell)).length;
    runs[length] = [...(runs[length - 1] ?? []), cell];
  }
  return runs.at(-1) ?? [];
}

function sortCells(parent: Element) {
  unsorted.delete(parent);
  const cells = [...parent.children];
  const staying = new Set(longestRun(cells));
  let next: Element | null = null;
  for (const cell of cells.sort((a, b) => indexOf(b) - indexOf(a))) {
    if (!staying.has(cell)) parent.insertBefore(cell, next);
    next = cell;
  }
}

/** A recycled row keeps its old place in the document, which is the order that Tab and screen readers follow. */
export function Cell({ index, ref, ...props }: ViewProps & { index: number; ref: Ref<View> }) {
  const view = useRef<View>(null);
  useImperativeHandle(ref, () => view.current as View, []);
  useLayoutEffect(() => {
    const cell = view.current as unknown as Element;
    const parent = cell.parentElement;
    indexes.set(cell, index);
    if (!parent || unsorted.has(parent)) return;
    unsorted.add(parent);
    queueMicrotask(() => sortCells(parent));
  }, [index]);
  return <View ref={view} {...props} />;
}
