import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Text } from './Text';

/** The label above a card, with room for a link at its right. */
export function SectionHeader({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <View style={[styles.header, !action && styles.plain]}>
      <Text variant="section" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingLeft: space.xs },
  plain: { paddingTop: space.lg, paddingBottom: space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
