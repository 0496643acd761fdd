import { useLayoutEffect, useRef, type CSSProperties, type SyntheticEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, useScheme } from '@/theme';

import type { DateControlProps } from './DateField';
import { useInputStyles } from './FieldFrame';

/** A browser reports a half-typed or impossible date as an empty one, which would be saved as no date. */
const NOT_A_DATE = 'not a date';

const read = ({ validity, value }: HTMLInputElement) => (validity.valid ? value || null : NOT_A_DATE);

export function DateControl({ label, value, invalid, trailing, onChange }: DateControlProps) {
  const look = useInputStyles();
  const colorScheme = useScheme();
  const input = useRef<HTMLInputElement>(null);

  // Uncontrolled, since writing to the input wipes whatever is half typed in it.
  useLayoutEffect(() => {
    if (input.current && read(input.current) !== value) input.current.value = value ?? '';
  }, [value]);

  // Typing part of a date fires no change, so keys and leaving the field are watched too.
  const report = ({ currentTarget }: SyntheticEvent<HTMLInputElement>) => {
    if (currentTarget.value !== value && read(currentTarget) !== value) onChange(read(currentTarget));
  };

  const frame = StyleSheet.flatten([look.box, look.text, invalid && look.invalid]) as CSSProperties;
  return (
    <View style={styles.line}>
      <input
        ref={input}
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        // Outside these, the year is half typed or has a digit too many.
        min="1900-01-01"
        max="2999-12-31"
        onChange={report}
        onKeyUp={report}
        onBlur={report}
        style={{ ...frame, ...BOX, colorScheme }}
      />
      {trailing}
    </View>
  );
}

const BOX: CSSProperties = {
  flex: 1,
  minWidth: 0,
  boxSizing: 'border-box',
  borderStyle: 'solid',
  paddingInline: space.lg,
};

const styles = StyleSheet.create({ line: { flexDirection: 'row' } });
