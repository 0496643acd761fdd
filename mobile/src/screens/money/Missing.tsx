import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { BackHeader } from '@/components/headers';
import { Screen } from '@/components/Screen';

/** In place of an editor whose row this device does not have, or does not have yet. */
export function Missing({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={title} />}>
      <EmptyState icon="search" title={t('common.failures.not_found')} />
    </Screen>
  );
}
