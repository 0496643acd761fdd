import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/headers';
import { Screen } from '@/components/Screen';

export function BillsScreen() {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('common.tabs.Bills')} />}>{null}</Screen>;
}
