import type { User } from '@family-organizer/household';
import { View } from 'react-native';

import { radius, themedStyles } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

/** The first letters of the first and last names, or the first two of a single name. */
function initialsOf(name: string): string {
  const words = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word.normalize()));
  const letters = words.length > 1 ? [words[0]?.[0], words.at(-1)?.[0]] : (words[0]?.slice(0, 2) ?? []);
  return letters.join('').toUpperCase();
}

interface Props {
  /** Without one, the dashed circle that means "nobody". */
  user?: Pick<User, 'displayName' | 'avatarColor'> | null;
  size?: number;
}

/** Decoration only: say the name beside it or in the control around it. */
export function Avatar({ user, size = 38 }: Props) {
  const styles = useStyles();
  const fill = user ? { backgroundColor: user.avatarColor } : styles.nobody;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }, fill]}>
      {user ? (
        <Text
          variant="pill"
          color="onAvatar"
          allowFontScaling={false}
          style={{ fontSize: Math.round(size * 0.36) }}
        >
          {initialsOf(user.displayName)}
        </Text>
      ) : (
        <Icon name="user" size={size / 2} color="quiet" />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, overflow: 'hidden' },
  nobody: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.outline },
}));
