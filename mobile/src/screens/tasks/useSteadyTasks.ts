import type { Task } from '@family-organizer/household';
import { useEffect, useRef, useState } from 'react';

import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useFromRows } from '@/hooks/useRows';
import { rememberFocus } from '@/platform/focus';

import { tasksByFilter, type TaskFilter } from './indexes';

/**
 * A filter's tasks in order, and a way to hold that order for a while. Rows show their own task's changes at
 * once, but no row moves, arrives or leaves under a finger.
 */
export function useSteadyTasks(filter: TaskFilter) {
  const [held, setHeld] = useState<{ filter: TaskFilter; tasks: readonly Task[] } | null>(null);
  if (held && held.filter !== filter) setHeld(null);
  const tasks = useFromRows((rows) => held?.tasks ?? rows.select(tasksByFilter, filter));

  const timers = useRef(new Set<ReturnType<typeof setTimeout>>());
  useEffect(() => {
    const running = timers.current;
    return () => running.forEach(clearTimeout);
  }, []);

  const restoreFocus = useRef<() => void>(undefined);
  useEffect(() => {
    if (restoreFocus.current) requestAnimationFrame(restoreFocus.current);
    restoreFocus.current = undefined;
  }, [held]);

  const holdFor = useLatestCallback((ms: number) => {
    setHeld((current) => current ?? { filter, tasks });
    const timer = setTimeout(() => {
      timers.current.delete(timer);
      if (timers.current.size > 0) return;
      restoreFocus.current = rememberFocus();
      setHeld(null);
    }, ms);
    timers.current.add(timer);
  });

  return { tasks, holdFor };
}
