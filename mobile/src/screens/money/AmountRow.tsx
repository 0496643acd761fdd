import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { space } from '@/theme';

interface Props {
  title: string;
  amount: string;
  /** Captions under the title. */
  children: ReactNode;
}

/** A row's words and its amount. The amount moves under the words where both would not fit. */
export function AmountRow({ title, amount, children }: Props) {
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        <Text variant="row" numberOfLines={3}>
          {title}
        </Text>
        {children}
      </View>
      <Text variant="row">{amount}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});

export const rowLayout = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: space.sm,
  },
  /** For a row with no button at its end. */
  closed: { paddingRight: space.lg },
});
