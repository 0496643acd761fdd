import { useEffect } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from 'react-i18next';

import { AboveKeyboard } from '@/platform/AboveKeyboard';
import { size, space, themedStyles } from '@/theme';

import { carryToastOver, ToastHost } from '../toasts';
import { SheetContext, useSheetStack } from './stack';

/** All sheets share one modal, because iOS cannot present a second while the first is leaving. */
export function SheetHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const stack = useSheetStack();
  const top = stack.at(-1);
  const open = top !== undefined;
  useEffect(() => (open ? carryToastOver : undefined), [open]);
  if (!top) return null;
  const dismiss = () => top.dismiss.current();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('common.dialog')}
      onRequestClose={dismiss}
    >
      <AboveKeyboard
        style={[styles.stage, { paddingTop: insets.top + space.xxl }]}
        bottomInset={insets.bottom}
      >
        {stack.map((sheet) => (
          <View
            key={sheet.key}
            onAccessibilityEscape={dismiss}
            style={[styles.slot, sheet !== top && styles.covered]}
          >
            <SheetContext value={sheet}>{sheet.content}</SheetContext>
          </View>
        ))}
        {/* Last, because a browser gives the focus to the first thing that can take it. */}
        <Pressable aria-hidden focusable={false} tabIndex={-1} onPress={dismiss} style={styles.backdrop} />
      </AboveKeyboard>
      <ToastHost position="top" />
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  slot: { width: '100%', maxWidth: size.column, flexShrink: 1, zIndex: 1 },
  backdrop: { ...StyleSheet.absoluteFill },
  covered: { display: 'none' },
}));
