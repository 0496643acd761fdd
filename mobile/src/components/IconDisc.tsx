import { View } from 'react-native';

import { radius, themedStyles } from '@/theme';

import { Icon, type IconName } from './Icon';

export function IconDisc({ icon, size = 44 }: { icon: IconName; size?: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon name={icon} size={Math.round(size * 0.45)} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brandTint,
  },
}));
