import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { CardSlice } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { openSheet } from '@/components/sheets/stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Member } from '@/hooks/useMembers';
import { useReplica } from '@/hooks/useReplica';
import { space, useTextScale } from '@/theme';

import { MemberSheet } from './MemberSheet';
import { useOpenTasks } from './openTasks';

/** With less room than this, as with large text, the role drops under the name. */
const NAME_WIDTH = 88;

export function MemberRow({ member, first, last }: { member: Member; first: boolean; last: boolean }) {
  const { t } = useTranslation();
  const textScale = useTextScale();
  const { user, membership } = member;
  const count = useOpenTasks(user.id).length;
  const name =
    useReplica().userId === user.id ? t('family.you', { name: user.displayName }) : user.displayName;
  const role = t(`family.roles.${membership.role}`);
  const tasks = count > 0 ? t('family.openTasks', { count }) : t('family.noOpenTasks');
  const details = user.hasAccount ? [tasks] : [tasks, t('family.noAccount')];

  return (
    <CardSlice first={first} last={last}>
      <Touchable
        aria-label={[name, role, ...details].join(', ')}
        onPress={() => void openSheet(<MemberSheet opened={member} />)}
        style={styles.row}
      >
        <Avatar user={user} />
        <View style={styles.middle}>
          <View style={[styles.words, { flexBasis: NAME_WIDTH * textScale }]}>
            <Text variant="row">{name}</Text>
            <Text variant="caption">{details.join(' · ')}</Text>
          </View>
          <Pill label={role} tone={membership.role === 'admin' ? 'warning' : 'neutral'} />
        </View>
        <Icon name="more-horizontal" color="quiet" />
      </Touchable>
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  middle: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  words: { flexGrow: 1, flexShrink: 1 },
});
