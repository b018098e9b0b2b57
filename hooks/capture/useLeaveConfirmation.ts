import { type NavigationAction, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

export interface LeaveOptions {
  /** Called at the moment of leaving, which can precede the render that follows a save. */
  hasUnsavedWork: () => boolean;
  /** Runs whenever the screen is left, with or without a question. */
  onDiscard: () => void;
}

interface LeaveConfirmation {
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
  onClosed: () => void;
}

interface LeaveRequest {
  action: NavigationAction;
  isConfirmed: boolean;
}

/** Intercepts every way of leaving the screen, and returns the props of the sheet that asks. */
export function useLeaveConfirmation({
  hasUnsavedWork,
  onDiscard,
}: LeaveOptions): LeaveConfirmation {
  const navigation = useNavigation();
  const [request, setRequest] = useState<LeaveRequest | null>(null);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (hasUnsavedWork()) {
          event.preventDefault();
          setRequest({ action: event.data.action, isConfirmed: false });
        } else {
          onDiscard();
        }
      }),
    [navigation, hasUnsavedWork, onDiscard],
  );

  return {
    isOpen: request?.isConfirmed === false,
    onConfirm: () => setRequest(request && { ...request, isConfirmed: true }),
    onClose: () => setRequest(null),
    onClosed() {
      if (!request?.isConfirmed) return;
      onDiscard();
      navigation.dispatch(request.action);
    },
  };
}
