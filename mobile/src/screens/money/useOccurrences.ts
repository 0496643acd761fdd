import { occurrencesIn, periodsOfMonth, type PaymentsOf } from '@family-organizer/household/money';
import { useCallback, useMemo } from 'react';

import { useReplica } from '@/hooks/useReplica';
import { useRows } from '@/hooks/useRows';
import { useToday } from '@/hooks/useToday';

import { billsByPeriod, everyPayment, paymentKey, paymentsByBill } from './indexes';

/** A new function whenever any payment changes, so whatever is worked out with it can be kept until then. */
export function usePaymentsOf(): PaymentsOf {
  const { rows } = useReplica();
  const payments = useRows(everyPayment);
  return useCallback(
    (billId, month) =>
      payments.length > 0 ? rows.select(paymentsByBill, paymentKey(billId, month)) : payments,
    [rows, payments],
  );
}

export function useOccurrences(month: string) {
  const [thisMonth, thisYear, anyTime] = periodsOfMonth(month);
  const single = useRows(billsByPeriod, thisMonth);
  const ending = useRows(billsByPeriod, thisYear);
  const endless = useRows(billsByPeriod, anyTime);
  const paymentsOf = usePaymentsOf();
  const today = useToday();
  return useMemo(
    () => occurrencesIn(month, [...single, ...ending, ...endless], paymentsOf, today),
    [month, single, ending, endless, paymentsOf, today],
  );
}
