import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncBadge } from '@/screens/sync/SyncBadge';
import { space, themedStyles } from '@/theme';

import { IconButton } from './IconButton';
import { Column } from './Screen';
import { Text } from './Text';

export function TabHeader({ title }: { title: string }) {
  const styles = useStyles();
  return (
    <View style={{ paddingTop: useSafeAreaInsets().top }}>
      <Column>
        <View style={styles.tabBar}>
          <Text variant="screenTitle" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <SyncBadge />
        </View>
      </Column>
    </View>
  );
}

/** The header of a screen that opens over the tabs. Its children stand at the right. */
export function BackHeader({ title, children }: { title: string; children?: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={[styles.raised, { paddingTop: useSafeAreaInsets().top }]}>
      <Column>
        <View style={styles.backBar}>
          <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
          <Text variant="heading" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {children}
        </View>
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tabBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  raised: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.line },
  backBar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  title: { flex: 1 },
}));
