import { useEffect, useState } from 'react';

import { rememberFocus } from '@/platform/focus';

/** When a sheet or a screen goes, the keyboard's focus returns to the control that opened it. */
export function useFocusReturn() {
  const [restoreFocus] = useState(rememberFocus);
  useEffect(() => restoreFocus, [restoreFocus]);
}
