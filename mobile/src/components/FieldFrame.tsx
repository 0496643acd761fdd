import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useSpoken } from '@/hooks/useSpoken';
import { font, radius, size, space, textSize, themedStyles } from '@/theme';

import { useRevealed } from './revealError';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control and its error or hint below. The control carries the accessible name itself. */
export function FieldFrame({ label, error, hint, style, children }: FieldProps & { children: ReactNode }) {
  const ref = useRevealed(error !== undefined);
  return (
    <View ref={ref} style={[styles.frame, style]}>
      <Text variant="label">{label}</Text>
      {children}
      {error === undefined && hint !== undefined && <Text variant="caption">{hint}</Text>}
      <ErrorText message={error} />
    </View>
  );
}

export function ErrorText({ message }: { message?: string }) {
  useSpoken(message);
  if (message === undefined) return null;
  return (
    <Text variant="label" color="bad" role="alert" aria-live="polite">
      {message}
    </Text>
  );
}

/** The look that every kind of input shares. */
export const useInputStyles = themedStyles((colors) => ({
  box: {
    minHeight: size.input,
    paddingHorizontal: space.lg,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  text: { ...font(600), fontSize: textSize(16), color: colors.title },
  invalid: { borderColor: colors.bad, borderWidth: 2 },
}));

const styles = StyleSheet.create({ frame: { gap: 6 } });
