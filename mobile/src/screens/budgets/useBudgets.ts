import { budgetsOf } from '@family-organizer/household/money';
import { useMemo } from 'react';

import { useRows } from '@/hooks/useRows';
import { everyCategory, expensesByMonth } from '@/screens/money/indexes';
import { useOccurrences } from '@/screens/money/useOccurrences';

export function useBudgets(month: string) {
  const categories = useRows(everyCategory);
  const expenses = useRows(expensesByMonth, month);
  const occurrences = useOccurrences(month);
  return useMemo(() => budgetsOf(categories, expenses, occurrences), [categories, expenses, occurrences]);
}
