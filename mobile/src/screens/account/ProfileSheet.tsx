import { AVATAR_COLORS, changedFields, profileBody, type User } from '@family-organizer/household';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { FieldFrame } from '@/components/FieldFrame';
import { FormSheet } from '@/components/sheets/FormSheet';
import { useCloseSheet } from '@/components/sheets/stack';
import { TextField } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { useClient } from '@/hooks/useClient';
import { useForm } from '@/hooks/useForm';
import { radius, themedStyles } from '@/theme';

/** In the order of `AVATAR_COLORS`. */
const COLOR_NAMES = ['blue', 'orange', 'purple', 'green', 'pink', 'ochre', 'teal'] as const;

export function ProfileSheet({ user }: { user: User }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { account } = useClient();
  const close = useCloseSheet();
  const form = useForm({ displayName: user.displayName, avatarColor: user.avatarColor });
  const { displayName } = form.values;

  async function save() {
    if (!form.dirty) return close();
    const body = form.check(profileBody, changedFields(form.opened, form.values));
    if (body && (await form.send(() => account.updateProfile(body)))) close();
  }

  return (
    <FormSheet title={t('account.profile.title')} form={form} onSubmit={save}>
      <TextField
        {...form.field('displayName')}
        label={t('auth.yourName')}
        autoCapitalize="words"
        onSubmitEditing={save}
      />
      <FieldFrame label={t('account.profile.color')}>
        <View role="radiogroup" aria-label={t('account.profile.color')} style={styles.swatches}>
          {AVATAR_COLORS.map((avatarColor, place) => {
            const chosen = avatarColor === form.values.avatarColor;
            return (
              <Touchable
                key={avatarColor}
                role="radio"
                aria-checked={chosen}
                aria-label={t(`account.colors.${COLOR_NAMES[place]!}`)}
                onPress={() => form.set({ avatarColor })}
                style={[styles.swatch, chosen && styles.chosen]}
              >
                <Avatar user={{ displayName, avatarColor }} />
              </Touchable>
            );
          })}
        </View>
      </FieldFrame>
    </FormSheet>
  );
}

const useStyles = themedStyles((colors) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: { padding: 2, borderWidth: 3, borderColor: colors.card, borderRadius: radius.pill },
  chosen: { borderColor: colors.title },
}));
