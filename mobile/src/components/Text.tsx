import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import { font, LARGEST_TEXT_SCALE, textSize, themedStyles, type ColorName } from '@/theme';

const variants = StyleSheet.create({
  screenTitle: { ...font(900), fontSize: textSize(28) },
  sheetTitle: { ...font(900), fontSize: textSize(23) },
  heading: { ...font(800), fontSize: textSize(19) },
  row: { ...font(700), fontSize: textSize(17) },
  body: { ...font(400), fontSize: textSize(16) },
  button: { ...font(800), fontSize: textSize(16) },
  label: { ...font(700), fontSize: textSize(14) },
  caption: { ...font(600), fontSize: textSize(13) },
  pill: { ...font(800), fontSize: textSize(13) },
  section: { ...font(800), fontSize: textSize(12), letterSpacing: 0.8, textTransform: 'uppercase' },
});
type Variant = keyof typeof variants;

const DEFAULT_COLORS: Record<Variant, ColorName> = {
  screenTitle: 'brand',
  sheetTitle: 'title',
  heading: 'title',
  row: 'title',
  body: 'body',
  button: 'brand',
  label: 'title',
  caption: 'quiet',
  pill: 'neutral',
  section: 'quiet',
};

const useInks = themedStyles(
  (colors) =>
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])) as Record<
      ColorName,
      TextStyle
    >,
);

// In a browser's row, a long word would otherwise push its neighbours off the screen instead of breaking.
const styles = StyleSheet.create({ text: { minWidth: 0 } });

interface Props extends TextProps {
  variant?: Variant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = DEFAULT_COLORS[variant], style, ...props }: Props) {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      {...props}
      style={[styles.text, variants[variant], inks[color], style]}
    />
  );
}
