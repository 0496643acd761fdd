import { FieldFrame, type FieldProps } from './FieldFrame';
import { SelectControl } from './SelectControl';

export interface SelectProps<Value extends string> {
  label: string;
  value: Value;
  options: readonly { value: Value; label: string }[];
  onChange(value: Value): void;
}

export function SelectField<Value extends string>({
  error,
  hint,
  style,
  ...select
}: FieldProps & SelectProps<Value>) {
  return (
    <FieldFrame label={select.label} error={error} hint={hint} style={style}>
      <SelectControl {...select} />
    </FieldFrame>
  );
}
