import { countDue } from '@family-organizer/household/tasks';

import { useReplica } from '@/hooks/useReplica';
import { useFromRows } from '@/hooks/useRows';
import { useToday } from '@/hooks/useToday';

import { openTasksByAssignee } from './indexes';

/** How many of this member's tasks are due today or overdue. */
export function useMyDueTaskCount(): number {
  const { userId } = useReplica();
  const today = useToday();
  return useFromRows((rows) => countDue(rows.select(openTasksByAssignee, userId), today));
}
