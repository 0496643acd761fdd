import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ErrorText } from '@/components/FieldFrame';
import { Text } from '@/components/Text';
import { useClient } from '@/hooks/useClient';
import { useForm } from '@/hooks/useForm';
import { appleSignIn } from '@/platform/appleSignIn';

/** Linking is done from the signed-in account, because a matching email proves nothing. */
export function AppleLinkCard({ linked, onLinked }: { linked: boolean; onLinked(): Promise<void> }) {
  const { t } = useTranslation();
  const { account } = useClient();
  const form = useForm({});
  if (!appleSignIn) return null;

  const link = () =>
    form.send(async () => {
      const proof = await appleSignIn?.authorize();
      if (!proof) return;
      await account.linkApple({ identityToken: proof.identityToken, nonce: proof.nonce });
      await onLinked();
    });

  return (
    <Card>
      <Text>{t(linked ? 'account.apple.linked' : 'account.apple.offer')}</Text>
      {!linked && <appleSignIn.Button onPress={link} />}
      <ErrorText message={form.error} />
    </Card>
  );
}
