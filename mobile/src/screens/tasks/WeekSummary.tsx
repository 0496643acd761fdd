import type { User } from '@family-organizer/household';
import { countFinishedThisWeek } from '@family-organizer/household/tasks';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMembers } from '@/hooks/useMembers';
import { useFromRows } from '@/hooks/useRows';
import { useShortName } from '@/hooks/useShortName';
import { useToday } from '@/hooks/useToday';
import { toggleState } from '@/platform/toggleState';
import { radius, size, space, themedStyles } from '@/theme';

import type { FilterProps } from './FilterChips';
import { EVERY_TASK, finishedTasksByMember } from './indexes';

interface TallyProps extends Pick<FilterProps, 'onFilter'> {
  user: User;
  chosen: boolean;
}

const Tally = memo(function Tally({ user, chosen, onFilter }: TallyProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const name = useShortName(user.id);
  const count = useFromRows((rows) =>
    countFinishedThisWeek(rows.select(finishedTasksByMember, user.id), today),
  );
  const color = count > 0 ? 'good' : 'quiet';
  return (
    <Touchable
      aria-label={t('tasks.week.name', { name: user.displayName, count })}
      {...toggleState(chosen)}
      onPress={() => onFilter(chosen ? EVERY_TASK : user.id)}
      style={[styles.tally, chosen && styles.chosen]}
    >
      <Avatar user={user} size={28} />
      <View style={styles.words}>
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color={color}>
          <Icon name="check" size={12} color={color} /> {count}
        </Text>
      </View>
    </Touchable>
  );
});

/** What each member has finished since Monday. Its height never changes, so a tick moves no row below it. */
export function WeekSummary({ filter, onFilter }: FilterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const members = useMembers();
  return (
    <>
      <SectionHeader title={t('tasks.week.title')} />
      <Card flush>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.line}>
          {members.map(({ user }) => (
            <Tally key={user.id} user={user} chosen={filter === user.id} onFilter={onFilter} />
          ))}
        </ScrollView>
      </Card>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexGrow: 1, padding: space.xs },
  tally: {
    flexGrow: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.card - space.xs,
    borderWidth: 1,
    borderColor: colors.card,
  },
  chosen: { backgroundColor: colors.brandTint, borderColor: colors.brand },
  words: { maxWidth: 120 },
}));
