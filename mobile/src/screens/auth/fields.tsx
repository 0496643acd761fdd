import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';

type FieldProps = ComponentProps<typeof TextField>;

/** With `isNew`, a password manager offers to make one up. */
export function PasswordField({ isNew, ...field }: FieldProps & { isNew?: boolean }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={shown ? 'eye-off' : 'eye'}
          color="quiet"
          label={t(shown ? 'auth.hideTyping' : 'auth.showTyping')}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}

export function CodeField(field: Omit<FieldProps, 'label'>) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.code')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      {...field}
    />
  );
}
