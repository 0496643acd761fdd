import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSpoken } from '@/hooks/useSpoken';
import { radius, space, themedStyles } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Banner({ icon, text, children }: { icon: IconName; text: string; children?: ReactNode }) {
  const styles = useStyles();
  useSpoken(text);
  return (
    <View style={styles.banner}>
      <Icon name={icon} color="warning" />
      <View style={styles.words}>
        <Text variant="label" color="warning" role="status" aria-live="polite">
          {text}
        </Text>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.warningTint,
  },
  words: { flex: 1, alignItems: 'flex-start' },
}));
