import { radius, size, space, themedStyles } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The "+" at the bottom right of a tab. */
export function Fab({ label, onPress }: { label: string; onPress(): void }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.fab} pressedStyle={styles.pressed}>
      <Icon name="plus" size={28} color="onBrand" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  fab: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: size.fab,
    height: size.fab,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  pressed: { backgroundColor: colors.brandPressed },
}));
