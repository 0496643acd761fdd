import { dayOf, type Family } from '@family-organizer/household';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirmCall } from '@/components/sheets/CallSheet';
import { openSheet } from '@/components/sheets/stack';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toasts';
import { useClient } from '@/hooks/useClient';
import { useIsAdmin } from '@/hooks/useMembers';
import { useToday } from '@/hooks/useToday';
import { formatDate, formatDay } from '@/i18n/formats';
import { canShare, copyText, shareText } from '@/platform/share';
import { size, space, textScale } from '@/theme';

import { QrSheet } from './QrSheet';
import { useInvitation } from './useInvitation';

export function InvitationCard({ family }: { family: Family }) {
  const { t } = useTranslation();
  const client = useClient();
  const isAdmin = useIsAdmin();
  const today = useToday();
  const { expired, link } = useInvitation(family);
  const { inviteCode: code, inviteCodeExpiresAt: expiry } = family;
  const when =
    dayOf(expiry) === today ? formatDate(new Date(expiry), 'time') : formatDay(dayOf(expiry), today);

  async function copy(text: string, done: string) {
    const copied = await copyText(text).catch(() => false);
    showToast(copied ? done : t('family.invitation.copyFailed'));
  }

  function share() {
    const message = t('family.invitation.message', { family: family.name, link, code });
    const copyInstead = () => copy(message, t('family.invitation.linkCopied'));
    void (canShare ? shareText(message).catch(copyInstead) : copyInstead());
  }

  const renew = () =>
    confirmCall({
      title: t('family.renew.title'),
      message: t('family.renew.message'),
      label: t('family.renew.confirm'),
      kind: 'primary',
      call: () => client.family.regenerateCode(),
    });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="section" role="heading" aria-level={2} style={styles.title}>
          {t('auth.code')}
        </Text>
        {isAdmin && !expired && <Button kind="link" label={t('family.renew.label')} onPress={renew} />}
      </View>
      <Text
        variant="screenTitle"
        color={expired ? 'quiet' : 'title'}
        testID="invitation-code"
        selectable
        // Already twice the size of body text, and it must stay on one line.
        maxFontSizeMultiplier={1}
        style={[styles.code, expired && styles.expired]}
      >
        {code}
      </Text>
      <Text variant="caption" color={expired ? 'bad' : 'quiet'}>
        {expired
          ? t(isAdmin ? 'family.invitation.expired' : 'family.invitation.expiredAskAdmin')
          : t('family.invitation.validUntil', { when })}
      </Text>
      {expired ? (
        isAdmin && <Button compact label={t('family.renew.label')} onPress={renew} style={styles.actions} />
      ) : (
        <View style={[styles.actions, styles.row]}>
          <Button
            compact
            label={t('family.invitation.copy')}
            onPress={() => copy(code, t('family.invitation.copied'))}
            style={styles.action}
          />
          <Button
            compact
            kind="secondary"
            label={t('family.invitation.share')}
            onPress={share}
            style={styles.action}
          />
          <Button
            compact
            kind="secondary"
            label={t('family.invitation.qr')}
            onPress={() => void openSheet(<QrSheet />)}
            style={styles.action}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, gap: 0 },
  header: { minHeight: size.touch, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 96 * textScale, paddingVertical: space.sm },
  code: { fontSize: 31, letterSpacing: 3, marginTop: -space.xs },
  expired: { textDecorationLine: 'line-through' },
  actions: { marginTop: space.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
