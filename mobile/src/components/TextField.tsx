import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { LARGEST_TEXT_SCALE, size, space, useColors } from '@/theme';

import { FieldFrame, useInputStyles, type FieldProps } from './FieldFrame';

interface Props extends FieldProps, Omit<TextInputProps, 'style' | 'onChange' | 'onChangeText'> {
  value: string;
  onChange(value: string): void;
  /** An icon button inside the field's right end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, style, onChange, trailing, ...input }: Props) {
  const look = useInputStyles();
  const colors = useColors();
  const invalid = error !== undefined;
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          placeholderTextColor={colors.quiet}
          maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
          onChangeText={onChange}
          {...input}
          style={[
            look.box,
            look.text,
            input.multiline && styles.multiline,
            trailing !== undefined && styles.beforeTrailing,
            invalid && look.invalid,
          ]}
        />
        {trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
  beforeTrailing: { paddingRight: size.input },
  trailing: { position: 'absolute', top: 0, bottom: 0, right: space.xs, justifyContent: 'center' },
});
