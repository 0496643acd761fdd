import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconDisc } from '@/components/IconDisc';
import { Text } from '@/components/Text';
import { space } from '@/theme';

/** One of the two ways into a family. */
export function ChoiceCard({
  icon,
  title,
  children,
}: {
  icon: IconName;
  title: string;
  children: ReactNode;
}) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconDisc icon={icon} size={40} />
        <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
});
