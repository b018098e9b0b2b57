import { type ReactNode, useState } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetPanel, type SheetProps } from './SheetPanel';
import { ThemeScope } from './ThemeScope';
import { useIsFirstQueuedModal } from './useIsFirstQueuedModal';
import { useTheme } from './useTheme';
import { useTimeout } from './useTimeout';

// iOS dismisses an unmounted Modal asynchronously, and presents nothing else until it has.
const MODAL_DISMISSAL_MS = 100;

/** A bottom sheet over the whole app. Its children are mounted only while it is on screen. */
export function Sheet({ onClosed, label, ...panelProps }: SheetProps): ReactNode {
  const { colorScheme } = useTheme();
  const [modalState, setModalState] = useState<'presented' | 'dismissing' | 'dismissed'>(
    'dismissed',
  );
  const canPresent = useIsFirstQueuedModal(panelProps.isOpen || modalState !== 'dismissed');
  if (panelProps.isOpen && canPresent && modalState !== 'presented') setModalState('presented');

  function finishDismissal(): void {
    setModalState('dismissed');
    onClosed?.();
  }
  useTimeout(finishDismissal, modalState === 'dismissing' ? MODAL_DISMISSAL_MS : null);

  if (modalState !== 'presented') return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label ?? panelProps.title}
      onRequestClose={() => panelProps.onClose()}
    >
      {/* A Modal is a separate native root, outside the app's gesture handler. */}
      <GestureHandlerRootView>
        <ThemeScope colorScheme={colorScheme} className="flex-1">
          <SheetPanel {...panelProps} onClosed={() => setModalState('dismissing')} />
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
