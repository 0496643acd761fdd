import type { Notice } from '@family-organizer/sync';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { Banner } from '@/components/Banner';

type Removal = Extract<Notice, { kind: 'removed' }>;

const useRemoval = create<Removal | null>(() => null);

export const showRemoval = (removal: Removal | null) => useRemoval.setState(removal, true);

/** Says why Family setup has opened. It stays, since the phone may have been in a pocket at the time. */
export function RemovalBanner() {
  const { t } = useTranslation();
  const removal = useRemoval();
  if (!removal) return null;
  const { familyName: family, unsentActions: count } = removal;
  return (
    <Banner
      icon="user-x"
      text={count > 0 ? t('auth.removedUnsent', { family, count }) : t('auth.removed', { family })}
    />
  );
}
