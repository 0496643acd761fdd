import { shortNameOf } from '@/i18n/names';

import { useFromRows } from './useRows';

export const useShortName = (userId: string | null | undefined) =>
  useFromRows((rows) => shortNameOf(rows, userId));
