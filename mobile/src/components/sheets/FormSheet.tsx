import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormStatus } from '@/hooks/useForm';

import { Button, type ButtonKind } from '../Button';
import { ErrorText } from '../FieldFrame';
import { confirmDiscard } from './ask';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  form: FormStatus;
  onSubmit(): void;
  /** "Save" unless given. */
  submitLabel?: string;
  submitKind?: ButtonKind;
  children: ReactNode;
}

/** A short form in a sheet. It asks before a draft is dropped. */
export function FormSheet({ title, form, onSubmit, submitLabel, submitKind, children }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      mayDismiss={form.dirty ? confirmDiscard : undefined}
      footer={
        <>
          <ErrorText message={form.error} />
          <Button
            label={submitLabel ?? t('common.save')}
            kind={submitKind}
            busy={form.busy}
            onPress={onSubmit}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
