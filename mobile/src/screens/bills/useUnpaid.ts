import { findUnpaid } from '@family-organizer/household/money';
import { useMemo } from 'react';

import { useRows } from '@/hooks/useRows';
import { useToday } from '@/hooks/useToday';
import { everyBill } from '@/screens/money/indexes';
import { usePaymentsOf } from '@/screens/money/useOccurrences';

/** Worked out again only when a bill, a payment or the day changes. */
export function useUnpaid() {
  const bills = useRows(everyBill);
  const paymentsOf = usePaymentsOf();
  const today = useToday();
  return useMemo(() => findUnpaid(bills, paymentsOf, today), [bills, paymentsOf, today]);
}
