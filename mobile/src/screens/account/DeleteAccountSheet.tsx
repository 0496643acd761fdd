import { deleteAccountBody } from '@family-organizer/household';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButtons } from '@/components/sheets/CallSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { useClient, useClientState } from '@/hooks/useClient';
import { useForm } from '@/hooks/useForm';
import { PasswordField } from '@/screens/auth/fields';
import { HandOverSheet } from '@/screens/family/HandOverSheet';
import { useDeparture } from '@/screens/family/useDeparture';

import { ExportFirstButton } from './ExportSheet';

interface Props {
  hasPassword: boolean;
}

export function DeleteAccountSheet(props: Props) {
  return useClientState().phase === 'inFamily' ? <MemberDeletion {...props} /> : <Deletion {...props} />;
}

/** Deleting an account leaves its family, so the same things stand in the way. */
function MemberDeletion(props: Props) {
  const { t } = useTranslation();
  const { departure, familyName: family, prepare } = useDeparture();
  if ('successors' in departure || 'children' in departure) return <HandOverSheet departure={departure} />;
  const last = departure.kind === 'lastMember';
  return (
    <Deletion {...props} prepare={prepare}>
      <Text>{t(last ? 'family.leave.lastMember' : 'account.delete.leaves', { family })}</Text>
      {last && <ExportFirstButton />}
    </Deletion>
  );
}

function Deletion({
  hasPassword,
  prepare,
  children,
}: Props & { prepare?(): Promise<boolean>; children?: ReactNode }) {
  const { t } = useTranslation();
  const { account } = useClient();
  const form = useForm({ password: '' });

  function remove() {
    const body = form.check(deleteAccountBody, hasPassword ? form.values : {});
    if (!body) return;
    const call = async () => (!prepare || (await prepare())) && account.delete(body);
    void form.send(call, { wrong_password: 'password' });
  }

  return (
    <Sheet
      title={t('account.delete.title')}
      footer={<CallButtons form={form} label={t('account.delete.confirm')} onPress={remove} />}
    >
      <Text>{t('account.delete.message')}</Text>
      {children}
      {hasPassword && <PasswordField {...form.field('password')} label={t('auth.password')} />}
    </Sheet>
  );
}
