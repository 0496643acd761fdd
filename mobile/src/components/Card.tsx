import { View, type ViewProps } from 'react-native';

import { radius, space, themedStyles } from '@/theme';

/** With `flush`, rows reach its edges. */
export function Card({ flush, style, ...props }: ViewProps & { flush?: boolean }) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.slice, styles.first, styles.last, !flush && styles.padded, style]} />
  );
}

/** One row of a card. A long list draws its cards as slices, so that rows can be recycled. */
export function CardSlice({ first, last, style, ...props }: ViewProps & { first: boolean; last: boolean }) {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[styles.slice, first ? styles.first : styles.ruled, last && styles.last, style]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  slice: { backgroundColor: colors.card, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  ruled: { borderTopWidth: 1, borderTopColor: colors.line },
  padded: { padding: space.lg, gap: space.sm },
}));
