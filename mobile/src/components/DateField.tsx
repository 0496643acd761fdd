import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { DateControl } from './DateControl';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';

export interface DateProps {
  label: string;
  /** YYYY-MM-DD, or null for no date. A half-typed or impossible date is text that fails the date rule. */
  value: string | null;
  onChange(value: string | null): void;
}

export interface DateControlProps extends DateProps {
  invalid: boolean;
  /** Stands beside the field. */
  trailing: ReactNode;
}

export function DateField({
  error,
  hint,
  style,
  optional,
  ...date
}: FieldProps & DateProps & { optional?: boolean }) {
  const { t } = useTranslation();
  const clear = optional && date.value !== null && (
    <View style={styles.clear}>
      <IconButton icon="x" color="quiet" label={t('common.clearDate')} onPress={() => date.onChange(null)} />
    </View>
  );
  return (
    <FieldFrame label={date.label} error={error} hint={hint} style={style}>
      <DateControl {...date} invalid={error !== undefined} trailing={clear} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ clear: { justifyContent: 'center', paddingLeft: space.xs } });
