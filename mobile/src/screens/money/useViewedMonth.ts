import { billPaymentFields, monthOf } from '@family-organizer/household';

import { useToday } from '@/hooks/useToday';

/** The month that a screen's address names, or else the present one. Anyone can type an address. */
export function useViewedMonth(named: string | undefined): string {
  const today = useToday();
  return billPaymentFields.shape.month.safeParse(named).data ?? monthOf(today);
}
