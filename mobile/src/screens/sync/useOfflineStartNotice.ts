import { t } from 'i18next';
import { useEffect } from 'react';

import { showNotice } from '@/components/toasts';
import { canStartOffline } from '@/platform/offlineStart';
import { storage } from '@/platform/storage';
import { loadExporter } from '@/screens/account/ExportSheet';
import { loadQrEncoder } from '@/screens/family/QrSheet';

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
    if (canStartOffline) return;
    // Nothing caches the parts that load on demand, so fetch them while there is a signal.
    Promise.all([tellOnce(), loadExporter(), loadQrEncoder()]).catch(console.warn);
  }, []);
}
