import { createFamilyBody, CURRENCIES } from '@family-organizer/household';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorText } from '@/components/FieldFrame';
import { SelectField } from '@/components/SelectField';
import { TextField } from '@/components/TextField';
import { useClient } from '@/hooks/useClient';
import { useForm } from '@/hooks/useForm';
import { currencyNamer, deviceCurrency } from '@/platform/currency';

import { ChoiceCard } from './ChoiceCard';

function startingCurrency() {
  const local = deviceCurrency();
  return CURRENCIES.find(({ code }) => code === local)?.code ?? 'USD';
}

export function CreateFamilyCard({ secondary }: { secondary: boolean }) {
  const { t, i18n } = useTranslation();
  const { family } = useClient();
  const form = useForm({ name: '', currency: useMemo(() => startingCurrency(), []) });
  const currencies = useMemo(() => {
    const nameOf = currencyNamer(i18n.language);
    return CURRENCIES.map(({ code, name }) => ({ value: code, label: `${code} · ${nameOf(code) ?? name}` }));
  }, [i18n.language]);

  function create() {
    const body = form.check(createFamilyBody);
    if (body) void form.send(() => family.create(body));
  }

  return (
    <ChoiceCard icon="home" title={t('auth.setup.start')}>
      <TextField
        {...form.field('name')}
        label={t('auth.setup.familyName')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <SelectField
        {...form.field('currency')}
        label={t('auth.setup.currency')}
        hint={t('auth.setup.currencyHint')}
        options={currencies}
      />
      <ErrorText message={form.error} />
      <Button
        kind={secondary ? 'secondary' : 'primary'}
        label={t('auth.setup.create')}
        busy={form.busy}
        onPress={create}
      />
    </ChoiceCard>
  );
}
