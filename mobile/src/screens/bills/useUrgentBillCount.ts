import { countUrgent } from '@family-organizer/household/money';

import { useUnpaid } from './useUnpaid';

/** The bills that are overdue, however long ago, or due within three days. */
export const useUrgentBillCount = (): number => countUrgent(useUnpaid());
