import type { User } from '@family-organizer/household';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { space } from '@/theme';

interface Props {
  user: User;
  /** The name and the email unless given. */
  title?: string;
  details?: readonly string[];
}

export function PersonSummary({
  user,
  title = user.displayName,
  details = user.email ? [user.email] : [],
}: Props) {
  return (
    <View style={styles.summary}>
      <Avatar user={user} size={60} />
      <View style={styles.words}>
        <Text variant="heading">{title}</Text>
        {details.map((detail) => (
          <Text key={detail} variant="caption">
            {detail}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingHorizontal: space.xs },
  words: { flex: 1 },
});
