import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, textScale } from '@/theme';

/** A row's words with a pill or an amount at their right, which drops below rather than squeeze them. */
export function Beside({ end, children }: { end: ReactNode; children: ReactNode }) {
  return (
    <View style={styles.line}>
      <View style={styles.words}>{children}</View>
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 96 * textScale },
});
