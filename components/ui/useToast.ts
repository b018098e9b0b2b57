import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

export interface ToastOptions {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastControls {
  /** Replaces the current toast. */
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
}

export const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  return useRequiredContext(ToastContext, 'ToastContext');
}
