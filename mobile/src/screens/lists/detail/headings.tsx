import { boughtLines, clearBought } from '@family-organizer/household/shopping';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { showUndo } from '@/components/toasts';
import { Touchable } from '@/components/Touchable';
import { useReplica } from '@/hooks/useReplica';
import { useFromRows } from '@/hooks/useRows';
import { size, space } from '@/theme';

import { shopperOf } from '../actions';
import type { Entry } from './entries';
import { Leaving } from './Leaving';
import type { ListView } from './listView';

interface AisleProps {
  entry: Entry & { type: 'aisle' };
  view: ListView;
}

export const AisleHeading = memo(function AisleHeading({ entry: { key, aisle }, view }: AisleProps) {
  const { t } = useTranslation();
  const leaving = useStore(view.store, (state) => state.leaving.has(key));
  const heading = aisle ? <SectionHeader title={t(`lists.aisles.${aisle}`)} /> : <View style={styles.gap} />;
  return leaving ? <Leaving towards="down">{heading}</Leaving> : heading;
});

export const BoughtHeading = memo(function BoughtHeading({ view }: { view: ListView }) {
  const { t } = useTranslation();
  const replica = useReplica();
  const open = useStore(view.store, (state) => state.showBought);
  const count = useFromRows((rows) => boughtLines(rows, view.listId).length);
  if (count === 0) return null;

  function clear() {
    view.release();
    const committed = replica.commit(clearBought(shopperOf(replica), view.listId));
    showUndo(t('lists.toasts.cleared', { count }), committed);
  }

  return (
    <View style={styles.bought}>
      <Touchable aria-expanded={open} onPress={view.toggleBought} style={styles.toggle}>
        <Text variant="section">{t('lists.bought', { count })}</Text>
        <Icon name={open ? 'chevron-down' : 'chevron-right'} size={16} color="quiet" />
      </Touchable>
      <Button kind="link" label={t('lists.clearBought')} onPress={clear} />
    </View>
  );
});

export function NothingToBuy({ allBought }: { allBought: boolean }) {
  const { t } = useTranslation();
  if (allBought) return <EmptyState icon="check" title={t('lists.allBought')} />;
  return <EmptyState icon="shopping-bag" title={t('lists.noItems.title')} hint={t('lists.noItems.hint')} />;
}

const styles = StyleSheet.create({
  gap: { height: space.lg },
  bought: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingTop: space.xs },
  toggle: {
    flexGrow: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.xs,
  },
});
