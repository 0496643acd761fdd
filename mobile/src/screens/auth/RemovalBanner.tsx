import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { Banner } from '@/components/Banner';
import { storage } from '@/platform/storage';

/** Holds the count alone: nothing of the family stays on the device, its name included. */
const KEY = 'app/removal';

interface Removal {
  familyName?: string | null;
  unsentActions: number;
}

const useRemoval = create<Removal | null>(() => null);

export function showRemoval(removal: Removal | null) {
  useRemoval.setState(removal, true);
  const saving = removal ? storage.setMany([[KEY, `${removal.unsentActions}`]]) : storage.removeMany([KEY]);
  saving.catch(console.warn);
}

async function restoreRemoval() {
  const [count] = await storage.getMany([KEY]);
  if (count) useRemoval.setState((shown) => shown ?? { unsentActions: Number(count) }, true);
}

/** Says why Family setup has opened. It outlasts a restart, since the phone may have been in a pocket. */
export function RemovalBanner() {
  const { t } = useTranslation();
  const removal = useRemoval();
  useEffect(() => void restoreRemoval().catch(console.warn), []);
  if (!removal) return null;
  const family = removal.familyName ?? t('auth.yourFamily');
  const count = removal.unsentActions;
  return (
    <Banner
      icon="user-x"
      text={count > 0 ? t('auth.removedUnsent', { family, count }) : t('auth.removed', { family })}
    />
  );
}
