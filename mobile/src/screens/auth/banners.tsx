import { appLink, type Invitation } from '@family-organizer/household/invitations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { openInApp } from '@/platform/incomingLinks';
import { radius, space, themedStyles } from '@/theme';

export function Banner({ icon, text, children }: { icon: IconName; text: string; children?: ReactNode }) {
  const styles = useStyles();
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

export function OpenInAppButton({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation();
  if (!openInApp) return null;
  return (
    <Button
      kind="link"
      label={t('auth.invitation.openApp')}
      onPress={() => openInApp?.(appLink(invitation))}
    />
  );
}

export function InvitationBanner({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation();
  return (
    <Banner icon="mail" text={t('auth.invitation.signInFirst')}>
      <OpenInAppButton invitation={invitation} />
    </Banner>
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
