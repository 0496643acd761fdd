import { t } from 'i18next';
import { useEffect } from 'react';

import { showNotice } from '@/components/toasts';
import { canStartOffline } from '@/platform/offlineStart';
import { storage } from '@/platform/storage';

const TOLD_KEY = 'app/told-about-offline-start';

async function tellOnce() {
  const [told] = await storage.getMany([TOLD_KEY]);
  if (told) return;
  showNotice(t('sync.needsHttps'));
  await storage.setMany([[TOLD_KEY, 'yes']]);
}

/** On plain http a browser cannot open the app without a signal. Say so once, on reaching the tabs. */
export function useOfflineStartNotice() {
  useEffect(() => {
    if (!canStartOffline) tellOnce().catch(console.warn);
  }, []);
}
