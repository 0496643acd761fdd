import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import type { SheetLayerProps } from './SheetLayer';

/** In a browser a `Modal` keeps the focus inside the sheet, and answers Escape. */
export function SheetLayer({ open, onDismiss, behind, children }: SheetLayerProps) {
  const { t } = useTranslation();
  return (
    <>
      {behind}
      {open && (
        <Modal transparent aria-label={t('common.dialog')} onRequestClose={onDismiss}>
          {children}
        </Modal>
      )}
    </>
  );
}
