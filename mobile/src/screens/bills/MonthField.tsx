import { addMonths } from '@family-organizer/household';
import { useMemo } from 'react';

import type { FieldProps } from '@/components/FieldFrame';
import { SelectField } from '@/components/SelectField';
import { formatMonth } from '@/i18n/formats';

interface Props extends FieldProps {
  /** Empty for none. */
  value: string;
  onChange(month: string): void;
  /** The months on offer lie this far before and after `around`. The chosen one is always among them. */
  around: string;
  before: number;
  after: number;
  /** Offers to choose no month, under this name. */
  noneLabel?: string;
}

export function MonthField({ around, before, after, noneLabel, ...field }: Props) {
  const { value } = field;
  const options = useMemo(() => {
    const offered = Array.from({ length: before + 1 + after }, (_, index) =>
      addMonths(around, index - before),
    );
    const months = [...new Set(value ? [...offered, value] : offered)].sort();
    const named = months.map((month) => ({ value: month, label: formatMonth(month) }));
    return noneLabel ? [{ value: '', label: noneLabel }, ...named] : named;
  }, [around, before, after, noneLabel, value]);
  return <SelectField {...field} options={options} />;
}
