import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useForm } from '@/hooks/useForm';

import { Button, type ButtonKind } from '../Button';
import { ErrorText } from '../FieldFrame';
import { Text } from '../Text';
import { showToast } from '../toasts';
import { Sheet } from './Sheet';
import { openSheet, useCloseSheet } from './stack';

interface Props {
  title: string;
  /** What will happen. */
  message: string;
  label: string;
  kind?: ButtonKind;
  /** Resolves to false to keep the sheet open. */
  call(): Promise<void | boolean>;
  /** A toast for when the result is not plain to see. */
  done?: string;
  children?: ReactNode;
}

/** Confirms something that needs the server. It stays open until the answer, and shows a refusal in place. */
export function CallSheet({ title, message, label, kind = 'danger', call, done, children }: Props) {
  const { t } = useTranslation();
  const close = useCloseSheet();
  const form = useForm({});

  const run = () =>
    form.send(async () => {
      if ((await call()) === false) return;
      close();
      if (done) showToast(done);
    });

  return (
    <Sheet
      title={title}
      footer={
        <>
          <ErrorText message={form.error} />
          <Button kind={kind} label={label} busy={form.busy} onPress={run} />
          <Button kind="secondary" label={t('common.cancel')} onPress={close} />
        </>
      }
    >
      <Text>{message}</Text>
      {children}
    </Sheet>
  );
}

export const confirmCall = (props: Props) => void openSheet(<CallSheet {...props} />);
