import { type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toast } from './Toast';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { ToastContext, type ToastOptions } from './useToast';

const TAB_BAR_AND_FLOATING_BUTTON_OFFSET = 144;
const BOTTOM_BAR_OFFSET = 80;

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});

// gluestack's toast list is not used: it renders React Native's deprecated SafeAreaView.
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const marginBottom = useIsKeyboardVisible()
    ? BOTTOM_BAR_OFFSET
    : insets.bottom + TAB_BAR_AND_FLOATING_BUTTON_OFFSET;
  const [toast, setToast] = useState<{ key: number; options?: ToastOptions }>({ key: 0 });
  const controls = useMemo(
    () => ({
      showToast: (options: ToastOptions) => setToast(({ key }) => ({ key: key + 1, options })),
      hideToast: () => setToast(({ key }) => ({ key })),
    }),
    [],
  );

  return (
    <ToastContext value={controls}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        {toast.options && (
          <View className="mx-5" style={{ marginBottom }}>
            <Toast key={toast.key} onHide={controls.hideToast} {...toast.options} />
          </View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}
