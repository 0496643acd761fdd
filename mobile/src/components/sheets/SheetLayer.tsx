import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { useLatestCallback } from '@/hooks/useLatestCallback';

import { useSheetStack } from './stack';

export interface SheetLayerProps {
  open: boolean;
  onDismiss(): void;
  /** What the sheets cover. */
  behind: ReactNode;
  children: ReactNode;
}

/**
 * A view over the screens, and not a `Modal`. Android reports the keyboard to the main window only and does
 * not raise it for a new dialog, and iOS cannot present a share sheet or another modal while one is leaving.
 */
export function SheetLayer({ open, onDismiss, behind, children }: SheetLayerProps) {
  const dismiss = useLatestCallback(onDismiss);
  useEffect(() => {
    if (!open) return;
    // Android asks the latest listener first, so this one comes before the navigator's.
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => back.remove();
  }, [open, dismiss]);

  // Before the new sheet is drawn, so that a field of its own can take the keyboard.
  useEffect(
    () => useSheetStack.subscribe((stack, before) => stack.length > before.length && Keyboard.dismiss()),
    [],
  );

  return (
    <>
      <View collapsable={false} aria-hidden={open} style={styles.behind}>
        {behind}
      </View>
      {/* Always there, because a view that mounts while the keyboard is up never learns of it. */}
      <View collapsable={false} style={[StyleSheet.absoluteFill, !open && styles.closed]}>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  behind: { flex: 1 },
  closed: { opacity: 0, pointerEvents: 'none' },
});
