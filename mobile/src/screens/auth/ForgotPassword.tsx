import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheets/Sheet';
import { openSheet } from '@/components/sheets/stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, size, space, themedStyles } from '@/theme';

/** Someone will paste the command into a shell, so only an address that is plain there goes into it. */
const PLAIN_EMAIL = /^\w[\w.+-]*@[\w.-]+$/;

function ForgotPasswordSheet({ email }: { email: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Sheet title={t('auth.forgot.title')}>
      <Text>{t('auth.forgot.ask')}</Text>
      <Text variant="label" selectable style={styles.command}>
        {`npm run admin -- reset-password ${PLAIN_EMAIL.test(email) ? email : 'EMAIL'}`}
      </Text>
      <Text>{t('auth.forgot.then')}</Text>
    </Sheet>
  );
}

export function ForgotPassword({ email }: { email: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      style={styles.link}
      onPress={() => void openSheet(<ForgotPasswordSheet email={email.trim()} />)}
    >
      <Text variant="label" color="brand">
        {t('auth.forgot.title')}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  link: { minHeight: size.touch, alignItems: 'center', justifyContent: 'center', marginBottom: -space.sm },
  command: { padding: space.md, borderRadius: radius.input, backgroundColor: colors.neutralTint },
}));
