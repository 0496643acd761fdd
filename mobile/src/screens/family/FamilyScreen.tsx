import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/headers';
import { Screen } from '@/components/Screen';

export function FamilyScreen() {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('common.tabs.Family')} />}>{null}</Screen>;
}
